import { router } from 'expo-router';
import { memo, type ReactElement, useState } from 'react';
import { type ClientSummary, useListClientsPagesInfiniteQuery } from '@/api/generated';
import { CLIENT_KIND_LABELS } from '@/components/clients/clientText';
import { SearchField } from '@/components/form/SearchField';
import { Screen } from '@/components/navigation/Screen';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { ListItem } from '@/components/shared/ListItem';
import { MessageView } from '@/components/shared/MessageView';
import { QueryList, RESTART_FROM_FIRST_PAGE } from '@/components/shared/QueryList';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { useMembership } from '@/hooks/useAccount';
import { useSearchText } from '@/hooks/useSearchText';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { ContactFilesSheet } from './ContactFilesSheet';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'customer', label: 'On Tenora' },
  { value: 'contact', label: 'Contacts' },
] as const;
type ClientFilter = (typeof FILTER_OPTIONS)[number]['value'];

function openNewContact(name?: string): void {
  router.push({ pathname: '/business/contacts/new', params: name ? { name } : {} });
}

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

interface NoClientsViewProps {
  filter: ClientFilter;
  searchText?: string;
}

function NoClientsView({ filter, searchText }: NoClientsViewProps): ReactElement {
  const action = { label: 'Add a contact', onPress: () => openNewContact(searchText) };
  if (searchText) {
    return (
      <MessageView
        icon="account-search-outline"
        title="Nobody by that name"
        message="Check the spelling, or add them as a contact."
        action={{ ...action, variant: 'tinted' }}
      />
    );
  }
  if (filter === 'customer') {
    return (
      <MessageView
        icon="cellphone-check"
        title="Nobody on Tenora yet"
        message="Customers appear here when they book or scan your code."
      />
    );
  }
  return (
    <MessageView
      icon="account-group-outline"
      title={filter === 'contact' ? 'No contacts yet' : 'No clients yet'}
      message="Customers appear when they book or scan your code. Add everyone else as a contact."
      action={action}
    >
      <Button
        label="Import from a file"
        variant="plain"
        isCompact
        onPress={() => router.push('/business/contacts/import')}
      />
    </MessageView>
  );
}

export function ClientsScreen(): ReactElement {
  const { businessId } = useMembership();
  const { inputText, setInputText, searchText } = useSearchText();
  const [filter, setFilter] = useState<ClientFilter>('all');
  const [isFilesSheetOpen, setIsFilesSheetOpen] = useState(false);
  const kind = filter === 'all' ? undefined : filter;
  const clientsQuery = useListClientsPagesInfiniteQuery(
    { businessId, kind, searchText },
    RESTART_FROM_FIRST_PAGE,
  );

  const actions = (
    <>
      <IconButton
        icon="swap-vertical"
        label="Import or export"
        onPress={() => setIsFilesSheetOpen(true)}
      />
      <IconButton
        icon="account-plus-outline"
        label="New contact"
        onPress={() => openNewContact()}
      />
    </>
  );

  return (
    <Screen
      title="Clients"
      actions={actions}
      toolbar={
        <SearchField placeholder="Search clients" value={inputText} onChangeText={setInputText} />
      }
      isScrollable={false}
    >
      <QueryList
        query={clientsQuery}
        header={<SegmentedControl options={FILTER_OPTIONS} value={filter} onChange={setFilter} />}
        getKey={(client) => client.id}
        renderItem={(client) => <ClientItem client={client} />}
        empty={<NoClientsView filter={filter} searchText={searchText} />}
      />
      {isFilesSheetOpen && <ContactFilesSheet onClose={() => setIsFilesSheetOpen(false)} />}
    </Screen>
  );
}
