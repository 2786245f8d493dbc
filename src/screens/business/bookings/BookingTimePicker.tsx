import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import {
  type Booking,
  useGetAvailabilityQuery,
  useGetBusinessProfileQuery,
  useListSlotsQuery,
} from '@/api/generated';
import { MemberRow } from '@/components/bookings/MemberRow';
import { DayPicker } from '@/components/calendar/DayPicker';
import { PickerField } from '@/components/form/PickerField';
import { ListItem } from '@/components/shared/ListItem';
import { Panel } from '@/components/shared/Panel';
import { Section } from '@/components/shared/Section';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { useDevice } from '@/config/dependencies';
import { useMembership } from '@/hooks/useAccount';
import { useQueryContent } from '@/hooks/useQueryContent';
import { formatTime } from '@/utils/dates';
import {
  type BookingTime,
  changeDate,
  describeBookingTime,
  getTimeOfDay,
  toWallClockStart,
} from './bookingTime';
import { FreeSlots } from './FreeSlots';

const DEFAULT_TIME = '12:00';

interface BookingTimePickerProps {
  /** The services of a new booking. Days and times appear once there is one. */
  serviceIds?: string[];
  movedBooking?: Booking;
  value: BookingTime;
  onChange: (value: BookingTime) => void;
}

/** Offers the free slots, and lets staff enter any other time. */
export function BookingTimePicker({
  serviceIds,
  movedBooking,
  value,
  onChange,
}: BookingTimePickerProps): ReactElement {
  const { businessId } = useMembership();
  const { DateTimePicker } = useDevice();
  const [isTimePickerOpen, setIsTimePickerOpen] = useState(false);
  const { staffId, date, start } = value;
  const hasServices = Boolean(movedBooking ?? serviceIds?.length);
  const criteria = { businessId, staffId, serviceIds, bookingId: movedBooking?.id };
  // Unlike `currentData`, `data` keeps the previous days visible while another member's load.
  const availability = useGetAvailabilityQuery(hasServices ? criteria : skipToken).data;
  const slotsQuery = useListSlotsQuery(hasServices ? { ...criteria, date } : skipToken);
  const profile = useQueryContent(useGetBusinessProfileQuery({ businessId })).data;
  const members = (profile?.staff ?? [])
    .filter(({ id, acceptsBookings }) => acceptsBookings || id === movedBooking?.staffId)
    .map(({ id, displayName, photoUrl }) => ({ id, name: displayName, photoUrl }));

  return (
    <>
      <Section title="With">
        <MemberRow
          members={members}
          selectedId={staffId}
          onSelect={(id) => onChange({ ...value, staffId: id })}
        />
      </Section>
      {hasServices ? (
        <>
          {availability && (
            <DayPicker
              availability={availability}
              date={date}
              onSelect={(nextDate) => onChange(changeDate(value, nextDate))}
            />
          )}
          <PickerField
            label="Time"
            value={start && formatTime(start)}
            placeholder="Pick one below, or set any other"
            icon="clock-edit-outline"
            onPress={() => setIsTimePickerOpen(true)}
          />
          <FreeSlots query={slotsQuery} value={value} onChange={onChange} />
        </>
      ) : (
        <Section title="When">
          <Panel>
            <ListItem
              title={describeBookingTime(value)}
              subtitle="Pick services to see times"
              leading={<TintedIcon name="calendar-clock" tone="neutral" />}
            />
          </Panel>
        </Section>
      )}
      {isTimePickerOpen && (
        <DateTimePicker
          title="Start time"
          mode="time"
          value={start ? getTimeOfDay(start) : DEFAULT_TIME}
          onConfirm={(time) => onChange({ ...value, start: toWallClockStart(date, time) })}
          onClose={() => setIsTimePickerOpen(false)}
        />
      )}
    </>
  );
}
