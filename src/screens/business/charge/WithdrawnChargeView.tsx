import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/shared/Button';
import { ChargeResultLayout, type ChargeViewProps } from './ChargeResultLayout';

/** A cancelled or voided charge. */
export function WithdrawnChargeView({ charge, details }: ChargeViewProps): ReactElement {
  const { bookingId } = details;
  const text =
    charge.status === 'voided'
      ? { title: 'Sale voided', message: 'It no longer counts in sales or on a card.' }
      : { title: 'Charge cancelled', message: 'No sale was recorded.' };
  const footer = bookingId ? (
    <Button
      label="Back to checkout"
      onPress={() => router.replace(`/business/checkout?bookingId=${bookingId}`)}
    />
  ) : (
    <Button label="New charge" onPress={() => router.dismissTo('/business/charge')} />
  );
  return (
    <ChargeResultLayout {...text} icon="cancel" tone="neutral" charge={charge} footer={footer} />
  );
}
