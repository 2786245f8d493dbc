import type { ReactElement } from 'react';
import { hasErrorCode } from '@/api/apiError';
import type { ListSlotsApiResponse } from '@/api/generated';
import { SlotGrid, SlotGridSkeleton } from '@/components/calendar/SlotGrid';
import { ErrorNotice, Notice } from '@/components/shared/Notice';
import { QueryView } from '@/components/shared/QueryView';
import type { QueryResult } from '@/hooks/useQueryContent';
import { formatWeekdayDate } from '@/utils/dates';
import { type BookingTime, findSlot } from './bookingTime';

interface FreeSlotsProps {
  query: QueryResult<ListSlotsApiResponse>;
  value: BookingTime;
  onChange: (value: BookingTime) => void;
}

export function FreeSlots({ query, value, onChange }: FreeSlotsProps): ReactElement {
  const { staffId, date, start } = value;
  if (hasErrorCode(query.error, 'staff_not_bookable', 'staff_inactive', 'service_inactive'))
    return <ErrorNotice error={query.error} />;
  return (
    <QueryView query={query} skeleton={<SlotGridSkeleton />}>
      {({ items, nextAvailableDate }) =>
        items.length > 0 ? (
          <SlotGrid
            slots={items}
            selectedStart={findSlot(items, start)?.start}
            onSelect={(slotStart) => onChange({ ...value, start: slotStart })}
          />
        ) : (
          <Notice
            tone="neutral"
            icon="calendar-remove-outline"
            message={`No free times on ${formatWeekdayDate(date)}.`}
            action={
              nextAvailableDate
                ? {
                    label: 'Next free day',
                    onPress: () => onChange({ staffId, date: nextAvailableDate }),
                  }
                : undefined
            }
          />
        )
      }
    </QueryView>
  );
}
