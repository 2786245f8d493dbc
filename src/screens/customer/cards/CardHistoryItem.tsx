import type { ReactElement } from 'react';
import type { CardHistoryEntry, PayOutcome } from '@/api/generated';
import { OUTCOME_LABELS } from '@/components/loyalty/cardText';
import { ListItem } from '@/components/shared/ListItem';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { type IconName, Text, type Tone } from '@/design-system';
import { formatDate } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import { joinDetails, joinNames } from '@/utils/text';

const OUTCOME_ICONS: Record<PayOutcome, { name: IconName; tone: Tone }> = {
  visit_added: { name: 'check-bold', tone: 'success' },
  reward_earned: { name: 'gift', tone: 'rewardSolid' },
  reward_redeemed: { name: 'gift-open', tone: 'reward' },
  already_counted_today: { name: 'repeat', tone: 'neutral' },
  below_minimum: { name: 'minus', tone: 'neutral' },
};

export function CardHistoryItem({ entry }: { entry: CardHistoryEntry }): ReactElement {
  const { outcome, services, paidAt, amountCents, discountCents } = entry;
  const hasPaidRemainder = discountCents > 0 && outcome !== 'reward_redeemed';
  return (
    <ListItem
      leading={<TintedIcon {...OUTCOME_ICONS[outcome]} />}
      title={joinNames(services) || `With ${entry.staffName}`}
      subtitle={joinDetails(
        formatDate(paidAt),
        hasPaidRemainder && OUTCOME_LABELS.reward_redeemed,
        OUTCOME_LABELS[outcome],
      )}
      trailing={
        <Text variant="bodyStrong" isTabular>
          {formatCents(amountCents)}
        </Text>
      }
    />
  );
}
