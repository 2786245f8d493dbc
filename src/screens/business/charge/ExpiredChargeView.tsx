import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { type Charge, useCancelChargeMutation } from '@/api/generated';
import { Button } from '@/components/shared/Button';
import { ErrorNotice } from '@/components/shared/Notice';
import { Row } from '@/design-system';
import { ChargeResultLayout, type ChargeViewProps } from './ChargeResultLayout';
import { useChargeCreation } from './useChargeCreation';
import { useUnpaidChargeActions } from './useUnpaidChargeActions';

/** Creates a copy of the charge, then cancels the original so that the sale is not listed twice. */
function NewCodeButton({ charge, details }: ChargeViewProps): ReactElement {
  const { createCharge, isCreating, error } = useChargeCreation();
  const [cancelCharge, cancellation] = useCancelChargeMutation();
  const [createdCopy, setCreatedCopy] = useState<Charge>();

  async function replaceCharge(): Promise<void> {
    const copy =
      createdCopy ??
      (await createCharge({
        subtotalCents: charge.subtotalCents,
        serviceIds: charge.services.map(({ id }) => id),
        staffId: details.staffId,
        bookingId: details.bookingId ?? undefined,
        rewardId: details.rewardId ?? undefined,
      }));
    if (!copy) return;
    setCreatedCopy(copy);
    const { data } = await cancelCharge({ chargeId: charge.id });
    if (data) router.replace(`/business/charges/${copy.id}`);
  }

  return (
    <>
      <ErrorNotice error={error ?? cancellation.error} />
      <Button
        label="Show a new code"
        icon="qrcode"
        isLoading={isCreating || cancellation.isLoading}
        onPress={replaceCharge}
      />
    </>
  );
}

export function ExpiredChargeView({ charge, details }: ChargeViewProps): ReactElement {
  const actions = useUnpaidChargeActions();
  const footer = (
    <>
      <NewCodeButton charge={charge} details={details} />
      <Row gap="sm" wrap>
        <Button
          label="Record sale"
          variant="secondary"
          isFlexible
          isLoading={actions.recordingChargeId !== undefined}
          onPress={() => actions.startRecording(charge)}
        />
        <Button
          label="Cancel"
          accessibilityLabel="Cancel charge"
          variant="danger"
          isFlexible
          onPress={() => actions.startCancelling(charge)}
        />
      </Row>
      {actions.sheet}
    </>
  );
  return (
    <ChargeResultLayout
      title="Code expired"
      message="Show a new one, or record the sale if they have already paid."
      icon="timer-sand-complete"
      tone="accent"
      charge={charge}
      footer={footer}
    />
  );
}
