import type { ReactElement } from 'react';
import type { HoursInterval } from '@/api/generated';
import { Panel } from '@/components/shared/Panel';
import { Column, createStyles, radius, Row, spacing, Text } from '@/design-system';
import { getWallClockNow } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { formatRange, getDayRanges, WEEKDAYS } from './weeklyHours';

interface HoursTableProps {
  hours: HoursInterval[];
  /** Decides which day is today. */
  timeZone: string;
}

/** A panel with the week's hours, and today highlighted. */
export function HoursTable({ hours, timeZone }: HoursTableProps): ReactElement {
  const styles = useStyles();
  const currentWeekday = getWallClockNow(timeZone).day();

  return (
    <Panel padding="xs">
      {WEEKDAYS.map(({ weekday, name }) => {
        const isToday = weekday === currentWeekday;
        const rangeTexts = getDayRanges(hours, weekday).map(formatRange);
        const lines = rangeTexts.length > 0 ? rangeTexts : ['Closed'];
        const variant = isToday ? 'bodyStrong' : 'body';
        const rangeColor = rangeTexts.length > 0 ? 'text' : 'textSecondary';
        return (
          <Row
            key={weekday}
            accessible
            role="group"
            aria-label={joinDetails(name, isToday && 'Today', ...lines)}
            align="flex-start"
            justify="space-between"
            wrap
            paddingX="md"
            paddingY="sm"
            style={[styles.day, isToday && styles.today]}
          >
            <Text variant={variant} color={isToday ? 'accent' : 'textSecondary'}>
              {name}
            </Text>
            <Column>
              {lines.map((line, index) => (
                <Text
                  key={index}
                  variant={variant}
                  color={isToday ? 'accent' : rangeColor}
                  align="right"
                  isTabular
                >
                  {line}
                </Text>
              ))}
            </Column>
          </Row>
        );
      })}
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: { columnGap: spacing.md },
  today: { borderRadius: radius.md, backgroundColor: colors.accentTint },
}));
