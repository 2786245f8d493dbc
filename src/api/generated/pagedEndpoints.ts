// Generated from server/openapi.json by `npm run api:generate`.
import { endpointsApi } from './endpoints';
import type * as Api from './endpoints';
import { LIMITS } from './limits';

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor: string | null }) => lastPage.nextCursor,
};

export const api = endpointsApi.injectEndpoints({
  endpoints: (build) => ({
    listMyBookingsPages: build.infiniteQuery<
      Api.ListMyBookingsApiResponse,
      Omit<Api.ListMyBookingsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/bookings`,
        params: {
          cursor: pageParam,
          limit: queryArg.limit ?? (pageParam ? LIMITS.pageSize : undefined),
          period: queryArg.period,
        },
      }),
      providesTags: ['bookings'],
    }),
    listMemberBookingsPages: build.infiniteQuery<
      Api.ListMemberBookingsApiResponse,
      Omit<Api.ListMemberBookingsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/businesses/${queryArg.businessId}/staff/${queryArg.staffId}/bookings`,
        params: {
          cursor: pageParam,
          limit: queryArg.limit ?? (pageParam ? LIMITS.pageSize : undefined),
        },
      }),
      providesTags: ['bookings'],
    }),
    listBusinessesPages: build.infiniteQuery<
      Api.ListBusinessesApiResponse,
      Omit<Api.ListBusinessesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/businesses`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
          category: queryArg.category,
          searchText: queryArg.searchText,
          cursor: pageParam,
          limit: queryArg.limit ?? (pageParam ? LIMITS.pageSize : undefined),
        },
      }),
      providesTags: ['businesses', 'cards', 'reviews', 'schedules'],
    }),
    listNotificationsPages: build.infiniteQuery<
      Api.ListNotificationsApiResponse,
      Omit<Api.ListNotificationsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/notifications`,
        params: {
          cursor: pageParam,
          limit: queryArg.limit ?? (pageParam ? LIMITS.pageSize : undefined),
          businessId: queryArg.businessId,
        },
      }),
      providesTags: ['notifications'],
    }),
    listCardHistoryPages: build.infiniteQuery<
      Api.ListCardHistoryApiResponse,
      Omit<Api.ListCardHistoryApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/cards/${queryArg.businessId}/history`,
        params: {
          cursor: pageParam,
          limit: queryArg.limit ?? (pageParam ? LIMITS.pageSize : undefined),
        },
      }),
      providesTags: ['cards'],
    }),
    listRedeemableRewardsPages: build.infiniteQuery<
      Api.ListRedeemableRewardsApiResponse,
      Omit<Api.ListRedeemableRewardsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/businesses/${queryArg.businessId}/rewards`,
        params: {
          cursor: pageParam,
          limit: queryArg.limit ?? (pageParam ? LIMITS.pageSize : undefined),
          searchText: queryArg.searchText,
          customerId: queryArg.customerId,
        },
      }),
      providesTags: ['charges'],
    }),
    listUnpaidChargesPages: build.infiniteQuery<
      Api.ListUnpaidChargesApiResponse,
      Omit<Api.ListUnpaidChargesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/businesses/${queryArg.businessId}/charges/unpaid`,
        params: {
          cursor: pageParam,
          limit: queryArg.limit ?? (pageParam ? LIMITS.pageSize : undefined),
        },
      }),
      providesTags: ['charges'],
    }),
    listFavouritesPages: build.infiniteQuery<
      Api.ListFavouritesApiResponse,
      Omit<Api.ListFavouritesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/favourites`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
          cursor: pageParam,
          limit: queryArg.limit ?? (pageParam ? LIMITS.pageSize : undefined),
        },
      }),
      providesTags: ['favourites', 'businesses', 'cards', 'reviews', 'schedules'],
    }),
    listReviewsPages: build.infiniteQuery<
      Api.ListReviewsApiResponse,
      Omit<Api.ListReviewsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/businesses/${queryArg.businessId}/reviews`,
        params: {
          cursor: pageParam,
          limit: queryArg.limit ?? (pageParam ? LIMITS.pageSize : undefined),
        },
      }),
      providesTags: ['reviews'],
    }),
    searchClientNamesPages: build.infiniteQuery<
      Api.SearchClientNamesApiResponse,
      Omit<Api.SearchClientNamesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/businesses/${queryArg.businessId}/client-names`,
        params: {
          cursor: pageParam,
          limit: queryArg.limit ?? (pageParam ? LIMITS.pageSize : undefined),
          searchText: queryArg.searchText,
          kind: queryArg.kind,
        },
      }),
      providesTags: ['clients'],
    }),
    listClientsPages: build.infiniteQuery<
      Api.ListClientsApiResponse,
      Omit<Api.ListClientsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/businesses/${queryArg.businessId}/clients`,
        params: {
          cursor: pageParam,
          limit: queryArg.limit ?? (pageParam ? LIMITS.pageSize : undefined),
          searchText: queryArg.searchText,
          kind: queryArg.kind,
        },
      }),
      providesTags: ['clients', 'charges'],
    }),
    listClientVisitsPages: build.infiniteQuery<
      Api.ListClientVisitsApiResponse,
      Omit<Api.ListClientVisitsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/businesses/${queryArg.businessId}/clients/${queryArg.clientId}/visits`,
        params: {
          cursor: pageParam,
          limit: queryArg.limit ?? (pageParam ? LIMITS.pageSize : undefined),
        },
      }),
      providesTags: ['clients', 'charges'],
    }),
    listClientNotesPages: build.infiniteQuery<
      Api.ListClientNotesApiResponse,
      Omit<Api.ListClientNotesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/businesses/${queryArg.businessId}/clients/${queryArg.clientId}/notes`,
        params: {
          cursor: pageParam,
          limit: queryArg.limit ?? (pageParam ? LIMITS.pageSize : undefined),
        },
      }),
      providesTags: ['notes'],
    }),
    listSalesPages: build.infiniteQuery<
      Api.ListSalesApiResponse,
      Omit<Api.ListSalesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/businesses/${queryArg.businessId}/sales/charges`,
        params: {
          cursor: pageParam,
          limit: queryArg.limit ?? (pageParam ? LIMITS.pageSize : undefined),
          period: queryArg.period,
          date: queryArg.date,
        },
      }),
      providesTags: ['sales'],
    }),
    listTimeOffPages: build.infiniteQuery<
      Api.ListTimeOffApiResponse,
      Omit<Api.ListTimeOffApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/businesses/${queryArg.businessId}/time-off`,
        params: {
          cursor: pageParam,
          limit: queryArg.limit ?? (pageParam ? LIMITS.pageSize : undefined),
          staffId: queryArg.staffId,
        },
      }),
      providesTags: ['schedules'],
    }),
    listClosuresPages: build.infiniteQuery<
      Api.ListClosuresApiResponse,
      Omit<Api.ListClosuresApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/businesses/${queryArg.businessId}/closures`,
        params: {
          cursor: pageParam,
          limit: queryArg.limit ?? (pageParam ? LIMITS.pageSize : undefined),
        },
      }),
      providesTags: ['schedules'],
    }),
  }),
});
