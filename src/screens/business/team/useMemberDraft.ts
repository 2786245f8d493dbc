import { useState } from 'react';
import { type TeamMember, useUpdateTeamMemberMutation } from '@/api/generated';
import { useToast } from '@/hooks/useToast';
import { PERMISSIONS } from './teamText';
import { useMemberRoute } from './useMemberRoute';

type MemberSettings = Pick<TeamMember, 'acceptsBookings' | 'permissions'>;

interface MemberDraft extends MemberSettings {
  isDirty: boolean;
  isSaving: boolean;
  error: unknown;
  changeSettings: (changes: Partial<MemberSettings>) => void;
  saveSettings: () => Promise<void>;
}

/** The switches are saved together, so that a stray touch never grants access. */
export function useMemberDraft(member: TeamMember): MemberDraft {
  const toast = useToast();
  const memberIds = useMemberRoute();
  const [updateMember, { isLoading, error }] = useUpdateTeamMemberMutation();
  const [changes, setChanges] = useState<Partial<MemberSettings>>({});
  const { acceptsBookings, permissions } = { ...member, ...changes };
  const hasChangedPermissions = PERMISSIONS.some(
    (permission) => permissions.includes(permission) !== member.permissions.includes(permission),
  );

  async function saveSettings(): Promise<void> {
    const { data } = await updateMember({ ...memberIds, body: changes });
    if (!data) return;
    // A switch that was changed during the request stays in the draft.
    setChanges((latestChanges) => (latestChanges === changes ? {} : latestChanges));
    toast.showSuccess('Changes saved');
  }

  return {
    acceptsBookings,
    permissions,
    isDirty: hasChangedPermissions || acceptsBookings !== member.acceptsBookings,
    isSaving: isLoading,
    error,
    changeSettings: (newChanges) => setChanges({ ...changes, ...newChanges }),
    saveSettings,
  };
}
