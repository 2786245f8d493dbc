import type { ReactElement } from 'react';
import type { Card } from '@/api/generated';
import { Panel } from '@/components/shared/Panel';
import { Pill } from '@/components/shared/Pill';
import { SegmentedBar } from '@/components/shared/SegmentedBar';
import { Column, Row, Text } from '@/design-system';
import { describeCardProgress, formatCardCount, STAMP_COUNT } from './cardText';

const NEW_CARD = { count: 0, status: 'active', rewards: [] } satisfies Partial<Card>;

export function CardCountPill({
  card: { count, rewards },
}: {
  card: Pick<Card, 'count' | 'rewards'>;
}): ReactElement {
  return (
    <Pill
      label={formatCardCount(count)}
      tone={rewards.length > 0 ? 'reward' : 'accent'}
      icon={rewards.length > 0 ? 'gift' : undefined}
    />
  );
}

/** A card as one line and a segmented bar. Null stands for a customer without a visit. */
export function CardProgress({
  card,
}: {
  card: Pick<Card, 'count' | 'status' | 'rewards'> | null;
}): ReactElement {
  const { count } = card ?? NEW_CARD;
  return (
    <Panel accessible gap="md" padding="lg">
      <Row gap="md" justify="space-between">
        <Column flex={1}>
          <Text variant="bodyStrong">
            {card ? describeCardProgress(card) : 'Ten visits earn a Treat'}
          </Text>
        </Column>
        <CardCountPill card={card ?? NEW_CARD} />
      </Row>
      <SegmentedBar filledCount={count} segmentCount={STAMP_COUNT} />
    </Panel>
  );
}
