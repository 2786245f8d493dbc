import { type ReactElement, useState } from 'react';
import type { HoursInterval } from '@/api/generated';
import { PanelList } from '@/components/shared/Panel';
import { CopyHoursSheet } from './CopyHoursSheet';
import { DayHoursEditor } from './DayHoursEditor';
import { getDayRanges, setDayRanges, WEEKDAYS } from './weeklyHours';

interface HoursEditorProps {
  value: HoursInterval[];
  onChange: (hours: HoursInterval[]) => void;
  /** Describes a day without hours. */
  closedLabel?: string;
}

/** A panel that edits weekly hours. Every value is valid, because the server merges overlaps. */
export function HoursEditor({
  value,
  onChange,
  closedLabel = 'Closed',
}: HoursEditorProps): ReactElement {
  const [sourceDay, setSourceDay] = useState<(typeof WEEKDAYS)[number]>();

  return (
    <>
      <PanelList>
        {WEEKDAYS.map((day) => (
          <DayHoursEditor
            key={day.weekday}
            dayName={day.name}
            closedLabel={closedLabel}
            ranges={getDayRanges(value, day.weekday)}
            onChange={(ranges) => onChange(setDayRanges(value, [day.weekday], ranges))}
            onCopy={() => setSourceDay(day)}
          />
        ))}
      </PanelList>
      {sourceDay && (
        <CopyHoursSheet
          hours={value}
          sourceDay={sourceDay}
          closedLabel={closedLabel}
          onChange={onChange}
          onClose={() => setSourceDay(undefined)}
        />
      )}
    </>
  );
}
