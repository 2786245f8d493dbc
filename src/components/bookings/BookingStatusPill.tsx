import type { ReactElement } from 'react';
import type { BookingStatus } from '@/api/generated';
import { Pill } from '@/components/shared/Pill';
import type { IconName, Tone } from '@/design-system';

interface StatusStyle {
  label: string;
  tone: Tone;
  icon: IconName;
}

const STATUS_STYLES: Record<BookingStatus | 'paid', StatusStyle> = {
  booked: { label: 'Booked', tone: 'accent', icon: 'calendar-check' },
  rescheduled: { label: 'Rescheduled', tone: 'accent', icon: 'calendar-sync' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'close-circle' },
  done: { label: 'Done', tone: 'success', icon: 'check' },
  no_show: { label: 'No-show', tone: 'danger', icon: 'account-off' },
  paid: { label: 'Paid', tone: 'success', icon: 'check-decagram' },
};

interface BookingState {
  status: BookingStatus;
  isPaid?: boolean;
}

export function getBookingStatusStyle({ status, isPaid }: BookingState): StatusStyle {
  return STATUS_STYLES[isPaid ? 'paid' : status];
}

export function BookingStatusPill(state: BookingState): ReactElement {
  return <Pill {...getBookingStatusStyle(state)} />;
}
