import type { ReactElement } from 'react';
import { type TeamMember, useListTeamQuery } from '@/api/generated';
import { goBack } from '@/components/navigation/goBack';
import { Screen } from '@/components/navigation/Screen';
import { MessageView } from '@/components/shared/MessageView';
import { QueryFallback } from '@/components/shared/QueryView';
import { type QueryResult, useQueryContent } from '@/hooks/useQueryContent';
import { useMemberRoute } from './useMemberRoute';

export interface LoadedMember {
  member: TeamMember;
  team: TeamMember[];
  teamQuery: QueryResult<unknown>;
}

/** Finds the route's member in the team, and renders a screen for every state without one. */
export function MemberLoader({
  children,
}: {
  children: (loaded: LoadedMember) => ReactElement;
}): ReactElement {
  const { businessId, staffId } = useMemberRoute();
  const teamQuery = useListTeamQuery({ businessId });
  const team = useQueryContent(teamQuery).data?.items;
  const member = team?.find(({ id }) => id === staffId);

  if (team && member) return children({ member, team, teamQuery });
  return (
    <Screen title="Team member">
      {team && !teamQuery.isFetching ? (
        <MessageView
          icon="account-question-outline"
          tone="neutral"
          title="Not on this team"
          action={{ label: 'Go back', variant: 'tinted', onPress: goBack }}
        />
      ) : (
        <QueryFallback query={teamQuery} />
      )}
    </Screen>
  );
}
