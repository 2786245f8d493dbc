import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { type ClientName, useCreateContactMutation } from '@/api/generated';
import { Button } from '@/components/shared/Button';
import { SplitRow } from '@/components/shared/SplitRow';
import { Column } from '@/design-system';
import { useMembership } from '@/hooks/useAccount';
import { createId } from '@/utils/ids';
import { ContactFields } from './ContactFields';
import { useContactForm } from './useContactForm';

interface NewContactFormProps {
  initialName: string;
  /** Receives the new contact, or the existing one with the same phone number. */
  onSelect: (contact: ClientName) => void;
  onCancel: () => void;
}

/** The content of a full-height `Sheet`. */
export function NewContactForm({
  initialName,
  onSelect,
  onCancel,
}: NewContactFormProps): ReactElement {
  const { businessId } = useMembership();
  const [id] = useState(createId);
  const [createContact] = useCreateContactMutation();
  const form = useContactForm({ name: initialName, phone: '' }, async (fields) => {
    const result = await createContact({ businessId, body: { id, ...fields } });
    if (result.data) onSelect(result.data);
    return result;
  });

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Column gap="lg" paddingX="gutter">
          <ContactFields form={form} onSelectDuplicate={onSelect} />
        </Column>
      </ScrollView>
      <Column paddingX="gutter" paddingY="md">
        <SplitRow
          widthRatio={0.5}
          leading={<Button label="Back" variant="secondary" onPress={onCancel} />}
          trailing={<Button label="Save contact" isLoading={form.isSaving} onPress={form.submit} />}
        />
      </Column>
    </>
  );
}
