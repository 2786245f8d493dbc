import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ContactFields } from '@/components/clients/ContactFields';
import type { ContactForm } from '@/components/clients/useContactForm';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { Screen } from '@/components/navigation/Screen';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { Column } from '@/design-system';

export const CONTACT_AVATAR_SIZE = 88;

interface ContactEditorProps {
  title: string;
  /** Omitted for a new contact. */
  savedName?: string;
  form: ContactForm;
  isSaved: boolean;
  /** `IconButton`s in the title bar. */
  actions?: ReactNode;
}

export function ContactEditor({
  title,
  savedName,
  form,
  isSaved,
  actions,
}: ContactEditorProps): ReactElement {
  return (
    <Screen
      title={title}
      actions={actions}
      footer={<Button label="Save contact" isLoading={form.isSaving} onPress={form.submit} />}
    >
      <Column align="center">
        {savedName ? (
          <Avatar name={savedName} size={CONTACT_AVATAR_SIZE} />
        ) : (
          <TintedIcon name="account-plus-outline" size="large" />
        )}
      </Column>
      <ContactFields
        form={form}
        onSelectDuplicate={({ id }) => router.replace(`/business/clients/${id}`)}
      />
      <Notice
        icon="information-outline"
        message="A contact is a client without the app. You can book them, charge them and keep notes, but they have no loyalty card."
      />
      <DiscardGuard hasUnsavedChanges={form.isDirty && !isSaved} />
    </Screen>
  );
}
