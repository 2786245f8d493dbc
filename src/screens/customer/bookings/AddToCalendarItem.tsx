import { type ReactElement, useState } from 'react';
import type { Booking } from '@/api/generated';
import { ListItem } from '@/components/shared/ListItem';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { useDevice } from '@/config/dependencies';
import type { CalendarEditorResult } from '@/device/device';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { joinNames } from '@/utils/text';

const FAILURE_MESSAGES: Partial<Record<CalendarEditorResult, string>> = {
  permission_denied: 'Calendar access is off. Tap to allow it in Settings.',
  unavailable: "We couldn't open a calendar app on this phone.",
};

export function AddToCalendarItem({ booking }: { booking: Booking }): ReactElement {
  const { openCalendarEditor, openSettings } = useDevice();
  const [result, setResult] = useState<CalendarEditorResult>();
  const failureMessage = result && FAILURE_MESSAGES[result];
  useAnnouncement(failureMessage);

  async function addToCalendar(): Promise<void> {
    const { business, services, staff, start, end } = booking;
    setResult(
      await openCalendarEditor({
        title: `${joinNames(services)} at ${business.name}`,
        start,
        end,
        timeZone: business.timeZone,
        location: business.address,
        notes: `With ${staff.name}. Reschedule or cancel in Tenora.`,
      }),
    );
  }

  function allowAccess(): void {
    setResult(undefined);
    void openSettings();
  }

  return (
    <ListItem
      title="Add to calendar"
      subtitle={failureMessage}
      subtitleColor="danger"
      leading={<TintedIcon name="calendar-plus" />}
      onPress={result === 'permission_denied' ? allowAccess : addToCalendar}
    />
  );
}
