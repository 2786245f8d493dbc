import type { ReactElement } from 'react';
import { hasErrorCode } from '@/api/apiError';
import { type Booking, type BookingDetails, useSetBookingStatusMutation } from '@/api/generated';
import { Button } from '@/components/shared/Button';
import { ErrorNotice, Notice } from '@/components/shared/Notice';
import { Column, Row } from '@/design-system';
import { useCacheBooking } from '@/hooks/useCacheBooking';
import { useToast } from '@/hooks/useToast';

type SettableStatus = BookingDetails['settableStatuses'][number];

const STATUS_ACTIONS = {
  done: { label: 'Done', icon: 'check', successMessage: 'Marked as done' },
  no_show: { label: 'No-show', icon: 'account-off-outline', successMessage: 'Marked as a no-show' },
  booked: { label: 'Undo', icon: 'undo-variant', successMessage: 'Back to booked' },
} as const;

/** Marks a booking done or a no-show, or undoes that, as far as the server allows. */
export function StatusButtons({ booking }: { booking: Booking }): ReactElement | null {
  const { showSuccess } = useToast();
  const cacheBooking = useCacheBooking();
  const [setBookingStatus, { error, isLoading, originalArgs }] = useSetBookingStatusMutation();
  const statuses = booking.details?.settableStatuses ?? [];
  if (statuses.length === 0) return null;

  async function setStatus(status: SettableStatus): Promise<void> {
    const { data } = await setBookingStatus({ bookingId: booking.id, body: { status } });
    if (!data) return;
    cacheBooking(data);
    showSuccess(STATUS_ACTIONS[status].successMessage);
  }

  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch" wrap>
        {statuses.map((status) => {
          const { label, icon } = STATUS_ACTIONS[status];
          const isPending = isLoading && originalArgs?.body.status === status;
          return (
            <Button
              key={status}
              label={label}
              icon={icon}
              variant="secondary"
              isFlexible
              isLoading={isPending}
              isDisabled={isLoading && !isPending}
              onPress={() => void setStatus(status)}
            />
          );
        })}
      </Row>
      {hasErrorCode(error, 'slot_taken') ? (
        <Notice
          tone="danger"
          icon="calendar-alert"
          message="Another booking has taken this time. Move that one first."
        />
      ) : (
        <ErrorNotice error={error} />
      )}
    </Column>
  );
}
