import { type ReactElement, useState } from 'react';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { ListItem } from '@/components/shared/ListItem';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { useSignOut } from '@/hooks/useSignOut';

export function SignOutItem(): ReactElement {
  const { signOut, isSigningOut } = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListItem
        title="Sign out"
        leading={<TintedIcon name="logout" tone="neutral" />}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Sign out of Tenora?"
          message="Everything stays in your account. You'll need a new one-time code to sign in again."
          confirmLabel="Sign out"
          isLoading={isSigningOut}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
