import { type ReactElement, useState } from 'react';
import { useLeaveTeamMutation } from '@/api/generated';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { ListItem } from '@/components/shared/ListItem';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { useMembership } from '@/hooks/useAccount';

/** The business layout leaves this side once the account no longer has the membership. */
function LeaveTeamSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { businessId, businessName } = useMembership();
  const [leaveTeam, { isLoading, isSuccess, error }] = useLeaveTeamMutation();
  return (
    <ConfirmSheet
      title="Leave this team?"
      message={`You'll lose access to ${businessName} and need a new team code to come back. Your upcoming bookings stay on its agenda.`}
      confirmLabel="Leave this team"
      cancelLabel="Keep access"
      isDestructive
      isLoading={isLoading || isSuccess}
      error={error}
      onConfirm={() => leaveTeam({ businessId })}
      onClose={onClose}
    />
  );
}

export function LeaveTeamItem(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListItem
        title="Leave team"
        titleColor="danger"
        leading={<TintedIcon name="exit-run" tone="danger" />}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <LeaveTeamSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
