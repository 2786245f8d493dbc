import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useListUnpaidChargesPagesInfiniteQuery } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { MessageView } from '@/components/shared/MessageView';
import { QueryList } from '@/components/shared/QueryList';
import { useMembership } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';
import { UnpaidChargePanel } from './UnpaidChargePanel';
import { useUnpaidChargeActions } from './useUnpaidChargeActions';

export function UnpaidChargesScreen(): ReactElement {
  const { businessId } = useMembership();
  const toast = useToast();
  const query = useListUnpaidChargesPagesInfiniteQuery({ businessId });
  const actions = useUnpaidChargeActions(() => toast.showSuccess('Sale recorded'));

  return (
    <Screen title="Unpaid charges" subtitle="Codes that nobody has scanned" isScrollable={false}>
      <QueryList
        query={query}
        layout="cards"
        getKey={({ id }) => id}
        renderItem={(charge) => (
          <UnpaidChargePanel
            charge={charge}
            fetchedAtMs={query.fulfilledTimeStamp ?? 0}
            actions={actions}
          />
        )}
        empty={
          <MessageView
            icon="check-all"
            tone="success"
            title="Nothing unpaid"
            message="Close a code before it's scanned and it waits here, so you can serve the next client."
            action={{ label: 'New charge', onPress: () => router.dismissTo('/business/charge') }}
          />
        }
      />
      {actions.sheet}
    </Screen>
  );
}
