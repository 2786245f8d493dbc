import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type ClientKind,
  type ClientName,
  useSearchClientNamesPagesInfiniteQuery,
} from '@/api/generated';
import { SearchField } from '@/components/form/SearchField';
import { Avatar } from '@/components/shared/Avatar';
import { ListItem } from '@/components/shared/ListItem';
import { MessageView } from '@/components/shared/MessageView';
import { PanelList } from '@/components/shared/Panel';
import { QueryList, RESTART_FROM_FIRST_PAGE } from '@/components/shared/QueryList';
import { Sheet } from '@/components/shared/Sheet';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { Column } from '@/design-system';
import { useMembership } from '@/hooks/useAccount';
import { useSearchText } from '@/hooks/useSearchText';
import { CLIENT_KIND_LABELS } from './clientText';
import { NewContactForm } from './NewContactForm';

interface ClientPickerSheetProps {
  title?: string;
  /** Lists both kinds when omitted. */
  kind?: ClientKind;
  /** A `ListItem` above "New contact", such as a walk-in option. */
  extraOption?: ReactNode;
  /** A `Notice` about what selecting a client does. */
  notice?: ReactNode;
  onSelect: (client: ClientName) => void;
  /** Called after `onSelect` too. */
  onClose: () => void;
}

/** Searches the selected business's clients by name, and can create a contact without closing. */
export function ClientPickerSheet({
  title = 'Choose a client',
  kind,
  extraOption,
  notice,
  onSelect,
  onClose,
}: ClientPickerSheetProps): ReactElement {
  const { businessId } = useMembership();
  const { inputText, setInputText, searchText } = useSearchText();
  const [isCreatingContact, setIsCreatingContact] = useState(false);
  const query = useSearchClientNamesPagesInfiniteQuery(
    { businessId, kind, searchText },
    RESTART_FROM_FIRST_PAGE,
  );
  const listName = kind === 'contact' ? 'contacts' : 'clients';

  function selectClient(client: ClientName): void {
    onSelect(client);
    onClose();
  }

  // Both steps share one modal, because iOS cannot reliably dismiss two at once.
  if (isCreatingContact) {
    return (
      <Sheet title="New contact" isScrollable={false} onClose={onClose}>
        <NewContactForm
          initialName={inputText.trim()}
          onSelect={selectClient}
          onCancel={() => setIsCreatingContact(false)}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={title} isScrollable={false} onClose={onClose}>
      <Column paddingX="gutter">
        <SearchField
          placeholder={`Search ${listName}`}
          value={inputText}
          onChangeText={setInputText}
        />
      </Column>
      <QueryList
        query={query}
        getKey={({ id }) => id}
        header={
          <>
            {notice}
            <PanelList>
              {!searchText && extraOption}
              <ListItem
                title="New contact"
                subtitle={searchText ? `Add “${searchText}”` : 'Save them for next time'}
                leading={<TintedIcon name="account-plus-outline" />}
                onPress={() => setIsCreatingContact(true)}
              />
            </PanelList>
          </>
        }
        renderItem={(client) => (
          <ListItem
            title={client.name}
            subtitle={kind ? undefined : CLIENT_KIND_LABELS[client.kind]}
            leading={<Avatar name={client.name} photoUrl={client.photoUrl} />}
            onPress={() => selectClient(client)}
          />
        )}
        empty={
          <MessageView
            icon="account-search-outline"
            title={searchText ? 'Nobody by that name' : `No ${listName} yet`}
            message={
              searchText
                ? 'Check the spelling, or add them above.'
                : 'Everyone you save appears here.'
            }
          />
        }
      />
    </Sheet>
  );
}
