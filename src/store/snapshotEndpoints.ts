import type { api } from '@/api/generated';

/**
 * The queries whose last response is kept on the phone for offline use. A response with notes or
 * contacts' phone numbers must never be listed here.
 */
export const SNAPSHOT_ENDPOINTS: ReadonlySet<string> = new Set<keyof typeof api.endpoints>([
  'getAccount',
  'getAgenda',
  'getBooking',
  'getBusiness',
  'getBusinessProfile',
  'getBusinessSettings',
  'getSalesSummary',
  'listBusinessesPages',
  'listCards',
  'listCardHistoryPages',
  'listClientsPages',
  'listFavouritesPages',
  'listMyBookingsPages',
  'listMyInvites',
  'listNotificationsPages',
  'listSalesPages',
  'listTeam',
]);
