import { type ReactElement, useState } from 'react';
import type { HoursInterval } from '@/api/generated';
import { Button } from '@/components/shared/Button';
import { ListItem } from '@/components/shared/ListItem';
import { PanelList } from '@/components/shared/Panel';
import { Sheet } from '@/components/shared/Sheet';
import { Text } from '@/design-system';
import { formatCount } from '@/utils/text';
import { formatRange, getDayRanges, setDayRanges, WEEKDAYS } from './weeklyHours';

interface CopyHoursSheetProps {
  hours: HoursInterval[];
  sourceDay: (typeof WEEKDAYS)[number];
  closedLabel: string;
  onChange: (hours: HoursInterval[]) => void;
  onClose: () => void;
}

/** Copies one day's hours to other days. The days that are open start out selected. */
export function CopyHoursSheet({
  hours,
  sourceDay,
  closedLabel,
  onChange,
  onClose,
}: CopyHoursSheetProps): ReactElement {
  const otherDays = WEEKDAYS.filter(({ weekday }) => weekday !== sourceDay.weekday);
  const [selectedWeekdays, setSelectedWeekdays] = useState(() =>
    otherDays
      .map(({ weekday }) => weekday)
      .filter((weekday) => getDayRanges(hours, weekday).length > 0),
  );

  function describeDay(weekday: number): string {
    return getDayRanges(hours, weekday).map(formatRange).join(', ') || closedLabel;
  }

  function toggleWeekday(weekday: number): void {
    setSelectedWeekdays((weekdays) =>
      weekdays.includes(weekday)
        ? weekdays.filter((candidate) => candidate !== weekday)
        : [...weekdays, weekday],
    );
  }

  function copyHours(): void {
    onChange(setDayRanges(hours, selectedWeekdays, getDayRanges(hours, sourceDay.weekday)));
    onClose();
  }

  const isEmpty = selectedWeekdays.length === 0;
  return (
    <Sheet
      title={`Copy ${sourceDay.name}'s hours`}
      onClose={onClose}
      footer={
        <Button
          label={isEmpty ? 'Choose days' : `Copy to ${formatCount(selectedWeekdays.length, 'day')}`}
          isDisabled={isEmpty}
          onPress={copyHours}
        />
      }
    >
      <Text color="textSecondary">{describeDay(sourceDay.weekday)}</Text>
      <PanelList>
        {otherDays.map(({ weekday, name }) => (
          <ListItem
            key={weekday}
            role="checkbox"
            title={name}
            subtitle={describeDay(weekday)}
            isChecked={selectedWeekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </PanelList>
    </Sheet>
  );
}
