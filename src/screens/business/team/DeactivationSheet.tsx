import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { type TeamMember, useDeactivateTeamMemberMutation } from '@/api/generated';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { useToast } from '@/hooks/useToast';
import { useMemberRoute } from './useMemberRoute';

export function DeactivationSheet({
  member,
  onClose,
}: {
  member: TeamMember;
  onClose: () => void;
}): ReactElement {
  const toast = useToast();
  const memberIds = useMemberRoute();
  const [requestDeactivation, { isLoading, error }] = useDeactivateTeamMemberMutation();

  async function deactivateMember(): Promise<void> {
    const { data } = await requestDeactivation(memberIds);
    if (!data) return;
    onClose();
    toast.showSuccess(`${member.displayName} was deactivated`);
    router.dismissTo('/business/team');
  }

  return (
    <ConfirmSheet
      title={`Deactivate ${member.displayName}?`}
      message={`They leave the agenda${member.hasApp ? ' and lose access to the business at once' : ''}. Their past bookings and sales are kept, and you can reactivate them later.`}
      confirmLabel="Deactivate member"
      cancelLabel="Keep member"
      isDestructive
      isLoading={isLoading}
      error={error}
      onConfirm={deactivateMember}
      onClose={onClose}
    />
  );
}
