import type { ReactElement } from 'react';
import { type TeamMember, useListTeamQuery } from '@/api/generated';
import { goBack } from '@/components/navigation/goBack';
import { Screen } from '@/components/navigation/Screen';
import { MessageView } from '@/components/shared/MessageView';
import { QueryFallback } from '@/components/shared/QueryView';
import { ListSkeleton, Skeleton } from '@/components/shared/Skeleton';
import { Column, Row } from '@/design-system';
import { type QueryResult, useQueryContent } from '@/hooks/useQueryContent';
import { useMemberRoute } from './useMemberRoute';

export interface LoadedMember {
  member: TeamMember;
  team: TeamMember[];
  teamQuery: QueryResult<unknown>;
}

function MemberSkeleton(): ReactElement {
  return (
    <>
      <Row gap="lg">
        <Skeleton height={72} width={72} rounding="full" />
        <Column flex={1} gap="md">
          <Skeleton height={20} width="55%" />
          <Skeleton height={14} width="30%" />
        </Column>
      </Row>
      <ListSkeleton rowCount={4} />
    </>
  );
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
          message="This link is for someone at another business."
          action={{ label: 'Go back', variant: 'tinted', onPress: goBack }}
        />
      ) : (
        <QueryFallback query={teamQuery} skeleton={<MemberSkeleton />} />
      )}
    </Screen>
  );
}
