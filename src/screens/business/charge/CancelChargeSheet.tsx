import type { ReactElement } from 'react';
import { type Charge, useCancelChargeMutation } from '@/api/generated';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { formatCents } from '@/utils/money';

interface CancelChargeSheetProps {
  charge: Charge;
  onClose: () => void;
}

export function CancelChargeSheet({ charge, onClose }: CancelChargeSheetProps): ReactElement {
  const [cancelCharge, { isLoading, error }] = useCancelChargeMutation();
  const rewardSentence = charge.discountCents > 0 ? ' The client keeps their Treat.' : '';

  async function confirmCancellation(): Promise<void> {
    const { data } = await cancelCharge({ chargeId: charge.id });
    if (data) onClose();
  }

  return (
    <ConfirmSheet
      title={`Cancel this ${formatCents(charge.amountCents)} charge?`}
      message={`Its code stops working and no sale is recorded.${rewardSentence}`}
      confirmLabel="Cancel charge"
      cancelLabel="Keep charge"
      isDestructive
      isLoading={isLoading}
      error={error}
      onConfirm={confirmCancellation}
      onClose={onClose}
    />
  );
}
