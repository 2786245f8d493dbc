import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { type Contact, useGetContactQuery, useUpdateContactMutation } from '@/api/generated';
import { formatPhone } from '@/components/clients/clientText';
import { useContactForm } from '@/components/clients/useContactForm';
import { Screen } from '@/components/navigation/Screen';
import { useGoBackWhen } from '@/components/navigation/useGoBackWhen';
import { QueryFallback } from '@/components/shared/QueryView';
import { Skeleton } from '@/components/shared/Skeleton';
import { useMembership } from '@/hooks/useAccount';
import { ContactEditor } from './ContactEditor';
import { DeleteContactItem } from './DeleteContactItem';

const SKELETON = (
  <>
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
    <ContactEditor title="Edit contact" form={form} isSaved={isSuccess}>
      <DeleteContactItem contact={contact} />
    </ContactEditor>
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
