import { memo, type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useGetBusinessProfileQuery, useListClosuresPagesInfiniteQuery } from '@/api/generated';
import { DayStrip } from '@/components/calendar/DayStrip';
import { IconButton } from '@/components/shared/IconButton';
import { getListItems } from '@/components/shared/QueryList';
import { MemberField } from '@/components/team/MemberField';
import { useDevice } from '@/config/dependencies';
import { Column, Icon, Row, spacing, Text, Touchable, useHasLargeText } from '@/design-system';
import { useMembership } from '@/hooks/useAccount';
import { useQueryContent } from '@/hooks/useQueryContent';
import { addDays } from '@/utils/dates';
import { formatCount, joinDetails } from '@/utils/text';
import { DAYS_PER_WEEK, listStripDays } from './agendaPeriod';

const MIN_WIDTH_WITH_COUNT = 360;

interface DateProps {
  date: string;
  onChangeDate: (date: string) => void;
}

/** The agenda's subtitle, which opens the date picker. */
export function DateButton({
  dateText,
  bookingCount,
  date,
  onChangeDate,
}: DateProps & { dateText: string; bookingCount: number }): ReactElement {
  const { DateTimePicker } = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasLargeText = useHasLargeText();
  const isCountShown = useWindowDimensions().width >= MIN_WIDTH_WITH_COUNT && !hasLargeText;
  const text = joinDetails(dateText, bookingCount > 0 && formatCount(bookingCount, 'booking'));
  return (
    <>
      <Touchable
        role="button"
        aria-label={`Choose a date: ${text}`}
        hitSlop={{ top: spacing.xxl, bottom: spacing.sm }}
        onPress={() => setIsPickerOpen(true)}
      >
        <Row gap="xxs">
          <Text variant="label" color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {isCountShown ? text : dateText}
          </Text>
          <Icon name="chevron-down" size={18} color="accent" />
        </Row>
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          title="Go to date"
          mode="date"
          value={date}
          onConfirm={onChangeDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export const DayToolbar = memo(function DayToolbar({
  date,
  today,
  onChangeDate,
}: DateProps & { today: string }): ReactElement {
  const { businessId } = useMembership();
  const hours = useQueryContent(useGetBusinessProfileQuery({ businessId })).data?.hours;
  const closurePages = useListClosuresPagesInfiniteQuery({ businessId }).currentData;
  const days = useMemo(
    () => listStripDays(date, today, hours, getListItems(closurePages)),
    [closurePages, date, hours, today],
  );
  return <DayStrip days={days} selectedDate={date} onSelect={onChangeDate} />;
});

interface WeekToolbarProps extends DateProps {
  staffId: string;
  onChangeMember: (staffId: string) => void;
}

export function WeekToolbar({
  date,
  staffId,
  onChangeDate,
  onChangeMember,
}: WeekToolbarProps): ReactElement {
  return (
    <Row gap="sm">
      <Column flex={1}>
        <MemberField staffId={staffId} onChange={onChangeMember} />
      </Column>
      <IconButton
        icon="chevron-left"
        label="Previous week"
        onPress={() => onChangeDate(addDays(date, -DAYS_PER_WEEK))}
      />
      <IconButton
        icon="chevron-right"
        label="Next week"
        onPress={() => onChangeDate(addDays(date, DAYS_PER_WEEK))}
      />
    </Row>
  );
}
