import { router } from 'expo-router';
import { memo, type ReactElement, useState } from 'react';
import { type ClientSummary, useListClientsPagesInfiniteQuery } from '@/api/generated';
import { CLIENT_KIND_LABELS } from '@/components/clients/clientText';
import { Avatar } from '@/components/shared/Avatar';
import { ListItem } from '@/components/shared/ListItem';
import { QueryList, RESTART_FROM_FIRST_PAGE } from '@/components/shared/QueryList';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { useMembership } from '@/hooks/useAccount';
import { usePreviousRows } from '@/hooks/usePreviousRows';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { NoClientsView } from './NoClientsView';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'customer', label: 'On Tenora' },
  { value: 'contact', label: 'Contacts' },
] as const;
type ClientFilter = (typeof FILTER_OPTIONS)[number]['value'];

const ClientItem = memo(function ClientItem({ client }: { client: ClientSummary }): ReactElement {
  const { id, name, photoUrl, kind, lastVisitAt } = client;
  return (
    <ListItem
      leading={<Avatar name={name} photoUrl={photoUrl} />}
      title={name}
      subtitle={joinDetails(
        lastVisitAt ? `Last visit ${formatDate(lastVisitAt)}` : 'No visits yet',
        kind === 'contact' && CLIENT_KIND_LABELS.contact,
      )}
      onPress={() => router.push(`/business/clients/${id}`)}
    />
  );
});

/** Memoized, so that typing renders it only when the debounced `searchText` changes. */
export const ClientList = memo(function ClientList({
  searchText,
}: {
  searchText?: string;
}): ReactElement {
  const { businessId } = useMembership();
  const [filter, setFilter] = useState<ClientFilter>('all');
  const kind = filter === 'all' ? undefined : filter;
  const query = useListClientsPagesInfiniteQuery(
    { businessId, kind, searchText },
    RESTART_FROM_FIRST_PAGE,
  );
  const { listQuery, listKey } = usePreviousRows(query, searchText);

  return (
    <QueryList
      key={listKey}
      query={listQuery}
      header={<SegmentedControl options={FILTER_OPTIONS} value={filter} onChange={setFilter} />}
      getKey={(client) => client.id}
      renderItem={(client) => <ClientItem client={client} />}
      empty={<NoClientsView kind={kind} searchText={searchText} />}
    />
  );
});
