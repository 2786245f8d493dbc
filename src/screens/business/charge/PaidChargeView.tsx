import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import type { PayOutcome } from '@/api/generated';
import { formatCardCount, STAMP_COUNT } from '@/components/loyalty/cardText';
import { goBack } from '@/components/navigation/goBack';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { ListItem } from '@/components/shared/ListItem';
import { Notice } from '@/components/shared/Notice';
import { Panel } from '@/components/shared/Panel';
import { Pill } from '@/components/shared/Pill';
import { SegmentedBar } from '@/components/shared/SegmentedBar';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { Column, spacing } from '@/design-system';
import { playHaptic } from '@/utils/haptics';
import { formatCents } from '@/utils/money';
import { ChargeResultLayout, type ChargeViewProps } from './ChargeResultLayout';

const AVATAR_SIZE = 56;
const COUNTED_TITLE = 'Paid – visit counted';
const OUTCOME_TEXTS: Record<PayOutcome, { title: string; message: string }> = {
  visit_added: { title: COUNTED_TITLE, message: 'Their card has a new stamp.' },
  reward_earned: { title: COUNTED_TITLE, message: 'That stamp completes their card.' },
  reward_redeemed: { title: 'Paid', message: 'The Treat covered it all, so no visit is added.' },
  already_counted_today: {
    title: 'Paid',
    message: 'Already counted today: one visit counts a day.',
  },
  below_minimum: { title: 'Paid', message: 'Below minimum: visits count from $3.' },
};
const WITHOUT_CARD_TEXT = { title: 'Paid', message: 'Recorded in your sales.' };

function PayerPanel({ charge, details }: ChargeViewProps): ReactElement {
  const { customer, contact, outcome, cardCount } = details;
  const name = customer?.name ?? contact?.name;
  const hasEarnedReward = outcome === 'reward_earned';
  // The server has already reset a completed card, but this screen shows it full.
  const count = hasEarnedReward ? STAMP_COUNT : cardCount;
  return (
    <Panel paddingY="xs">
      <ListItem
        title={name ?? (outcome ? 'Deleted customer' : 'Walk-in')}
        subtitle={`Paid ${formatCents(charge.amountCents)}`}
        leading={
          name ? (
            <Avatar name={name} photoUrl={customer?.photoUrl} size={AVATAR_SIZE} />
          ) : (
            <TintedIcon name="walk" />
          )
        }
        detail={
          count !== null && (
            <Pill label={formatCardCount(count)} tone={hasEarnedReward ? 'reward' : 'accent'} />
          )
        }
      />
      {count !== null && (
        <Column paddingX="lg" style={{ paddingBottom: spacing.md }}>
          <SegmentedBar filledCount={count} segmentCount={STAMP_COUNT} />
        </Column>
      )}
    </Panel>
  );
}

export function PaidChargeView({ charge, details }: ChargeViewProps): ReactElement {
  const { outcome, rewardId, bookingId } = details;
  useEffect(() => playHaptic('success'), []);

  return (
    <ChargeResultLayout
      {...(outcome ? OUTCOME_TEXTS[outcome] : WITHOUT_CARD_TEXT)}
      icon="check-bold"
      tone="success"
      charge={charge}
      footer={
        <Button
          label="Done"
          onPress={bookingId ? () => router.dismissTo('/business/agenda') : goBack}
        />
      }
    >
      <PayerPanel charge={charge} details={details} />
      {rewardId && (
        <Notice
          tone="reward"
          icon="gift-open"
          message={`Treat used: ${formatCents(charge.discountCents)} off.`}
        />
      )}
      {outcome === 'reward_earned' && (
        <Notice tone="reward" icon="gift" message="Treat earned: they can use it next time." />
      )}
    </ChargeResultLayout>
  );
}
