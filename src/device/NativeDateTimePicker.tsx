import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { Column, useTheme } from '@/design-system';
import { LOCAL_DATE_FORMAT } from '@/utils/dates';
import type { DateTimePickerProps } from './device';

const VALUE_FORMATS = { date: LOCAL_DATE_FORMAT, time: 'HH:mm' };
const MINUTE_INTERVAL = 15;

interface PickerOptions {
  mode: DateTimePickerProps['mode'];
  value: Date;
  minuteInterval: typeof MINUTE_INTERVAL;
  minimumDate?: Date;
  maximumDate?: Date;
}

interface PlatformPickerProps {
  title: string;
  options: PickerOptions;
  onConfirm: (date: Date) => void;
  onClose: () => void;
}

/** Opens once per mount. The library's component would reset the user's choice on every render. */
function AndroidPickerDialog({ options, onConfirm, onClose }: PlatformPickerProps): null {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleClose = useEffectEvent(onClose);
  const [initialOptions] = useState(options);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...initialOptions,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleClose(),
    });
    return () => void DateTimePickerAndroid.dismiss(initialOptions.mode);
  }, [initialOptions]);
  return null;
}

function IosPickerSheet({ title, options, onConfirm, onClose }: PlatformPickerProps): ReactElement {
  const { colors } = useTheme();
  const [date, setDate] = useState(options.value);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => onConfirm(date)} />}
    >
      <Column align="center">
        <DateTimePicker
          {...options}
          value={date}
          display={options.mode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors.accent}
          onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        />
      </Column>
    </Sheet>
  );
}

const PlatformPicker = Platform.OS === 'android' ? AndroidPickerDialog : IosPickerSheet;

export function NativeDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onClose,
}: DateTimePickerProps): ReactElement {
  const options: PickerOptions = {
    mode,
    // The picker works in the phone's zone. Times use a date without a daylight saving change.
    value: dayjs(mode === 'date' ? value : `2001-01-15T${value}`).toDate(),
    minuteInterval: MINUTE_INTERVAL,
    minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined,
  };

  function confirmDate(date: Date): void {
    onConfirm(dayjs(date).format(VALUE_FORMATS[mode]));
    onClose();
  }

  return (
    <PlatformPicker title={title} options={options} onConfirm={confirmDate} onClose={onClose} />
  );
}
