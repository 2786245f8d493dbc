import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useListClosuresPagesInfiniteQuery } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { MessageView } from '@/components/shared/MessageView';
import { useMembership } from '@/hooks/useAccount';
import { TimeOffList } from './TimeOffList';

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
