import { useState } from 'react';
import {
  type Availability,
  type GetAvailabilityApiArg,
  type Person,
  type SlotList,
  useGetAvailabilityQuery,
  useListSlotsQuery,
} from '@/api/generated';
import type { QueryResult } from '@/hooks/useQueryContent';
import { getToday, LOCAL_DATE_FORMAT, toWallClock } from '@/utils/dates';

export interface SlotSelectionOptions {
  criteria: Pick<GetAvailabilityApiArg, 'businessId' | 'serviceIds' | 'bookingId'>;
  timeZone: string;
  initialStaffId?: string;
  /** Opens on this time's day instead of the next free one. */
  initialStart?: string;
}

export interface SlotSelection {
  /** The availability of anyone, whose `staff` are the members who can be chosen. */
  teamQuery: QueryResult<Availability>;
  /** The availability of the selected member. Undefined while it loads. */
  availability?: Availability;
  slotsQuery: QueryResult<SlotList>;
  /** Undefined means anyone. */
  member?: Person;
  /** The requested member cannot be booked for these services, so anyone is searched instead. */
  isMemberUnavailable: boolean;
  date: string;
  start?: string;
  refetch: () => Promise<unknown>;
  selectMember: (staffId?: string) => void;
  selectDate: (date: string) => void;
  selectStart: (start?: string) => void;
}

export function useSlotSelection({
  criteria,
  timeZone,
  initialStaffId,
  initialStart,
}: SlotSelectionOptions): SlotSelection {
  const [requestedStaffId, setRequestedStaffId] = useState(initialStaffId);
  const [selectedDate, setSelectedDate] = useState(
    initialStart && toWallClock(initialStart).format(LOCAL_DATE_FORMAT),
  );
  // A refetch never clears this. After a lost response the customer's own booking fills the slot,
  // and the retry must still send the same request.
  const [start, setStart] = useState<string>();
  const serviceKey = criteria.serviceIds?.join();
  const [previousServiceKey, setPreviousServiceKey] = useState(serviceKey);
  if (serviceKey !== previousServiceKey) {
    setPreviousServiceKey(serviceKey);
    setStart(undefined);
  }

  const teamQuery = useGetAvailabilityQuery(criteria);
  const team = teamQuery.currentData?.staff;
  const member = team?.find(({ id }) => id === requestedStaffId);
  // The three queries start together, on the assumption that the requested member is bookable.
  const staffId = team ? member?.id : requestedStaffId;
  const memberQuery = useGetAvailabilityQuery({ ...criteria, staffId });
  const availability = memberQuery.currentData;
  const date = selectedDate ?? availability?.nextAvailableDate ?? getToday(timeZone);
  const slotsQuery = useListSlotsQuery({ ...criteria, staffId, date });

  return {
    teamQuery,
    availability,
    slotsQuery,
    member,
    isMemberUnavailable: staffId !== requestedStaffId,
    date,
    start,
    refetch: () => Promise.all([teamQuery.refetch(), memberQuery.refetch(), slotsQuery.refetch()]),
    selectMember: (newStaffId) => {
      setRequestedStaffId(newStaffId);
      setStart(undefined);
    },
    selectDate: (newDate) => {
      setSelectedDate(newDate);
      setStart(undefined);
    },
    selectStart: (newStart) => {
      setSelectedDate(date);
      setStart(newStart);
    },
  };
}
