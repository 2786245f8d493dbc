import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { SearchField } from '@/components/form/SearchField';
import { Screen } from '@/components/navigation/Screen';
import { IconButton } from '@/components/shared/IconButton';
import { useSearchText } from '@/hooks/useSearchText';
import { ClientList } from './ClientList';
import { ContactFilesSheet } from './ContactFilesSheet';

export function ClientsScreen(): ReactElement {
  const { inputText, setInputText, searchText } = useSearchText();
  const [isFilesSheetOpen, setIsFilesSheetOpen] = useState(false);

  const actions = (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Import or export"
        onPress={() => setIsFilesSheetOpen(true)}
      />
      <IconButton
        icon="account-plus-outline"
        label="New contact"
        onPress={() => router.push('/business/contacts/new')}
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
      <ClientList searchText={searchText} />
      {isFilesSheetOpen && <ContactFilesSheet onClose={() => setIsFilesSheetOpen(false)} />}
    </Screen>
  );
}
