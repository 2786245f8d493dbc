import { type ReactElement, useState } from 'react';
import {
  type TeamMember,
  useIssueTeamInviteMutation,
  useRevokeTeamInviteMutation,
} from '@/api/generated';
import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { InviteItem } from '@/components/shared/InviteItem';
import { ListItem } from '@/components/shared/ListItem';
import { Notice } from '@/components/shared/Notice';
import { PanelList } from '@/components/shared/Panel';
import { Section } from '@/components/shared/Section';
import { Row } from '@/design-system';
import { useMembership } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';
import { formatDateTime } from '@/utils/dates';
import { useMemberRoute } from './useMemberRoute';

const CONFIRMATIONS = {
  reissue: {
    title: 'Replace this code?',
    message: 'The current code stops working, so share the new one with them.',
    confirmLabel: 'Replace code',
  },
  revoke: {
    title: 'Revoke this code?',
    message: 'The code stops working. They stay on the team without the app.',
    confirmLabel: 'Revoke code',
    isDestructive: true,
  },
};

function InviteChangeSheet({
  change,
  onClose,
}: {
  change: keyof typeof CONFIRMATIONS;
  onClose: () => void;
}): ReactElement {
  const memberIds = useMemberRoute();
  const mutations = {
    reissue: useIssueTeamInviteMutation(),
    revoke: useRevokeTeamInviteMutation(),
  };
  const [changeInvite, { isLoading, error }] = mutations[change];

  async function confirmChange(): Promise<void> {
    const { data } = await changeInvite(memberIds);
    if (data) onClose();
  }

  return (
    <ConfirmSheet
      {...CONFIRMATIONS[change]}
      cancelLabel="Keep code"
      isLoading={isLoading}
      error={error}
      onConfirm={confirmChange}
      onClose={onClose}
    />
  );
}

function PendingInvite({
  invite,
  canInvite,
}: {
  invite: NonNullable<TeamMember['pendingInvite']>;
  canInvite: boolean;
}): ReactElement {
  const { businessName } = useMembership();
  const [change, setChange] = useState<keyof typeof CONFIRMATIONS>();

  return (
    <Section
      title="Team code"
      description={`Works once, until ${formatDateTime(invite.expiresAt)}.`}
    >
      <PanelList>
        {invite.code ? (
          <InviteItem
            code={invite.code}
            invitation={`Join the ${businessName} team on Tenora. Already have an account? Open Profile, then Join a team.`}
          />
        ) : (
          <ListItem
            title="Invite pending"
            subtitle="Only its sender and the owner can see the code."
          />
        )}
        <Row gap="sm" padding="xs" wrap>
          {canInvite && (
            <Button
              label="New code"
              variant="plain"
              isCompact
              isFlexible
              onPress={() => setChange('reissue')}
            />
          )}
          <Button
            label="Revoke"
            variant="plain"
            isCompact
            isFlexible
            onPress={() => setChange('revoke')}
          />
        </Row>
      </PanelList>
      {change && <InviteChangeSheet change={change} onClose={() => setChange(undefined)} />}
    </Section>
  );
}

/** For an active member without the app. */
export function AppInviteSection({ member }: { member: TeamMember }): ReactElement {
  const toast = useToast();
  const memberIds = useMemberRoute();
  const [issueInvite, { isLoading }] = useIssueTeamInviteMutation();

  async function inviteMember(): Promise<void> {
    const { error } = await issueInvite(memberIds);
    if (error) toast.showError(error);
  }

  if (member.pendingInvite)
    return <PendingInvite invite={member.pendingInvite} canInvite={member.canInvite} />;
  if (!member.canInvite) {
    return (
      <Notice
        tone="neutral"
        icon="lock-outline"
        message="They have permissions that you don't, so ask the owner to invite them to the app."
      />
    );
  }
  return (
    <Button
      label="Invite to the app"
      icon="cellphone-check"
      variant="tinted"
      isLoading={isLoading}
      onPress={inviteMember}
    />
  );
}
