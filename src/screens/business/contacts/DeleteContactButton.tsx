import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { type Contact, useDeleteContactMutation } from '@/api/generated';
import { isRecordDeleted } from '@/api/mutationResult';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { IconButton } from '@/components/shared/IconButton';
import { useMembership } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';

export function DeleteContactButton({ contact }: { contact: Contact }): ReactElement {
  const { businessId } = useMembership();
  const toast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteContact, { isLoading, error }] = useDeleteContactMutation();

  async function confirmDeletion(): Promise<void> {
    const result = await deleteContact({ businessId, contactId: contact.id });
    if (!isRecordDeleted(result)) return;
    setIsConfirming(false);
    toast.showSuccess('Contact deleted');
    router.dismissTo('/business/clients');
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label="Delete contact"
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this contact?"
          message="Their name, phone number and notes are erased for good. Past sales and bookings stay, under “Deleted contact”."
          confirmLabel="Delete contact"
          cancelLabel="Keep contact"
          isDestructive
          isLoading={isLoading}
          error={error}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
