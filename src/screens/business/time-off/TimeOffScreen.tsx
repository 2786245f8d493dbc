import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useGetBusinessProfileQuery, useListTimeOffPagesInfiniteQuery } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { MessageView } from '@/components/shared/MessageView';
import { useHasPermission, useMembership } from '@/hooks/useAccount';
import { useQueryContent } from '@/hooks/useQueryContent';
import { TimeOffList } from './TimeOffList';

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
