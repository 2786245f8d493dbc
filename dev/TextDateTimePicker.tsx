import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import type { DateTimePickerProps } from '@/device/device';
import { type ReactElement, useState } from 'react';

const INPUTS = {
  date: { label: 'Date', hint: 'YYYY-MM-DD', pattern: /^\d{4}-\d\d-\d\d$/ },
  time: {
    label: 'Time',
    hint: 'HH:MM, on a quarter hour',
    pattern: /^([01]\d|2[0-3]):(00|15|30|45)$/,
  },
};

/** Stands in for the system's date and time pickers, in the browser and in screen tests. */
export function TextDateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onClose,
}: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(value);
  const { label, hint, pattern } = INPUTS[mode];

  function confirmValue(): void {
    onConfirm(text);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Set" isDisabled={!pattern.test(text)} onPress={confirmValue} />}
    >
      <TextField label={label} hint={hint} value={text} onChangeText={setText} />
    </Sheet>
  );
}
