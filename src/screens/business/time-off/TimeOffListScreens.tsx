import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import {
  type ProfileStaffMember,
  type TimeOff,
  useGetBusinessProfileQuery,
  useListClosuresPagesInfiniteQuery,
  useListTimeOffPagesInfiniteQuery,
} from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { ListItem } from '@/components/shared/ListItem';
import { MessageView } from '@/components/shared/MessageView';
import { type ListQuery, QueryList } from '@/components/shared/QueryList';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { RemoveTimeOffSheet } from '@/components/time-off/RemoveTimeOffSheet';
import { formatTimeOffPeriod, getTimeOffTitle } from '@/components/time-off/timeOffText';
import { useHasPermission, useMembership } from '@/hooks/useAccount';
import { useQueryContent } from '@/hooks/useQueryContent';
import { joinDetails } from '@/utils/text';

interface TimeOffListProps {
  query: ListQuery<TimeOff>;
  members?: ProfileStaffMember[];
  canRemove: boolean;
  empty: ReactElement;
}

function TimeOffList({ query, members = [], canRemove, empty }: TimeOffListProps): ReactElement {
  const [selectedTimeOff, setSelectedTimeOff] = useState<TimeOff>();

  function renderTimeOff(timeOff: TimeOff): ReactElement {
    const memberIndex = members.findIndex(({ id }) => id === timeOff.staffId);
    const member = members[memberIndex];
    const title = joinDetails(member?.displayName, getTimeOffTitle(timeOff));
    const period = formatTimeOffPeriod(timeOff);
    return (
      <ListItem
        title={title}
        subtitle={period}
        leading={
          member ? (
            <Avatar name={member.displayName} photoUrl={member.photoUrl} colorIndex={memberIndex} />
          ) : (
            <TintedIcon name={timeOff.staffId ? 'coffee-outline' : 'store-off-outline'} />
          )
        }
        trailing={
          canRemove && (
            <IconButton
              icon="trash-can-outline"
              label={`Remove ${joinDetails(title, period)}`}
              variant="plain"
              color="textSecondary"
              onPress={() => setSelectedTimeOff(timeOff)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <QueryList query={query} getKey={({ id }) => id} renderItem={renderTimeOff} empty={empty} />
      {selectedTimeOff && (
        <RemoveTimeOffSheet
          timeOff={selectedTimeOff}
          onClose={() => setSelectedTimeOff(undefined)}
        />
      )}
    </>
  );
}

export function TimeOffScreen(): ReactElement {
  const { staffId } = useLocalSearchParams<{ staffId?: string }>();
  const { businessId } = useMembership();
  const canEdit = useHasPermission('agenda');
  const query = useListTimeOffPagesInfiniteQuery({ businessId, staffId });
  const members = useQueryContent(useGetBusinessProfileQuery({ businessId })).data?.staff;
  return (
    <Screen
      title="Time off"
      subtitle={staffId ? members?.find(({ id }) => id === staffId)?.displayName : 'Whole team'}
      isScrollable={false}
      isFooterBar
      footer={
        canEdit && (
          <Button
            label="Add time off"
            icon="plus"
            onPress={() =>
              router.push({
                pathname: '/business/time-off/new',
                params: staffId ? { staffId } : {},
              })
            }
          />
        )
      }
    >
      <TimeOffList
        query={query}
        members={members}
        canRemove={canEdit}
        empty={
          <MessageView
            icon="beach"
            title="No time off planned"
            message="Breaks and days away go here, so that nobody books them."
          />
        }
      />
    </Screen>
  );
}

export function ClosuresScreen(): ReactElement {
  const { businessId, isOwner } = useMembership();
  const query = useListClosuresPagesInfiniteQuery({ businessId });
  return (
    <Screen
      title="Closures"
      subtitle="When the whole business is closed"
      isScrollable={false}
      isFooterBar
      footer={
        isOwner && (
          <Button
            label="Add a closure"
            icon="plus"
            onPress={() => router.push('/business/closures/new')}
          />
        )
      }
    >
      <TimeOffList
        query={query}
        canRemove={isOwner}
        empty={
          <MessageView
            icon="store-off-outline"
            title="No closures planned"
            message="Holidays and other closed days go here, so that nobody books them."
          />
        }
      />
    </Screen>
  );
}
