import { type ReactElement, useState } from 'react';
import { type ClientName, useCreateContactMutation } from '@/api/generated';
import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { useMembership } from '@/hooks/useAccount';
import { createId } from '@/utils/ids';
import { ContactFields } from './ContactFields';
import { useContactForm } from './useContactForm';

interface NewContactSheetProps {
  initialName: string;
  /** Receives the new contact, or the existing one with the same phone number. */
  onSelect: (contact: ClientName) => void;
  onClose: () => void;
}

export function NewContactSheet({
  initialName,
  onSelect,
  onClose,
}: NewContactSheetProps): ReactElement {
  const { businessId } = useMembership();
  const [id] = useState(createId);
  const [createContact] = useCreateContactMutation();
  const form = useContactForm({ name: initialName, phone: '' }, async (fields) => {
    const result = await createContact({ businessId, body: { id, ...fields } });
    if (result.data) onSelect(result.data);
    return result;
  });

  return (
    <Sheet
      title="New contact"
      onClose={onClose}
      footer={<Button label="Save contact" isLoading={form.isSaving} onPress={form.submit} />}
    >
      <ContactFields form={form} onSelectDuplicate={onSelect} />
    </Sheet>
  );
}
