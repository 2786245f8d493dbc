import type { ReactElement } from 'react';
import { AccountPhotoEditor } from '@/components/account/AccountPhotoEditor';
import { NameFields } from '@/components/account/NameFields';
import { useNameForm } from '@/components/account/useNameForm';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { Screen } from '@/components/navigation/Screen';
import { useGoBackWhen } from '@/components/navigation/useGoBackWhen';
import { Button } from '@/components/shared/Button';

export function EditProfileScreen(): ReactElement {
  const form = useNameForm();

  useGoBackWhen(form.isSaved);

  return (
    <Screen
      title="Edit profile"
      footer={<Button label="Save" isLoading={form.isSaving} onPress={form.submit} />}
    >
      <AccountPhotoEditor />
      <NameFields form={form} />
      <DiscardGuard hasUnsavedChanges={form.isDirty && !form.isSaved} />
    </Screen>
  );
}
