import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { type TeamMember, useListTeamQuery } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { ListItem } from '@/components/shared/ListItem';
import { MessageView } from '@/components/shared/MessageView';
import { PanelList } from '@/components/shared/Panel';
import { Pill } from '@/components/shared/Pill';
import { QueryView } from '@/components/shared/QueryView';
import { Section } from '@/components/shared/Section';
import { useMembership } from '@/hooks/useAccount';
import { useQueryContent } from '@/hooks/useQueryContent';
import { formatCount } from '@/utils/text';
import { MemberAvatar } from './MemberAvatar';
import { describeMember, getAppStatus } from './teamText';

function MemberList({ members, team }: Record<'members' | 'team', TeamMember[]>): ReactElement {
  return (
    <PanelList>
      {members.map((member) => (
        <ListItem
          key={member.id}
          title={member.displayName}
          subtitle={describeMember(member)}
          leading={<MemberAvatar member={member} team={team} />}
          detail={<Pill {...getAppStatus(member)} />}
          onPress={() => router.push(`/business/team/${member.id}`)}
        />
      ))}
    </PanelList>
  );
}

export function TeamScreen(): ReactElement {
  const { businessId } = useMembership();
  const teamQuery = useListTeamQuery({ businessId });
  const members = useQueryContent(teamQuery).data?.items;
  const activeMembers = members?.filter(({ active }) => active) ?? [];
  const inactiveMembers = members?.filter(({ active }) => !active) ?? [];

  return (
    <Screen
      title="Team"
      subtitle={members && formatCount(activeMembers.length, 'active member')}
      actions={
        activeMembers.length > 1 && (
          <IconButton
            icon="swap-vertical"
            label="Change team order"
            onPress={() => router.push('/business/team/order')}
          />
        )
      }
      footer={
        members && (
          <Button
            label="Add team member"
            icon="account-plus-outline"
            onPress={() => router.push('/business/team/new')}
          />
        )
      }
      onRefresh={teamQuery.refetch}
    >
      <QueryView query={teamQuery}>
        {({ items }) => (
          <>
            <MemberList members={activeMembers} team={items} />
            {items.length === 1 && (
              <MessageView
                icon="account-group-outline"
                title="Just you so far"
                message="Everyone you add gets a column on the agenda, with or without the app."
              />
            )}
            {inactiveMembers.length > 0 && (
              <Section title="Deactivated" description="Their past bookings and sales are kept.">
                <MemberList members={inactiveMembers} team={items} />
              </Section>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
