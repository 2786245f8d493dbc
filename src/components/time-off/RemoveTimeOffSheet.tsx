import type { ReactElement } from 'react';
import {
  type TimeOff,
  useDeleteClosureMutation,
  useDeleteTimeOffMutation,
  useGetBusinessProfileQuery,
} from '@/api/generated';
import { isRecordDeleted } from '@/api/mutationResult';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { ListItem } from '@/components/shared/ListItem';
import { Panel } from '@/components/shared/Panel';
import { useMembership } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';
import { joinDetails } from '@/utils/text';
import { formatTimeOffPeriod, getTimeOffTitle } from './timeOffText';

interface RemoveTimeOffSheetProps {
  /** A member's time off, or a closure. */
  timeOff: TimeOff;
  onClose: () => void;
}

export function RemoveTimeOffSheet({ timeOff, onClose }: RemoveTimeOffSheetProps): ReactElement {
  const { businessId } = useMembership();
  const { showSuccess } = useToast();
  const [deleteTimeOff, timeOffDeletion] = useDeleteTimeOffMutation();
  const [deleteClosure, closureDeletion] = useDeleteClosureMutation();
  const member = useGetBusinessProfileQuery({ businessId }).data?.staff.find(
    ({ id }) => id === timeOff.staffId,
  );
  const isClosure = timeOff.staffId === null;
  const noun = isClosure ? 'closure' : 'time off';
  const deletion = isClosure ? closureDeletion : timeOffDeletion;

  async function removeTimeOff(): Promise<void> {
    const result = await (isClosure
      ? deleteClosure({ businessId, closureId: timeOff.id })
      : deleteTimeOff({ businessId, timeOffId: timeOff.id }));
    if (!isRecordDeleted(result)) return;
    showSuccess(isClosure ? 'Closure removed' : 'Time off removed');
    onClose();
  }

  return (
    <ConfirmSheet
      title={`Remove this ${noun}?`}
      message="Customers will be able to book this time again."
      confirmLabel={`Remove ${noun}`}
      cancelLabel={`Keep ${noun}`}
      isDestructive
      isLoading={deletion.isLoading}
      error={deletion.error}
      onConfirm={removeTimeOff}
      onClose={onClose}
    >
      <Panel>
        <ListItem
          title={joinDetails(member?.displayName, getTimeOffTitle(timeOff))}
          subtitle={formatTimeOffPeriod(timeOff)}
        />
      </Panel>
    </ConfirmSheet>
  );
}
