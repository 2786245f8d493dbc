import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { type Contact, useGetContactQuery, useUpdateContactMutation } from '@/api/generated';
import { formatPhone } from '@/components/clients/clientText';
import { useContactForm } from '@/components/clients/useContactForm';
import { Screen } from '@/components/navigation/Screen';
import { useGoBackWhen } from '@/components/navigation/useGoBackWhen';
import { QueryFallback } from '@/components/shared/QueryView';
import { Skeleton } from '@/components/shared/Skeleton';
import { Column } from '@/design-system';
import { useMembership } from '@/hooks/useAccount';
import { CONTACT_AVATAR_SIZE, ContactEditor } from './ContactEditor';
import { DeleteContactButton } from './DeleteContactButton';

const SKELETON = (
  <>
    <Column align="center">
      <Skeleton height={CONTACT_AVATAR_SIZE} width={CONTACT_AVATAR_SIZE} rounding="full" />
    </Column>
    <Skeleton height={78} />
    <Skeleton height={78} />
  </>
);

function LoadedContactEditor({ contact }: { contact: Contact }): ReactElement {
  const { businessId } = useMembership();
  const [updateContact, { isSuccess }] = useUpdateContactMutation();
  const form = useContactForm(
    { name: contact.name, phone: formatPhone(contact.phone ?? '') },
    (body) => updateContact({ businessId, contactId: contact.id, body }),
  );

  useGoBackWhen(isSuccess);

  return (
    <ContactEditor
      title="Edit contact"
      savedName={contact.name}
      form={form}
      isSaved={isSuccess}
      actions={<DeleteContactButton contact={contact} />}
    />
  );
}

export function EditContactScreen(): ReactElement {
  const { businessId } = useMembership();
  const { contactId } = useLocalSearchParams<{ contactId: string }>();
  const contactQuery = useGetContactQuery({ businessId, contactId });

  if (contactQuery.currentData) return <LoadedContactEditor contact={contactQuery.currentData} />;
  return (
    <Screen title="Edit contact">
      <QueryFallback query={contactQuery} skeleton={SKELETON} />
    </Screen>
  );
}
