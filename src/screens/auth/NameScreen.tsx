import type { ReactElement } from 'react';
import { AccountPhotoEditor } from '@/components/account/AccountPhotoEditor';
import { NameFields } from '@/components/account/NameFields';
import { useNameForm } from '@/components/account/useNameForm';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { StepHeading } from '@/components/shared/StepHeading';
import { useSignOut } from '@/hooks/useSignOut';

export function NameScreen(): ReactElement {
  const form = useNameForm();
  const { signOut, isSigningOut } = useSignOut();
  return (
    <Screen
      leadingButton="none"
      actions={
        <Button
          label="Sign out"
          variant="plain"
          isCompact
          isLoading={isSigningOut}
          onPress={signOut}
        />
      }
      footer={<Button label="Continue" isLoading={form.isSaving} onPress={form.submit} />}
    >
      <StepHeading
        title="What's your name?"
        message="It's how you're greeted at the counter. A photo is optional."
      />
      <AccountPhotoEditor />
      <NameFields form={form} />
    </Screen>
  );
}
