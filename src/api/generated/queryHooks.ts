// Generated from server/openapi.json by `npm run api:generate`.
import { wrapQueryHook } from '@/api/wrapQueryHook';
import { api } from './pagedEndpoints';

export const useGetHealthQuery = wrapQueryHook('getHealth', api.useGetHealthQuery);
export const useGetAccountDeletionPreviewQuery = wrapQueryHook(
  'getAccountDeletionPreview',
  api.useGetAccountDeletionPreviewQuery,
);
export const useGetAccountQuery = wrapQueryHook('getAccount', api.useGetAccountQuery);
export const useListMyBookingsQuery = wrapQueryHook('listMyBookings', api.useListMyBookingsQuery);
export const useGetBookingQuery = wrapQueryHook('getBooking', api.useGetBookingQuery);
export const useListMemberBookingsQuery = wrapQueryHook(
  'listMemberBookings',
  api.useListMemberBookingsQuery,
);
export const useListBusinessesQuery = wrapQueryHook('listBusinesses', api.useListBusinessesQuery);
export const useGetBusinessProfileQuery = wrapQueryHook(
  'getBusinessProfile',
  api.useGetBusinessProfileQuery,
);
export const useGetTimeZoneOptionsQuery = wrapQueryHook(
  'getTimeZoneOptions',
  api.useGetTimeZoneOptionsQuery,
);
export const useListNotificationsQuery = wrapQueryHook(
  'listNotifications',
  api.useListNotificationsQuery,
);
export const useCountUnreadNotificationsQuery = wrapQueryHook(
  'countUnreadNotifications',
  api.useCountUnreadNotificationsQuery,
);
export const useListSlotsQuery = wrapQueryHook('listSlots', api.useListSlotsQuery);
export const useGetAvailabilityQuery = wrapQueryHook(
  'getAvailability',
  api.useGetAvailabilityQuery,
);
export const useListCardsQuery = wrapQueryHook('listCards', api.useListCardsQuery);
export const useListCardHistoryQuery = wrapQueryHook(
  'listCardHistory',
  api.useListCardHistoryQuery,
);
export const useListRedeemableRewardsQuery = wrapQueryHook(
  'listRedeemableRewards',
  api.useListRedeemableRewardsQuery,
);
export const useGetChargeQuery = wrapQueryHook('getCharge', api.useGetChargeQuery);
export const useListUnpaidChargesQuery = wrapQueryHook(
  'listUnpaidCharges',
  api.useListUnpaidChargesQuery,
);
export const useListFavouritesQuery = wrapQueryHook('listFavourites', api.useListFavouritesQuery);
export const useGetBusinessQuery = wrapQueryHook('getBusiness', api.useGetBusinessQuery);
export const useListReviewsQuery = wrapQueryHook('listReviews', api.useListReviewsQuery);
export const useGetAgendaQuery = wrapQueryHook('getAgenda', api.useGetAgendaQuery);
export const useGetSignInMethodsQuery = wrapQueryHook(
  'getSignInMethods',
  api.useGetSignInMethodsQuery,
);
export const useListMyInvitesQuery = wrapQueryHook('listMyInvites', api.useListMyInvitesQuery);
export const useListBusinessInvitesQuery = wrapQueryHook(
  'listBusinessInvites',
  api.useListBusinessInvitesQuery,
);
export const useListTeamQuery = wrapQueryHook('listTeam', api.useListTeamQuery);
export const useGetBusinessSettingsQuery = wrapQueryHook(
  'getBusinessSettings',
  api.useGetBusinessSettingsQuery,
);
export const useSearchClientNamesQuery = wrapQueryHook(
  'searchClientNames',
  api.useSearchClientNamesQuery,
);
export const useListClientsQuery = wrapQueryHook('listClients', api.useListClientsQuery);
export const useGetClientQuery = wrapQueryHook('getClient', api.useGetClientQuery);
export const useListClientVisitsQuery = wrapQueryHook(
  'listClientVisits',
  api.useListClientVisitsQuery,
);
export const useExportContactsQuery = wrapQueryHook('exportContacts', api.useExportContactsQuery);
export const useGetContactQuery = wrapQueryHook('getContact', api.useGetContactQuery);
export const useListClientNotesQuery = wrapQueryHook(
  'listClientNotes',
  api.useListClientNotesQuery,
);
export const useGetSalesSummaryQuery = wrapQueryHook(
  'getSalesSummary',
  api.useGetSalesSummaryQuery,
);
export const useListSalesQuery = wrapQueryHook('listSales', api.useListSalesQuery);
export const useGetSaleQuery = wrapQueryHook('getSale', api.useGetSaleQuery);
export const useExportSalesQuery = wrapQueryHook('exportSales', api.useExportSalesQuery);
export const useGetPhotoQuery = wrapQueryHook('getPhoto', api.useGetPhotoQuery);
export const useGetMemberScheduleQuery = wrapQueryHook(
  'getMemberSchedule',
  api.useGetMemberScheduleQuery,
);
export const useListTimeOffQuery = wrapQueryHook('listTimeOff', api.useListTimeOffQuery);
export const useListClosuresQuery = wrapQueryHook('listClosures', api.useListClosuresQuery);
export const useListMyBookingsPagesInfiniteQuery = wrapQueryHook(
  'listMyBookingsPages',
  api.useListMyBookingsPagesInfiniteQuery,
);
export const useListMemberBookingsPagesInfiniteQuery = wrapQueryHook(
  'listMemberBookingsPages',
  api.useListMemberBookingsPagesInfiniteQuery,
);
export const useListBusinessesPagesInfiniteQuery = wrapQueryHook(
  'listBusinessesPages',
  api.useListBusinessesPagesInfiniteQuery,
);
export const useListNotificationsPagesInfiniteQuery = wrapQueryHook(
  'listNotificationsPages',
  api.useListNotificationsPagesInfiniteQuery,
);
export const useListCardHistoryPagesInfiniteQuery = wrapQueryHook(
  'listCardHistoryPages',
  api.useListCardHistoryPagesInfiniteQuery,
);
export const useListRedeemableRewardsPagesInfiniteQuery = wrapQueryHook(
  'listRedeemableRewardsPages',
  api.useListRedeemableRewardsPagesInfiniteQuery,
);
export const useListUnpaidChargesPagesInfiniteQuery = wrapQueryHook(
  'listUnpaidChargesPages',
  api.useListUnpaidChargesPagesInfiniteQuery,
);
export const useListFavouritesPagesInfiniteQuery = wrapQueryHook(
  'listFavouritesPages',
  api.useListFavouritesPagesInfiniteQuery,
);
export const useListReviewsPagesInfiniteQuery = wrapQueryHook(
  'listReviewsPages',
  api.useListReviewsPagesInfiniteQuery,
);
export const useSearchClientNamesPagesInfiniteQuery = wrapQueryHook(
  'searchClientNamesPages',
  api.useSearchClientNamesPagesInfiniteQuery,
);
export const useListClientsPagesInfiniteQuery = wrapQueryHook(
  'listClientsPages',
  api.useListClientsPagesInfiniteQuery,
);
export const useListClientVisitsPagesInfiniteQuery = wrapQueryHook(
  'listClientVisitsPages',
  api.useListClientVisitsPagesInfiniteQuery,
);
export const useListClientNotesPagesInfiniteQuery = wrapQueryHook(
  'listClientNotesPages',
  api.useListClientNotesPagesInfiniteQuery,
);
export const useListSalesPagesInfiniteQuery = wrapQueryHook(
  'listSalesPages',
  api.useListSalesPagesInfiniteQuery,
);
export const useListTimeOffPagesInfiniteQuery = wrapQueryHook(
  'listTimeOffPages',
  api.useListTimeOffPagesInfiniteQuery,
);
export const useListClosuresPagesInfiniteQuery = wrapQueryHook(
  'listClosuresPages',
  api.useListClosuresPagesInfiniteQuery,
);
