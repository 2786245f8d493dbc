import { type ReactElement, useState } from 'react';
import { type Charge, type ClientName, useRecordChargeMutation } from '@/api/generated';
import { Notice } from '@/components/shared/Notice';
import { useToast } from '@/hooks/useToast';
import { formatCents } from '@/utils/money';
import { CancelChargeSheet } from './CancelChargeSheet';
import { ContactOrWalkInSheet } from './ContactOrWalkInSheet';

export interface UnpaidChargeActions {
  startRecording: (charge: Charge) => void;
  startCancelling: (charge: Charge) => void;
  /** The charge whose record request is in flight. */
  recordingChargeId?: string;
  /** The open sheet, for the caller to render. */
  sheet: ReactElement | undefined;
}

function describeRecording({ discountCents, subtotalCents, details }: Charge): string {
  if (discountCents > 0)
    return `This records the full ${formatCents(subtotalCents)} as paid. The Treat isn't used and no visit is added.`;
  if (details?.bookingId && details.customer)
    return `This marks ${details.customer.name}'s booking as paid, but adds no visit to their card.`;
  return 'This records the sale as paid. No visit is added to a card.';
}

/** What staff can do with a charge that nobody has scanned. */
export function useUnpaidChargeActions(onRecorded?: () => void): UnpaidChargeActions {
  const toast = useToast();
  const [action, setAction] = useState<{ kind: 'record' | 'cancel'; charge: Charge }>();
  const [recordCharge, recording] = useRecordChargeMutation();
  const closeSheet = (): void => setAction(undefined);

  async function recordSale(chargeId: string, contact: ClientName | null): Promise<void> {
    const { error } = await recordCharge({ chargeId, body: { contactId: contact?.id } });
    if (error) toast.showError(error);
    else onRecorded?.();
  }

  function renderSheet(): ReactElement | undefined {
    if (!action) return undefined;
    const { kind, charge } = action;
    if (kind === 'cancel') return <CancelChargeSheet charge={charge} onClose={closeSheet} />;
    return (
      <ContactOrWalkInSheet
        title={`Who paid ${formatCents(charge.subtotalCents)}?`}
        notice={<Notice icon="information-outline" message={describeRecording(charge)} />}
        onSelect={(contact) => recordSale(charge.id, contact)}
        onClose={closeSheet}
      />
    );
  }

  return {
    startRecording: (charge) => setAction({ kind: 'record', charge }),
    startCancelling: (charge) => setAction({ kind: 'cancel', charge }),
    recordingChargeId: recording.isLoading ? recording.originalArgs?.chargeId : undefined,
    sheet: renderSheet(),
  };
}
