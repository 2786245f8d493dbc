import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { type TeamMember, useListTeamQuery } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { ListItem } from '@/components/shared/ListItem';
import { MessageView } from '@/components/shared/MessageView';
import { Pill } from '@/components/shared/Pill';
import { OfflineNotice, QueryFallback } from '@/components/shared/QueryView';
import { VirtualPanelList } from '@/components/shared/VirtualPanelList';
import { useMembership } from '@/hooks/useAccount';
import { useQueryContent } from '@/hooks/useQueryContent';
import { formatCount } from '@/utils/text';
import { MemberAvatar } from './MemberAvatar';
import { describeMember, getAppStatus } from './teamText';

const TITLE = 'Team';

function MemberItem({ member, team }: { member: TeamMember; team: TeamMember[] }): ReactElement {
  return (
    <ListItem
      title={member.displayName}
      titleColor={member.active ? 'text' : 'textSecondary'}
      subtitle={describeMember(member)}
      leading={<MemberAvatar member={member} team={team} />}
      detail={<Pill {...getAppStatus(member)} />}
      onPress={() => router.push(`/business/team/${member.id}`)}
    />
  );
}

export function TeamScreen(): ReactElement {
  const { businessId } = useMembership();
  const teamQuery = useListTeamQuery({ businessId });
  const team = useQueryContent(teamQuery).data?.items;

  if (!team) {
    return (
      <Screen title={TITLE}>
        <QueryFallback query={teamQuery} />
      </Screen>
    );
  }

  const activeMembers = team.filter(({ active }) => active);
  const inactiveMembers = team.filter(({ active }) => !active);
  const reorderButton = activeMembers.length > 1 && (
    <IconButton
      icon="swap-vertical"
      label="Change team order"
      onPress={() => router.push('/business/team/order')}
    />
  );
  const addButton = (
    <Button
      label="Add team member"
      icon="account-plus-outline"
      onPress={() => router.push('/business/team/new')}
    />
  );

  return (
    <Screen
      title={TITLE}
      subtitle={formatCount(activeMembers.length, 'active member')}
      actions={reorderButton}
      toolbar={<OfflineNotice query={teamQuery} />}
      footer={addButton}
      isFooterBar
      isScrollable={false}
    >
      <VirtualPanelList
        items={[...activeMembers, ...inactiveMembers]}
        renderItem={(member) => <MemberItem member={member} team={team} />}
        footer={
          team.length === 1 && (
            <MessageView
              icon="account-group-outline"
              title="Just you so far"
              message="Everyone you add gets a column on the agenda, with or without the app."
            />
          )
        }
        onRefresh={teamQuery.refetch}
      />
    </Screen>
  );
}
