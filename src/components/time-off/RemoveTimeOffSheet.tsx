import type { ReactElement } from 'react';
import { hasErrorCode } from '@/api/apiError';
import {
  type TimeOff,
  useDeleteClosureMutation,
  useDeleteTimeOffMutation,
  useGetBusinessProfileQuery,
} from '@/api/generated';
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
  const deletion = isClosure ? closureDeletion : timeOffDeletion;

  async function removeTimeOff(): Promise<void> {
    const { error } = await (isClosure
      ? deleteClosure({ businessId, closureId: timeOff.id })
      : deleteTimeOff({ businessId, timeOffId: timeOff.id }));
    // A retry after a lost response finds the record already deleted.
    if (error && !hasErrorCode(error, 'not_found')) return;
    showSuccess(isClosure ? 'Closure removed' : 'Time off removed');
    onClose();
  }

  return (
    <ConfirmSheet
      title={isClosure ? 'Remove this closure?' : 'Remove this time off?'}
      message="Customers will be able to book this time again."
      confirmLabel="Remove"
      cancelLabel="Keep it"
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
