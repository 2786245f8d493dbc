import type { ReactElement } from 'react';
import { type TeamMember, useReactivateTeamMemberMutation } from '@/api/generated';
import { Button } from '@/components/shared/Button';
import { ErrorNotice } from '@/components/shared/Notice';
import { Panel } from '@/components/shared/Panel';
import { Text } from '@/design-system';
import { useMemberRoute } from './useMemberRoute';

export function ReactivationView({ member }: { member: TeamMember }): ReactElement {
  const memberIds = useMemberRoute();
  const [reactivateMember, { isLoading, error }] = useReactivateTeamMemberMutation();
  return (
    <Panel gap="lg" padding="lg">
      <Text color="textSecondary">
        They can&apos;t be booked or open the business. Reactivating puts them back on the agenda
        {member.hasApp ? ', with the permissions they had.' : '.'}
      </Text>
      <ErrorNotice error={error} />
      <Button
        label="Reactivate"
        icon="account-reactivate-outline"
        isLoading={isLoading}
        onPress={() => reactivateMember(memberIds)}
      />
    </Panel>
  );
}
