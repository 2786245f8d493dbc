import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BusinessLabel, Card } from '@/api/generated';
import { GradientFill } from '@/components/shared/GradientFill';
import { Panel } from '@/components/shared/Panel';
import { Pill } from '@/components/shared/Pill';
import { Skeleton } from '@/components/shared/Skeleton';
import { CATEGORY_STYLES, Column, type Gradient, radius, Row, Text } from '@/design-system';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { describeCardProgress, STAMP_COUNT } from './cardText';
import { Stamp } from './Stamp';

const STAMP_ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];
const EXPIRED_GRADIENT: Gradient = ['#63667E', '#3E4055'];

type DisplayedCard = Pick<Card, 'count' | 'status' | 'rewards'> & {
  business: Pick<BusinessLabel, 'name' | 'category'>;
  expiresAt?: string;
};

function describeExpiry({ status, expiresAt }: DisplayedCard): string | undefined {
  return expiresAt && `${status === 'expired' ? 'Expired' : 'Expires'} ${formatDate(expiresAt)}`;
}

export function describeCard(card: DisplayedCard): string {
  return joinDetails(
    card.business.name,
    `${card.count} of ${STAMP_COUNT} visits`,
    describeCardProgress(card),
    describeExpiry(card),
  );
}

interface LoyaltyCardProps {
  card: DisplayedCard;
  /** Animates the last stamp onto the card. */
  hasNewStamp?: boolean;
}

export function LoyaltyCard({ card, hasNewStamp }: LoyaltyCardProps): ReactElement {
  const { business, count, status } = card;
  const isExpired = status === 'expired';

  function getStampState(stampNumber: number): 'empty' | 'filled' | 'landing' {
    if (stampNumber > count) return 'empty';
    return hasNewStamp && stampNumber === count ? 'landing' : 'filled';
  }

  return (
    <Column
      accessible
      role="img"
      aria-label={describeCard(card)}
      gap="lg"
      padding="xl"
      style={styles.card}
    >
      <GradientFill
        gradient={isExpired ? EXPIRED_GRADIENT : CATEGORY_STYLES[business.category].gradient}
      />
      <Row gap="md" justify="space-between">
        <Text variant="heading" color="onGradient" numberOfLines={2}>
          {business.name}
        </Text>
        <Text variant="title" color="onGradient" style={styles.count}>
          {count}
          <Text variant="bodyStrong" color="onGradientSecondary">
            /{STAMP_COUNT}
          </Text>
        </Text>
      </Row>
      <Column gap="md">
        {STAMP_ROWS.map((stampNumbers) => (
          <Row key={stampNumbers[0]} justify="space-between">
            {stampNumbers.map((stampNumber) => (
              <Stamp
                key={stampNumber}
                category={business.category}
                state={getStampState(stampNumber)}
              />
            ))}
          </Row>
        ))}
      </Column>
      <Row gap="sm" justify="space-between" wrap>
        <Pill
          tone={isExpired ? 'neutral' : 'rewardSolid'}
          icon={isExpired ? 'restart' : 'gift'}
          label={describeCardProgress(card)}
        />
        <Text variant="caption" color="onGradient">
          {describeExpiry(card)}
        </Text>
      </Row>
    </Column>
  );
}

export function LoyaltyCardSkeleton(): ReactElement {
  return (
    <Panel gap="lg" padding="xl" style={styles.card}>
      <Skeleton height={20} width="55%" />
      {STAMP_ROWS.map((stampNumbers) => (
        <Row key={stampNumbers[0]} justify="space-between">
          {stampNumbers.map((stampNumber) => (
            <Skeleton key={stampNumber} height={42} width={42} rounding="full" />
          ))}
        </Row>
      ))}
      <Skeleton height={24} width="45%" />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.xl, overflow: 'hidden' },
  count: { flexShrink: 0 },
});
