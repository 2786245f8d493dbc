import { type ReactElement, useState } from 'react';
import { Button } from '@/components/shared/Button';
import { useSecondsUntil } from '@/hooks/useSecondsUntil';
import { formatCountdown } from '@/utils/dates';

const RESEND_DELAY_MS = 30_000;

/** The countdown starts when it is mounted. Change its `key` to restart it. */
export function ResendButton({
  isLoading,
  onPress,
}: {
  isLoading: boolean;
  onPress: () => void;
}): ReactElement {
  const [deadlineMs] = useState(() => Date.now() + RESEND_DELAY_MS);
  const remainingSeconds = useSecondsUntil(deadlineMs);
  const label =
    remainingSeconds > 0
      ? `Send a new code in ${formatCountdown(remainingSeconds)}`
      : 'Send a new code';
  return (
    <Button
      label={label}
      variant="plain"
      isCompact
      isDisabled={remainingSeconds > 0}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
