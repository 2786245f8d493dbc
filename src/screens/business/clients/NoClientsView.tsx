import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { ClientKind } from '@/api/generated';
import { Button } from '@/components/shared/Button';
import { MessageView } from '@/components/shared/MessageView';
import { Row } from '@/design-system';

const INVITE_ACTION = { label: 'Invite clients', onPress: () => router.push('/business/invites') };

interface NoClientsViewProps {
  kind?: ClientKind;
  searchText?: string;
}

export function NoClientsView({ kind, searchText }: NoClientsViewProps): ReactElement {
  const addAction = {
    label: 'Add a contact',
    onPress: () =>
      router.push({ pathname: '/business/contacts/new', params: { name: searchText ?? '' } }),
  };
  if (searchText) {
    return (
      <MessageView
        icon="account-search-outline"
        title="Nobody by that name"
        message="Check the spelling, or add them as a contact."
        action={{ ...addAction, variant: 'tinted' }}
      />
    );
  }
  if (kind === 'customer') {
    return (
      <MessageView
        icon="cellphone-check"
        title="Nobody on Tenora yet"
        message="Customers appear here when they book or scan your code."
        action={INVITE_ACTION}
      />
    );
  }
  return (
    <MessageView
      icon="account-group-outline"
      title={kind === 'contact' ? 'No contacts yet' : 'No clients yet'}
      message="They appear when they book or scan. Add anyone else as a contact."
      action={addAction}
    >
      <Row justify="center" wrap>
        {kind === undefined && <Button {...INVITE_ACTION} variant="plain" isCompact />}
        <Button
          label="Import from a file"
          variant="plain"
          isCompact
          onPress={() => router.push('/business/contacts/import')}
        />
      </Row>
    </MessageView>
  );
}
