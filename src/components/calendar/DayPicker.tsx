import { type ReactElement, useState } from 'react';
import type { Availability, DayAvailability } from '@/api/generated';
import { IconButton } from '@/components/shared/IconButton';
import { useDevice } from '@/config/dependencies';
import { Column, Row, Text } from '@/design-system';
import { toWallClock } from '@/utils/dates';
import { DayStrip } from './DayStrip';

const UNAVAILABLE_LABELS: Partial<Record<DayAvailability['status'], string>> = {
  full: 'Full',
  closed: 'Closed',
};

interface DayPickerProps {
  availability: Availability;
  date: string;
  onSelect: (date: string) => void;
}

export function DayPicker({ availability, date, onSelect }: DayPickerProps): ReactElement {
  const { DateTimePicker } = useDevice();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const days = availability.items.map((day) => ({
    date: day.date,
    unavailableLabel: UNAVAILABLE_LABELS[day.status],
  }));

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text role="heading" variant="heading">
          {toWallClock(date).format('MMMM')}
        </Text>
        <IconButton
          icon="calendar-month-outline"
          label="Choose a date"
          onPress={() => setIsCalendarOpen(true)}
        />
      </Row>
      <DayStrip days={days} selectedDate={date} onSelect={onSelect} />
      {isCalendarOpen && (
        <DateTimePicker
          title="Choose a date"
          mode="date"
          value={date}
          minimumDate={availability.today}
          maximumDate={availability.lastBookableDate}
          onConfirm={onSelect}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Column>
  );
}
