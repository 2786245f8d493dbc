// Generated from server/openapi.json by `npm run api:generate`.
import { deferWhileHidden } from '@/api/hiddenQueries';
import { api } from './pagedEndpoints';

export const useGetHealthQuery = deferWhileHidden('getHealth', api.useGetHealthQuery);
export const useGetAccountDeletionPreviewQuery = deferWhileHidden(
  'getAccountDeletionPreview',
  api.useGetAccountDeletionPreviewQuery,
);
export const useGetAccountQuery = deferWhileHidden('getAccount', api.useGetAccountQuery);
export const useListMyBookingsQuery = deferWhileHidden(
  'listMyBookings',
  api.useListMyBookingsQuery,
);
export const useGetBookingQuery = deferWhileHidden('getBooking', api.useGetBookingQuery);
export const useListMemberBookingsQuery = deferWhileHidden(
  'listMemberBookings',
  api.useListMemberBookingsQuery,
);
export const useListBusinessesQuery = deferWhileHidden(
  'listBusinesses',
  api.useListBusinessesQuery,
);
export const useGetBusinessProfileQuery = deferWhileHidden(
  'getBusinessProfile',
  api.useGetBusinessProfileQuery,
);
export const useGetTimeZoneOptionsQuery = deferWhileHidden(
  'getTimeZoneOptions',
  api.useGetTimeZoneOptionsQuery,
);
export const useListNotificationsQuery = deferWhileHidden(
  'listNotifications',
  api.useListNotificationsQuery,
);
export const useCountUnreadNotificationsQuery = deferWhileHidden(
  'countUnreadNotifications',
  api.useCountUnreadNotificationsQuery,
);
export const useListSlotsQuery = deferWhileHidden('listSlots', api.useListSlotsQuery);
export const useGetAvailabilityQuery = deferWhileHidden(
  'getAvailability',
  api.useGetAvailabilityQuery,
);
export const useListCardsQuery = deferWhileHidden('listCards', api.useListCardsQuery);
export const useListCardHistoryQuery = deferWhileHidden(
  'listCardHistory',
  api.useListCardHistoryQuery,
);
export const useListRedeemableRewardsQuery = deferWhileHidden(
  'listRedeemableRewards',
  api.useListRedeemableRewardsQuery,
);
export const useGetChargeQuery = deferWhileHidden('getCharge', api.useGetChargeQuery);
export const useListUnpaidChargesQuery = deferWhileHidden(
  'listUnpaidCharges',
  api.useListUnpaidChargesQuery,
);
export const useListFavouritesQuery = deferWhileHidden(
  'listFavourites',
  api.useListFavouritesQuery,
);
export const useGetBusinessQuery = deferWhileHidden('getBusiness', api.useGetBusinessQuery);
export const useListReviewsQuery = deferWhileHidden('listReviews', api.useListReviewsQuery);
export const useGetAgendaQuery = deferWhileHidden('getAgenda', api.useGetAgendaQuery);
export const useGetSignInMethodsQuery = deferWhileHidden(
  'getSignInMethods',
  api.useGetSignInMethodsQuery,
);
export const useListMyInvitesQuery = deferWhileHidden('listMyInvites', api.useListMyInvitesQuery);
export const useListBusinessInvitesQuery = deferWhileHidden(
  'listBusinessInvites',
  api.useListBusinessInvitesQuery,
);
export const useListTeamQuery = deferWhileHidden('listTeam', api.useListTeamQuery);
export const useGetBusinessSettingsQuery = deferWhileHidden(
  'getBusinessSettings',
  api.useGetBusinessSettingsQuery,
);
export const useSearchClientNamesQuery = deferWhileHidden(
  'searchClientNames',
  api.useSearchClientNamesQuery,
);
export const useListClientsQuery = deferWhileHidden('listClients', api.useListClientsQuery);
export const useGetClientQuery = deferWhileHidden('getClient', api.useGetClientQuery);
export const useListClientVisitsQuery = deferWhileHidden(
  'listClientVisits',
  api.useListClientVisitsQuery,
);
export const useExportContactsQuery = deferWhileHidden(
  'exportContacts',
  api.useExportContactsQuery,
);
export const useGetContactQuery = deferWhileHidden('getContact', api.useGetContactQuery);
export const useListClientNotesQuery = deferWhileHidden(
  'listClientNotes',
  api.useListClientNotesQuery,
);
export const useGetSalesSummaryQuery = deferWhileHidden(
  'getSalesSummary',
  api.useGetSalesSummaryQuery,
);
export const useListSalesQuery = deferWhileHidden('listSales', api.useListSalesQuery);
export const useGetSaleQuery = deferWhileHidden('getSale', api.useGetSaleQuery);
export const useExportSalesQuery = deferWhileHidden('exportSales', api.useExportSalesQuery);
export const useGetPhotoQuery = deferWhileHidden('getPhoto', api.useGetPhotoQuery);
export const useGetMemberScheduleQuery = deferWhileHidden(
  'getMemberSchedule',
  api.useGetMemberScheduleQuery,
);
export const useListTimeOffQuery = deferWhileHidden('listTimeOff', api.useListTimeOffQuery);
export const useListClosuresQuery = deferWhileHidden('listClosures', api.useListClosuresQuery);
export const useListMyBookingsPagesInfiniteQuery = deferWhileHidden(
  'listMyBookingsPages',
  api.useListMyBookingsPagesInfiniteQuery,
);
export const useListMemberBookingsPagesInfiniteQuery = deferWhileHidden(
  'listMemberBookingsPages',
  api.useListMemberBookingsPagesInfiniteQuery,
);
export const useListBusinessesPagesInfiniteQuery = deferWhileHidden(
  'listBusinessesPages',
  api.useListBusinessesPagesInfiniteQuery,
);
export const useListNotificationsPagesInfiniteQuery = deferWhileHidden(
  'listNotificationsPages',
  api.useListNotificationsPagesInfiniteQuery,
);
export const useListCardHistoryPagesInfiniteQuery = deferWhileHidden(
  'listCardHistoryPages',
  api.useListCardHistoryPagesInfiniteQuery,
);
export const useListRedeemableRewardsPagesInfiniteQuery = deferWhileHidden(
  'listRedeemableRewardsPages',
  api.useListRedeemableRewardsPagesInfiniteQuery,
);
export const useListUnpaidChargesPagesInfiniteQuery = deferWhileHidden(
  'listUnpaidChargesPages',
  api.useListUnpaidChargesPagesInfiniteQuery,
);
export const useListFavouritesPagesInfiniteQuery = deferWhileHidden(
  'listFavouritesPages',
  api.useListFavouritesPagesInfiniteQuery,
);
export const useListReviewsPagesInfiniteQuery = deferWhileHidden(
  'listReviewsPages',
  api.useListReviewsPagesInfiniteQuery,
);
export const useSearchClientNamesPagesInfiniteQuery = deferWhileHidden(
  'searchClientNamesPages',
  api.useSearchClientNamesPagesInfiniteQuery,
);
export const useListClientsPagesInfiniteQuery = deferWhileHidden(
  'listClientsPages',
  api.useListClientsPagesInfiniteQuery,
);
export const useListClientVisitsPagesInfiniteQuery = deferWhileHidden(
  'listClientVisitsPages',
  api.useListClientVisitsPagesInfiniteQuery,
);
export const useListClientNotesPagesInfiniteQuery = deferWhileHidden(
  'listClientNotesPages',
  api.useListClientNotesPagesInfiniteQuery,
);
export const useListSalesPagesInfiniteQuery = deferWhileHidden(
  'listSalesPages',
  api.useListSalesPagesInfiniteQuery,
);
export const useListTimeOffPagesInfiniteQuery = deferWhileHidden(
  'listTimeOffPages',
  api.useListTimeOffPagesInfiniteQuery,
);
export const useListClosuresPagesInfiniteQuery = deferWhileHidden(
  'listClosuresPages',
  api.useListClosuresPagesInfiniteQuery,
);
