import { type ReactElement, useState } from 'react';
import { Field } from '@/components/form/Field';
import { PickerField } from '@/components/form/PickerField';
import { SwitchItem } from '@/components/form/SwitchItem';
import { Panel } from '@/components/shared/Panel';
import { SplitRow } from '@/components/shared/SplitRow';
import { useDevice } from '@/config/dependencies';
import { formatTimeOfDay, formatWeekdayDate } from '@/utils/dates';
import { movePeriodStart, type PeriodValues, setAllDay } from './timeOffForm';

const FIELDS = {
  startDate: { label: 'First day', mode: 'date' },
  startTime: { label: 'From', mode: 'time' },
  endDate: { label: 'Last day', mode: 'date' },
  endTime: { label: 'Until', mode: 'time' },
} as const;
type FieldName = keyof typeof FIELDS;

interface PeriodFieldsProps {
  period: PeriodValues;
  errorMessage?: string;
  onChange: (period: PeriodValues) => void;
}

export function PeriodFields({ period, errorMessage, onChange }: PeriodFieldsProps): ReactElement {
  const { DateTimePicker } = useDevice();
  const [openFieldName, setOpenFieldName] = useState<FieldName>();

  function setFieldValue(name: FieldName, value: string): void {
    const isStart = name === 'startDate' || name === 'startTime';
    onChange(isStart ? movePeriodStart(period, { [name]: value }) : { ...period, [name]: value });
  }

  function renderField(name: FieldName): ReactElement {
    const { label, mode } = FIELDS[name];
    const isDate = mode === 'date';
    return (
      <PickerField
        label={label}
        value={isDate ? formatWeekdayDate(period[name]) : formatTimeOfDay(period[name])}
        icon={isDate ? 'calendar-blank-outline' : 'clock-outline'}
        onPress={() => setOpenFieldName(name)}
      />
    );
  }

  function renderDateAndTime(dateName: FieldName, timeName: FieldName): ReactElement {
    return (
      <SplitRow
        gap="sm"
        align="flex-start"
        widthRatio={1.2}
        leading={renderField(dateName)}
        trailing={!period.isAllDay && renderField(timeName)}
      />
    );
  }

  return (
    <>
      <Panel>
        <SwitchItem
          title="All day"
          value={period.isAllDay}
          onChange={(isAllDay) => onChange(setAllDay(period, isAllDay))}
        />
      </Panel>
      {renderDateAndTime('startDate', 'startTime')}
      <Field errorMessage={errorMessage}>{renderDateAndTime('endDate', 'endTime')}</Field>
      {openFieldName && (
        <DateTimePicker
          title={FIELDS[openFieldName].label}
          mode={FIELDS[openFieldName].mode}
          value={period[openFieldName]}
          minimumDate={openFieldName === 'endDate' ? period.startDate : undefined}
          onConfirm={(value) => setFieldValue(openFieldName, value)}
          onClose={() => setOpenFieldName(undefined)}
        />
      )}
    </>
  );
}
