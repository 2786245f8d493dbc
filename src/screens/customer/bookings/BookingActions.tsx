import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import type { Booking } from '@/api/generated';
import { CancellationSheet } from '@/components/bookings/CancellationSheet';
import { Button } from '@/components/shared/Button';
import { Row } from '@/design-system';
import { getBookAgainLink } from '@/utils/bookAgainLink';
import { formatDateTime } from '@/utils/dates';

export function BookingActions({ booking }: { booking: Booking }): ReactElement {
  const [isCancelling, setIsCancelling] = useState(false);
  return (
    <Row gap="md" wrap>
      {booking.canChange ? (
        <>
          <Button
            label="Cancel"
            variant="danger"
            isFlexible
            onPress={() => setIsCancelling(true)}
          />
          <Button
            label="Reschedule"
            isFlexible
            onPress={() => router.push(`/bookings/${booking.id}/reschedule`)}
          />
        </>
      ) : (
        <Button
          label="Book again"
          isFlexible
          onPress={() => router.push(getBookAgainLink(booking.businessId, booking))}
        />
      )}
      {isCancelling && booking.status !== 'cancelled' && (
        <CancellationSheet
          bookingId={booking.id}
          message={`You'll give up ${formatDateTime(booking.start)}, and we'll tell ${booking.business.name}.`}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Row>
  );
}
