import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { Service } from '@/api/generated';
import { IdentityFields } from '@/components/business-form/IdentityFields';
import { LocationFields } from '@/components/business-form/LocationFields';
import { DiscardSheet } from '@/components/form/DiscardGuard';
import { HoursEditor } from '@/components/hours/HoursEditor';
import { DEFAULT_RANGE, setDayRanges } from '@/components/hours/weeklyHours';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { ErrorNotice, Notice } from '@/components/shared/Notice';
import { SegmentedBar } from '@/components/shared/SegmentedBar';
import { StepHeading } from '@/components/shared/StepHeading';
import { Column, Text } from '@/design-system';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { ServicesStep } from './ServicesStep';
import { SETUP_STEPS } from './setupSteps';
import { useBusinessCreation } from './useBusinessCreation';
import { useDetailsForm } from './useDetailsForm';
import { useSetupNavigation } from './useSetupNavigation';

const DEFAULT_HOURS = setDayRanges([], [1, 2, 3, 4, 5, 6], [DEFAULT_RANGE]);

export function BusinessSetupScreen(): ReactElement {
  const { control, formState, trigger, handleSubmit } = useDetailsForm();
  const category = useWatch({ control, name: 'category' });
  const [hours, setHours] = useState(DEFAULT_HOURS);
  const [services, setServices] = useState<Service[]>([]);
  const [isServiceMissing, setIsServiceMissing] = useState(false);
  const navigation = useSetupNavigation(formState.isDirty);
  const { createBusiness, isCreating, error } = useBusinessCreation();

  const { stepIndex } = navigation;
  const step = SETUP_STEPS[stepIndex] ?? SETUP_STEPS[0];
  const progressText = `Step ${stepIndex + 1} of ${SETUP_STEPS.length}`;
  const isAlwaysClosed = step.name === 'hours' && hours.length === 0;
  const canPostpone = stepIndex === 0 && navigation.isFirstScreen;
  useAnnouncement(`${progressText}. ${step.title}`);

  async function openNextStep(): Promise<void> {
    if (await trigger(step.fieldNames, { shouldFocus: true })) navigation.openStep(stepIndex + 1);
  }

  function finishSetup(): void {
    if (services.length === 0) setIsServiceMissing(true);
    else void handleSubmit((details) => createBusiness(details, hours, services))();
  }

  const footer =
    step.name === 'services' ? (
      <>
        <ErrorNotice error={error} />
        <Button label="Open my business" isLoading={isCreating} onPress={finishSetup} />
      </>
    ) : (
      <>
        {isAlwaysClosed && (
          <Notice icon="clock-outline" message="Open at least one day, so that clients can book." />
        )}
        <Button label="Continue" isDisabled={isAlwaysClosed} onPress={openNextStep} />
      </>
    );

  return (
    <Screen
      key={step.name}
      leadingButton={canPostpone ? 'none' : 'back'}
      onLeadingPress={navigation.goBack}
      subtitle={
        <Column gap="xs">
          <Text variant="caption" color="textSecondary">
            {progressText}
          </Text>
          <SegmentedBar filledCount={stepIndex + 1} segmentCount={SETUP_STEPS.length} />
        </Column>
      }
      actions={
        canPostpone ? (
          <Button label="Set up later" variant="plain" isCompact onPress={navigation.goBack} />
        ) : undefined
      }
      footer={footer}
      isFooterBar
    >
      <StepHeading title={step.title} message={step.message} />
      {step.name === 'identity' && <IdentityFields control={control} />}
      {step.name === 'location' && <LocationFields control={control} />}
      {step.name === 'hours' && <HoursEditor value={hours} onChange={setHours} />}
      {step.name === 'services' && category && (
        <ServicesStep
          category={category}
          services={services}
          errorMessage={
            isServiceMissing && services.length === 0
              ? 'Add at least one service, so that clients can book.'
              : undefined
          }
          onChange={setServices}
        />
      )}
      {navigation.isConfirmingExit && (
        <DiscardSheet onDiscard={navigation.confirmExit} onClose={navigation.cancelExit} />
      )}
    </Screen>
  );
}
