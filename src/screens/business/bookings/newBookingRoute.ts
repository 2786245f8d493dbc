import { router } from 'expo-router';
import type { ClientKind, ClientName } from '@/api/generated';
import type { BookingTimeParams } from './bookingTime';

export type NewBookingParams = BookingTimeParams & {
  clientId?: string;
  clientKind?: ClientKind;
  clientName?: string;
};

/** Opens the new booking form with `client` selected and, if given, the member with `staffId`. */
export function openNewBooking(client: ClientName, staffId?: string): void {
  const params: NewBookingParams = {
    clientId: client.id,
    clientKind: client.kind,
    clientName: client.name,
    ...(staffId && { staffId }),
  };
  router.push({ pathname: '/business/bookings/new', params });
}

export function readClient({
  clientId,
  clientKind,
  clientName,
}: NewBookingParams): ClientName | undefined {
  if (!clientId || !clientKind || !clientName) return undefined;
  return { id: clientId, kind: clientKind, name: clientName, photoUrl: null };
}
