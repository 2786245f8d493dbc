import type { ReactElement } from 'react';
import { AccountPhotoEditor } from '@/components/account/AccountPhotoEditor';
import { NameFields } from '@/components/account/NameFields';
import { useNameForm } from '@/components/account/useNameForm';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { Screen } from '@/components/navigation/Screen';
import { useGoBackWhen } from '@/components/navigation/useGoBackWhen';
import { Button } from '@/components/shared/Button';
import { ListItem } from '@/components/shared/ListItem';
import { Panel } from '@/components/shared/Panel';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { useAccount } from '@/hooks/useAccount';

export function EditProfileScreen(): ReactElement {
  const { email, phone } = useAccount();
  const form = useNameForm();

  useGoBackWhen(form.isSaved);

  return (
    <Screen
      title="Edit profile"
      footer={<Button label="Save" isLoading={form.isSaving} onPress={form.submit} />}
    >
      <AccountPhotoEditor />
      <NameFields form={form} />
      <Panel>
        <ListItem
          title={email ?? phone ?? ''}
          subtitle="Used to sign in. Only you see it."
          leading={<TintedIcon name="lock-outline" tone="neutral" />}
        />
      </Panel>
      <DiscardGuard hasUnsavedChanges={form.isDirty && !form.isSaved} />
    </Screen>
  );
}
