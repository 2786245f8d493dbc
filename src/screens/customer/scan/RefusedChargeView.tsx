import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { type ErrorCode, hasErrorCode } from '@/api/apiError';
import type { ChargeStatus } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { MessageView } from '@/components/shared/MessageView';
import type { IconName } from '@/design-system';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const REFUSALS = {
  charge_expired: {
    icon: 'timer-sand-complete',
    title: 'This code has expired',
    message: 'Codes last 15 minutes. Ask for a new one at the counter.',
  },
  charge_already_paid: {
    icon: 'check-all',
    title: 'Already paid',
    message: 'This code has been scanned before. If that was you, the visit is on your card.',
  },
  charge_cancelled: {
    icon: 'cancel',
    title: 'This charge was cancelled',
    message: 'Ask for a new code at the counter.',
  },
  charge_for_another_customer: {
    icon: 'account-alert-outline',
    title: 'This code is for someone else',
    message: "It belongs to another customer's booking or Treat.",
  },
  reward_unavailable: {
    icon: 'gift-off-outline',
    title: 'This Treat is no longer available',
    message: 'It was used or has expired. Ask for a new code at the counter.',
  },
  own_business: {
    icon: 'storefront-outline',
    title: 'You work here',
    message: "Team members don't collect visits at their own business.",
  },
  not_found: {
    icon: 'qrcode-remove',
    title: "We can't find this charge",
    message: 'Ask for a new code at the counter.',
  },
} satisfies Partial<Record<ErrorCode, { icon: IconName; title: string; message: string }>>;

type Refusal = keyof typeof REFUSALS;

export const REFUSALS_BY_STATUS: Record<ChargeStatus, Refusal | undefined> = {
  pending: undefined,
  paid: 'charge_already_paid',
  expired: 'charge_expired',
  cancelled: 'charge_cancelled',
  voided: 'charge_cancelled',
};

/** Returns undefined for an error that trying again can resolve. */
export function findRefusal(error: unknown): Refusal | undefined {
  return (Object.keys(REFUSALS) as Refusal[]).find((code) => hasErrorCode(error, code));
}

export function RefusedChargeView({ refusal }: { refusal: Refusal }): ReactElement {
  useAnnouncement(REFUSALS[refusal].title);
  return (
    <Screen
      leadingButton="close"
      footer={
        <Button
          label="Scan another code"
          icon="qrcode-scan"
          onPress={() => router.dismissTo('/scan')}
        />
      }
    >
      {refusal === 'charge_already_paid' ? (
        <MessageView
          {...REFUSALS[refusal]}
          action={{
            label: 'See my cards',
            variant: 'tinted',
            onPress: () => router.dismissTo('/cards'),
          }}
        />
      ) : (
        <MessageView tone="danger" {...REFUSALS[refusal]} />
      )}
    </Screen>
  );
}
