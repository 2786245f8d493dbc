import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { type Booking, type Permission, useGetBookingQuery } from '@/api/generated';
import { BOOKING_HEADER_HEIGHT, BookingHeader } from '@/components/bookings/BookingHeader';
import { CLIENT_KIND_LABELS } from '@/components/clients/clientText';
import { Screen } from '@/components/navigation/Screen';
import { Avatar } from '@/components/shared/Avatar';
import { Button, type ButtonProps } from '@/components/shared/Button';
import { DetailItem, ListItem } from '@/components/shared/ListItem';
import { PanelList } from '@/components/shared/Panel';
import { QueryView } from '@/components/shared/QueryView';
import { ListSkeleton, Skeleton } from '@/components/shared/Skeleton';
import { useHasPermission, useMembership } from '@/hooks/useAccount';
import { useQueryContent } from '@/hooks/useQueryContent';
import { formatCents } from '@/utils/money';
import { ChangeActions } from './ChangeActions';
import { StatusButtons } from './StatusButtons';

function getChargeAction(booking: Booking, permissions: Permission[]): ButtonProps | undefined {
  const charge = booking.details?.charge;
  if (charge?.status === 'paid' && permissions.includes('sales')) {
    return {
      label: 'View sale',
      icon: 'receipt-text-outline',
      variant: 'tinted',
      onPress: () => router.push(`/business/sales/${charge.id}`),
    };
  }
  if (!booking.details?.canCharge) return undefined;
  if (charge?.status === 'pending') {
    return {
      label: 'Show QR code',
      icon: 'qrcode',
      onPress: () => router.push(`/business/charges/${charge.id}`),
    };
  }
  return {
    label: `Charge ${formatCents(booking.totalCents)}`,
    icon: 'qrcode',
    onPress: () => router.push(`/business/checkout?bookingId=${booking.id}`),
  };
}

function BookingContent({ booking }: { booking: Booking }): ReactElement {
  const canReadClients = useHasPermission('clients');
  const canEdit = useHasPermission('agenda');
  const client = booking.details?.client;
  const isClientDeleted = booking.details?.isClientDeleted;
  return (
    <>
      <BookingHeader booking={booking} />
      <StatusButtons booking={booking} />
      <PanelList>
        {client && (
          <ListItem
            title={client.name}
            subtitle={isClientDeleted ? undefined : CLIENT_KIND_LABELS[client.kind]}
            leading={<Avatar name={client.name} photoUrl={client.photoUrl} />}
            onPress={
              canReadClients && !isClientDeleted
                ? () => router.push(`/business/clients/${client.id}`)
                : undefined
            }
          />
        )}
        <DetailItem label="With" value={booking.staff.name} />
        {booking.services.map(({ id, name, priceCents }) => (
          <DetailItem key={id} label={name} value={formatCents(priceCents)} />
        ))}
        {booking.services.length > 1 && (
          <DetailItem label="Total" value={formatCents(booking.totalCents)} valueColor="accent" />
        )}
      </PanelList>
      {canEdit && client && <ChangeActions booking={booking} client={client} />}
    </>
  );
}

export function StaffBookingScreen(): ReactElement {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const { permissions } = useMembership();
  const query = useGetBookingQuery({ bookingId });
  const booking = useQueryContent(query).data;
  const chargeAction = booking && getChargeAction(booking, permissions);
  return (
    <Screen
      title="Booking"
      onRefresh={query.refetch}
      isFooterBar
      footer={chargeAction && <Button {...chargeAction} />}
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={BOOKING_HEADER_HEIGHT} rounding="xl" />
            <ListSkeleton rowCount={3} />
          </>
        }
      >
        {(data) => <BookingContent booking={data} />}
      </QueryView>
    </Screen>
  );
}
