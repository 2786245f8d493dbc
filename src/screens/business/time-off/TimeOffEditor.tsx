import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useCreateClosureMutation, useCreateTimeOffMutation } from '@/api/generated';
import { AffectedBookingsView } from '@/components/bookings/AffectedBookingsView';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { FormTextField } from '@/components/form/TextField';
import { Screen } from '@/components/navigation/Screen';
import { useGoBackWhen } from '@/components/navigation/useGoBackWhen';
import { Button } from '@/components/shared/Button';
import { Chip, ScrollRow } from '@/components/shared/Chip';
import { ErrorNotice } from '@/components/shared/Notice';
import { MemberField } from '@/components/team/MemberField';
import { formatTimeOffPeriod } from '@/components/time-off/timeOffText';
import { useMembership } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';
import { getToday, parseLocalDate, parseTimeOfDay } from '@/utils/dates';
import { createId } from '@/utils/ids';
import { formatCount } from '@/utils/text';
import { PeriodFields } from './PeriodFields';
import { createPeriod, timeOffFormSchema, type TimeOffValues, toRequestBody } from './timeOffForm';

const TEXTS = {
  timeOff: {
    title: 'Add time off',
    savedTitle: 'Time off saved',
    labels: ['Break', 'Vacation', 'Sick', 'Training'],
  },
  closure: {
    title: 'Add a closure',
    savedTitle: 'Closure saved',
    labels: ['Holiday', 'Repairs', 'Team event'],
  },
};

export function TimeOffEditor({ kind }: { kind: keyof typeof TEXTS }): ReactElement {
  const params = useLocalSearchParams<{ staffId?: string; date?: string; time?: string }>();
  const { businessId, staffId, timeZone } = useMembership();
  const { showSuccess } = useToast();
  const [id] = useState(createId);
  const [createTimeOff, timeOffCreation] = useCreateTimeOffMutation();
  const [createClosure, closureCreation] = useCreateClosureMutation();
  const { data: result, error, isLoading } = kind === 'closure' ? closureCreation : timeOffCreation;
  const { title, savedTitle, labels } = TEXTS[kind];
  const { control, handleSubmit, formState } = useForm<TimeOffValues>({
    resolver: zodResolver(timeOffFormSchema),
    defaultValues: {
      staffId: params.staffId ?? staffId,
      label: '',
      period: createPeriod(
        parseLocalDate(params.date) ?? getToday(timeZone),
        parseTimeOfDay(params.time),
      ),
    },
  });

  const isFinished = result?.affectedBookings.length === 0;
  useGoBackWhen(isFinished);

  async function saveTimeOff(values: TimeOffValues): Promise<void> {
    const body = toRequestBody(id, values);
    const { data } = await (kind === 'closure'
      ? createClosure({ businessId, body })
      : createTimeOff({ businessId, body: { ...body, staffId: values.staffId } }));
    if (data?.affectedBookings.length === 0) showSuccess(savedTitle);
  }

  if (result && !isFinished) {
    return (
      <AffectedBookingsView
        title={savedTitle}
        subtitle={formatTimeOffPeriod(result)}
        summary={`${formatCount(result.affectedBookings.length, 'booking was', 'bookings were')} already made for this time.`}
        bookings={result.affectedBookings}
      />
    );
  }
  return (
    <Screen
      title={title}
      subtitle="Customers can't book this time"
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label="Save"
            isLoading={isLoading || isFinished}
            onPress={() => void handleSubmit(saveTimeOff)()}
          />
        </>
      }
    >
      {kind === 'timeOff' && (
        <Controller
          control={control}
          name="staffId"
          render={({ field }) => (
            <MemberField label="Who" staffId={field.value} onChange={field.onChange} />
          )}
        />
      )}
      <Controller
        control={control}
        name="period"
        render={({ field, fieldState }) => (
          <PeriodFields
            period={field.value}
            errorMessage={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="label"
        label="Reason (optional)"
        hint="Only your team sees it."
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="label"
        render={({ field }) => (
          <ScrollRow>
            {labels.map((label) => (
              <Chip
                key={label}
                label={label}
                isSelected={field.value === label}
                onPress={() => field.onChange(label)}
              />
            ))}
          </ScrollRow>
        )}
      />
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !result} />
    </Screen>
  );
}
