import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { hasErrorCode } from '@/api/apiError';
import {
  type Contact,
  useDeleteContactMutation,
  useGetContactQuery,
  useUpdateContactMutation,
} from '@/api/generated';
import { formatPhone } from '@/components/clients/clientText';
import { useContactForm } from '@/components/clients/useContactForm';
import { Screen } from '@/components/navigation/Screen';
import { useGoBackWhen } from '@/components/navigation/useGoBackWhen';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { ListItem } from '@/components/shared/ListItem';
import { Panel } from '@/components/shared/Panel';
import { QueryFallback } from '@/components/shared/QueryView';
import { Skeleton } from '@/components/shared/Skeleton';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { useMembership } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';
import { ContactEditor } from './ContactEditor';

const SKELETON = (
  <>
    <Skeleton height={78} />
    <Skeleton height={78} />
  </>
);

function DeleteContactItem({ contact }: { contact: Contact }): ReactElement {
  const { businessId } = useMembership();
  const toast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteContact, { isLoading, error }] = useDeleteContactMutation();

  async function confirmDeletion(): Promise<void> {
    const result = await deleteContact({ businessId, contactId: contact.id });
    // `not_found` follows an attempt that succeeded but whose response was lost.
    if (result.error && !hasErrorCode(result.error, 'not_found')) return;
    setIsConfirming(false);
    toast.showSuccess('Contact deleted');
    router.dismissTo('/business/clients');
  }

  return (
    <Panel>
      <ListItem
        leading={<TintedIcon name="trash-can-outline" tone="danger" />}
        title="Delete contact"
        titleColor="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Delete ${contact.name}?`}
          message="Their name, phone number and notes are erased for good. Past sales and bookings stay, under “Deleted contact”."
          confirmLabel="Delete"
          cancelLabel="Keep contact"
          isDestructive
          isLoading={isLoading}
          error={error}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Panel>
  );
}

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
