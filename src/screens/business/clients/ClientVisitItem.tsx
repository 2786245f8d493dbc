import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { ClientVisit } from '@/api/generated';
import { OUTCOME_LABELS } from '@/components/loyalty/cardText';
import { OUTCOME_ICONS } from '@/components/loyalty/outcomeIcons';
import { ListItem } from '@/components/shared/ListItem';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { Text } from '@/design-system';
import { useHasPermission } from '@/hooks/useAccount';
import { formatDate } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';

export function ClientVisitItem({ visit }: { visit: ClientVisit }): ReactElement {
  const canReadSales = useHasPermission('sales');
  const { chargeId, paidAt, serviceNames, staffName, outcome, usedReward, amountCents } = visit;
  const isOutcomeNotable = outcome && outcome !== 'visit_added' && outcome !== 'reward_redeemed';
  return (
    <ListItem
      leading={<TintedIcon {...OUTCOME_ICONS[outcome ?? 'visit_added']} />}
      title={serviceNames.join(', ') || 'Visit'}
      subtitle={joinDetails(
        formatDate(paidAt),
        staffName,
        usedReward && OUTCOME_LABELS.reward_redeemed,
        isOutcomeNotable && OUTCOME_LABELS[outcome],
      )}
      detail={
        amountCents !== null && (
          <Text variant="bodyStrong" isTabular>
            {formatCents(amountCents)}
          </Text>
        )
      }
      onPress={canReadSales ? () => router.push(`/business/sales/${chargeId}`) : undefined}
    />
  );
}
