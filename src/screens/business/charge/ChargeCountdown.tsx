import { type ReactElement, useEffect, useEffectEvent } from 'react';
import type { Charge } from '@/api/generated';
import { Pill } from '@/components/shared/Pill';
import { Text } from '@/design-system';
import { useSecondsUntil } from '@/hooks/useSecondsUntil';
import { formatCountdown } from '@/utils/dates';

export interface CountdownProps {
  charge: Charge;
  /** When the response with `charge.expiresInSeconds` arrived. */
  fetchedAtMs: number;
}

function useRemainingSeconds({ charge, fetchedAtMs }: CountdownProps): number {
  const remainingSeconds = useSecondsUntil(fetchedAtMs + charge.expiresInSeconds * 1000);
  // A refetch between two ticks moves the deadline, but not the hook's current time.
  return Math.min(remainingSeconds, charge.expiresInSeconds);
}

export function CountdownText({
  onExpire,
  ...props
}: CountdownProps & { onExpire: () => void }): ReactElement {
  const seconds = useRemainingSeconds(props);
  const isExpired = seconds === 0;
  const handleExpire = useEffectEvent(onExpire);
  useEffect(() => {
    if (isExpired) handleExpire();
  }, [isExpired]);

  return (
    <Text color="onGradientSecondary" align="center" isTabular>
      {isExpired ? 'This code has expired' : `Code expires in ${formatCountdown(seconds)}`}
    </Text>
  );
}

export function CountdownPill(props: CountdownProps): ReactElement {
  const seconds = useRemainingSeconds(props);
  return seconds === 0 ? (
    <Pill label="Expired" tone="neutral" />
  ) : (
    <Pill label={`${Math.ceil(seconds / 60)} min left`} icon="qrcode" />
  );
}
