import type { ReactElement } from 'react';
import type { BusinessDetail } from '@/api/generated';
import { Panel } from '@/components/shared/Panel';
import { Column, createStyles, radius, Row, Text } from '@/design-system';
import { formatCount } from '@/utils/text';
import { StarRow } from './Stars';

export function RatingSummary({
  business: { ratingAvg, ratingCount, starCounts },
}: {
  business: BusinessDetail;
}): ReactElement {
  const styles = useStyles();
  const distribution = starCounts
    .map((reviewCount, index) => ({ stars: index + 1, reviewCount }))
    .reverse();

  return (
    <Panel padding="lg">
      <Row gap="xl">
        <Column align="center" gap="xxs">
          <Text variant="amount">{ratingAvg.toFixed(1)}</Text>
          <StarRow rating={ratingAvg} />
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {formatCount(ratingCount, 'review')}
          </Text>
        </Column>
        <Column flex={1} gap="xs">
          {distribution.map(({ stars, reviewCount }) => (
            <Row
              key={stars}
              accessible
              role="img"
              aria-label={`${formatCount(stars, 'star')}: ${formatCount(reviewCount, 'review')}`}
              gap="sm"
            >
              <Text variant="captionStrong" color="textSecondary" isTabular>
                {stars}
              </Text>
              <Column flex={1} style={styles.track}>
                <Column style={[styles.bar, { width: `${(reviewCount / ratingCount) * 100}%` }]} />
              </Column>
            </Row>
          ))}
        </Column>
      </Row>
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { borderRadius: radius.full, backgroundColor: colors.surfaceMuted },
  bar: { height: 8, borderRadius: radius.full, backgroundColor: colors.accent },
}));
