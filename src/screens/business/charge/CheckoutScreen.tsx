import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { getErrorMessage } from '@/api/errorMessages';
import { type Booking, useGetBookingQuery } from '@/api/generated';
import { goBack } from '@/components/navigation/goBack';
import { Screen } from '@/components/navigation/Screen';
import { Avatar } from '@/components/shared/Avatar';
import { MessageView } from '@/components/shared/MessageView';
import { QueryFallback } from '@/components/shared/QueryView';
import { Skeleton } from '@/components/shared/Skeleton';
import { sizes } from '@/design-system';
import { useHasPermission } from '@/hooks/useAccount';
import { useQueryContent } from '@/hooks/useQueryContent';
import { formatTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { ChargeForm } from './ChargeForm';

const SKELETON = (
  <>
    <Skeleton height={88} />
    <Skeleton height={sizes.touchTarget} rounding="full" />
    <Skeleton height={240} />
  </>
);

function RefusedCheckoutView({ booking }: { booking: Booking }): ReactElement {
  const hasPermission = useHasPermission('charge');
  const charge = booking.details?.charge;
  if (hasPermission && charge?.status === 'paid') {
    return (
      <MessageView
        icon="check-bold"
        tone="success"
        title="Already paid"
        message="There's nothing left to charge for this booking."
        action={{
          label: 'See the payment',
          onPress: () => router.replace(`/business/charges/${charge.id}`),
        }}
      />
    );
  }
  return (
    <MessageView
      icon="cash-remove"
      tone="neutral"
      title="You can't charge this booking"
      message={getErrorMessage({
        code: hasPermission ? 'booking_not_chargeable' : 'permission_denied',
      })}
      action={{ label: 'Go back', variant: 'tinted', onPress: goBack }}
    />
  );
}

export function CheckoutScreen(): ReactElement {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const bookingQuery = useGetBookingQuery({ bookingId });
  const { data: booking } = useQueryContent(bookingQuery);

  if (!booking?.details?.canCharge) {
    return (
      <Screen title="Checkout">
        {booking ? (
          <RefusedCheckoutView booking={booking} />
        ) : (
          <QueryFallback query={bookingQuery} skeleton={SKELETON} />
        )}
      </Screen>
    );
  }

  const { name, photoUrl } = booking.details.client;
  return (
    <ChargeForm
      title="Checkout"
      subtitle={joinDetails(name, formatTime(booking.start))}
      actions={<Avatar name={name} photoUrl={photoUrl} size={sizes.touchTarget} />}
      booking={booking}
      onCreated={({ id }) => router.replace(`/business/charges/${id}`)}
    />
  );
}
