import type { ReactElement } from 'react';
import type { CardHistoryEntry } from '@/api/generated';
import { OUTCOME_LABELS } from '@/components/loyalty/cardText';
import { OUTCOME_ICONS } from '@/components/loyalty/outcomeIcons';
import { ListItem } from '@/components/shared/ListItem';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { Text } from '@/design-system';
import { formatDate } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import { joinDetails, joinNames } from '@/utils/text';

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
      detail={
        <Text variant="bodyStrong" isTabular>
          {formatCents(amountCents)}
        </Text>
      }
    />
  );
}
