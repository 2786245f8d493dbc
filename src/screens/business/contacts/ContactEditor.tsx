import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ContactFields } from '@/components/clients/ContactFields';
import type { ContactForm } from '@/components/clients/useContactForm';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';

interface ContactEditorProps {
  title: string;
  form: ContactForm;
  isSaved: boolean;
  children?: ReactNode;
}

export function ContactEditor({
  title,
  form,
  isSaved,
  children,
}: ContactEditorProps): ReactElement {
  return (
    <Screen
      title={title}
      footer={<Button label="Save contact" isLoading={form.isSaving} onPress={form.submit} />}
    >
      <ContactFields
        form={form}
        onSelectDuplicate={({ id }) => router.replace(`/business/clients/${id}`)}
      />
      {children}
      <DiscardGuard hasUnsavedChanges={form.isDirty && !isSaved} />
    </Screen>
  );
}
