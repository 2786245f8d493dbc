import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { Column, useTheme } from '@/design-system';
import { LOCAL_DATE_FORMAT } from '@/utils/dates';
import type { DateTimePickerProps } from './device';

const VALUE_FORMATS = { date: LOCAL_DATE_FORMAT, time: 'HH:mm' };
const MINUTE_INTERVAL = 15;

/** The picker works in the phone's zone. Times sit on a date without a daylight saving change. */
function toPickerDate(mode: DateTimePickerProps['mode'], value: string): Date {
  return dayjs(mode === 'date' ? value : `2001-01-15T${value}`).toDate();
}

export function NativeDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onClose,
}: DateTimePickerProps): ReactElement {
  const { colors } = useTheme();
  const [date, setDate] = useState(() => toPickerDate(mode, value));
  const pickerProps = {
    mode,
    value: date,
    minuteInterval: MINUTE_INTERVAL,
    minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined,
  } as const;

  function confirmDate(pickedDate: Date): void {
    onConfirm(dayjs(pickedDate).format(VALUE_FORMATS[mode]));
    onClose();
  }

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        onValueChange={(_event, pickedDate) => confirmDate(pickedDate)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => confirmDate(date)} />}
    >
      <Column align="center">
        <DateTimePicker
          {...pickerProps}
          display={mode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors.accent}
          onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        />
      </Column>
    </Sheet>
  );
}
