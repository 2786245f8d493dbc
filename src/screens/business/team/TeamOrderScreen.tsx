import type { ReactElement } from 'react';
import { useListTeamQuery, useOrderTeamMutation } from '@/api/generated';
import { OrderEditor } from '@/components/form/OrderEditor';
import { Screen } from '@/components/navigation/Screen';
import { QueryFallback } from '@/components/shared/QueryView';
import { useMembership } from '@/hooks/useAccount';
import { useQueryContent } from '@/hooks/useQueryContent';
import { MemberAvatar } from './MemberAvatar';

const TITLE = 'Team order';

export function TeamOrderScreen(): ReactElement {
  const { businessId } = useMembership();
  const teamQuery = useListTeamQuery({ businessId });
  const team = useQueryContent(teamQuery).data?.items;
  const [orderTeam, status] = useOrderTeamMutation();

  if (!team) {
    return (
      <Screen title={TITLE}>
        <QueryFallback query={teamQuery} />
      </Screen>
    );
  }

  const activeMembers = team.filter(({ active }) => active);
  return (
    <OrderEditor
      title={TITLE}
      description="The agenda shows its columns in this order, and “Anyone available” goes to the first person who is free."
      savedItems={activeMembers.map((member) => ({
        id: member.id,
        name: member.displayName,
        leading: <MemberAvatar member={member} team={team} />,
      }))}
      status={status}
      onSave={(staffIds) => orderTeam({ businessId, body: { staffIds } })}
    />
  );
}
