import type { ReactElement } from 'react';
import { Notice } from '@/components/shared/Notice';
import { useDevice } from '@/config/dependencies';
import { useAccount } from '@/hooks/useAccount';
import { usePermission } from '@/hooks/usePermission';

export function ReminderPermissionNotice(): ReactElement | null {
  const { remindersEnabled } = useAccount();
  const { permission, requestAccess } = usePermission(useDevice().notifications);
  const isRefused = permission === 'denied' || permission === 'blocked';
  if (!remindersEnabled || !isRefused) return null;
  return (
    <Notice
      tone="neutral"
      icon="bell-off-outline"
      message="Notifications are off, so this phone can't remind you the day before."
      action={{ label: 'Turn on', onPress: requestAccess }}
    />
  );
}
