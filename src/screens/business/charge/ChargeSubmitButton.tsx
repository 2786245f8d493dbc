import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { Charge } from '@/api/generated';
import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { ErrorNotice } from '@/components/shared/Notice';
import { playHaptic } from '@/utils/haptics';
import { formatCents, formatPrice } from '@/utils/money';
import { findAmountError } from './amountEntry';
import { type ChargeDraftForm, toChargeFields } from './chargeDraft';
import { useChargeCreation } from './useChargeCreation';

const CONFIRMATION_THRESHOLD_CENTS = 30_000;

interface ChargeSubmitButtonProps {
  form: ChargeDraftForm;
  bookingId?: string;
  onCreated: (charge: Charge) => void;
}

export function ChargeSubmitButton({
  form,
  bookingId,
  onCreated,
}: ChargeSubmitButtonProps): ReactElement {
  const payer = useWatch({ control: form.control, name: 'payer' });
  const { createCharge, isCreating, error, clearError } = useChargeCreation();
  const [unconfirmedCents, setUnconfirmedCents] = useState<number>();
  const isPaidImmediately = payer.kind === 'contact' || payer.kind === 'walkIn';

  // An error describes the draft that was sent, so the next edit removes it.
  useEffect(() => {
    if (!error || isCreating) return;
    return form.subscribe({ formState: { values: true }, callback: clearError });
  }, [clearError, error, form, isCreating]);

  async function submitDraft(): Promise<void> {
    setUnconfirmedCents(undefined);
    const charge = await createCharge({ ...toChargeFields(form.getValues()), bookingId });
    if (charge) onCreated(charge);
  }

  function checkAmountAndSubmit(): void {
    const amount = form.getValues('amount');
    const errorMessage = findAmountError(amount.cents);
    if (errorMessage) {
      playHaptic('error');
      form.setValue('amount', { ...amount, errorMessage });
    } else if (amount.cents > CONFIRMATION_THRESHOLD_CENTS) {
      setUnconfirmedCents(amount.cents);
    } else {
      void submitDraft();
    }
  }

  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label={isPaidImmediately ? 'Record sale' : 'Show QR code'}
        icon={isPaidImmediately ? 'check' : 'qrcode'}
        isLoading={isCreating}
        onPress={checkAmountAndSubmit}
      />
      {unconfirmedCents !== undefined && (
        <ConfirmSheet
          title={`Charge ${formatCents(unconfirmedCents)}?`}
          message={`That's more than ${formatPrice(CONFIRMATION_THRESHOLD_CENTS)}. Check the amount before it goes into your sales.`}
          confirmLabel={`Charge ${formatCents(unconfirmedCents)}`}
          cancelLabel="Go back"
          onConfirm={submitDraft}
          onClose={() => setUnconfirmedCents(undefined)}
        />
      )}
    </>
  );
}
