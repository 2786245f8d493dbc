import type { ReactElement } from 'react';
import { AccountPhotoEditor } from '@/components/account/AccountPhotoEditor';
import { useNameForm } from '@/components/account/useNameForm';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { Screen } from '@/components/navigation/Screen';
import { useGoBackWhen } from '@/components/navigation/useGoBackWhen';
import { Button } from '@/components/shared/Button';

export function EditProfileScreen(): ReactElement {
  const { fields, submit, isDirty, isSaving, isSaved } = useNameForm();

  useGoBackWhen(isSaved);

  return (
    <Screen
      title="Edit profile"
      footer={<Button label="Save" isLoading={isSaving} onPress={submit} />}
    >
      <AccountPhotoEditor />
      {fields}
      <DiscardGuard hasUnsavedChanges={isDirty && !isSaved} />
    </Screen>
  );
}
