import type { ReactElement } from 'react';
import { useUpdateAccountMutation } from '@/api/generated';
import { SwitchItem } from '@/components/form/SwitchItem';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { useAccount } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';

export function RemindersItem(): ReactElement {
  const toast = useToast();
  const account = useAccount();
  const [updateAccount, { isLoading, originalArgs }] = useUpdateAccountMutation();
  const pendingValue = isLoading ? originalArgs?.body.remindersEnabled : undefined;

  async function saveSetting(remindersEnabled: boolean): Promise<void> {
    const { error } = await updateAccount({ body: { remindersEnabled } });
    if (error) toast.showError(error);
  }

  return (
    <SwitchItem
      title="Reminders"
      subtitle="Bookings and expiring cards"
      leading={<TintedIcon name="bell-ring-outline" />}
      value={pendingValue ?? account.remindersEnabled}
      onChange={saveSetting}
    />
  );
}
