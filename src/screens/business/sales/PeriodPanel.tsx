import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SalesSummary } from '@/api/generated';
import { IconButton } from '@/components/shared/IconButton';
import { Panel } from '@/components/shared/Panel';
import { Pill } from '@/components/shared/Pill';
import { Column, Row, spacing, Text } from '@/design-system';
import { formatCents } from '@/utils/money';
import { formatNumber } from '@/utils/numbers';
import { trimNightHours } from './chartAxis';
import { SalesChart } from './SalesChart';
import { describeComparison, formatPeriod } from './salesText';

function ChangePill({ changePercent }: { changePercent: number }): ReactElement {
  if (changePercent === 0) return <Pill label="No change" tone="neutral" />;
  const isIncrease = changePercent > 0;
  const label = `${formatNumber(Math.abs(changePercent))}%`;
  return (
    <Row accessible role="img" aria-label={`${isIncrease ? 'Up' : 'Down'} ${label}`}>
      <Pill
        label={label}
        icon={isIncrease ? 'arrow-up' : 'arrow-down'}
        tone={isIncrease ? 'success' : 'danger'}
      />
    </Row>
  );
}

interface PeriodPanelProps {
  summary: SalesSummary;
  onDateChange: (date: string) => void;
}

export function PeriodPanel({ summary, onDateChange }: PeriodPanelProps): ReactElement {
  const { period, startDate, previousDate, nextDate, totalCents, changePercent, buckets } = summary;
  return (
    <Panel gap="sm" padding="lg">
      <Column gap="xxs">
        <Row style={styles.navigation}>
          <Column flex={1}>
            <Text role="heading" variant="labelStrong" color="textSecondary">
              {formatPeriod(summary)}
            </Text>
          </Column>
          <IconButton
            icon="chevron-left"
            label={`Previous ${period}`}
            variant="plain"
            onPress={() => onDateChange(previousDate)}
          />
          <IconButton
            icon="chevron-right"
            label={`Next ${period}`}
            variant="plain"
            isDisabled={nextDate === null}
            onPress={() => nextDate && onDateChange(nextDate)}
          />
        </Row>
        <Row gap="sm" wrap>
          <Text variant="display" isTabular>
            {formatCents(totalCents)}
          </Text>
          {changePercent !== null && <ChangePill changePercent={changePercent} />}
        </Row>
        {changePercent !== null && (
          <Text variant="caption" color="textSecondary">
            {describeComparison(summary)}
          </Text>
        )}
      </Column>
      {summary.saleCount > 0 && (
        <SalesChart
          key={period + startDate}
          period={period}
          buckets={period === 'day' ? trimNightHours(buckets) : buckets}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  navigation: { marginTop: -spacing.md, marginRight: -spacing.md, marginBottom: -spacing.sm },
});
