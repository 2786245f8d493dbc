// Generated from server/openapi.json by `npm run api:generate`.
import { baseApi as api } from '@/api/baseApi';
export const addTagTypes = [
  'system',
  'account',
  'bookings',
  'cards',
  'clients',
  'charges',
  'businesses',
  'reviews',
  'schedules',
  'team',
  'notifications',
  'sales',
  'favourites',
  'auth',
  'invites',
  'contacts',
  'notes',
  'photos',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['system'],
      }),
      getAccountDeletionPreview: build.query<
        GetAccountDeletionPreviewApiResponse,
        GetAccountDeletionPreviewApiArg
      >({
        query: () => ({ url: `/me/deletion-preview` }),
        providesTags: ['account', 'bookings', 'cards'],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: () => ({ url: `/me`, method: 'DELETE' }),
        invalidatesTags: ['account'],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['account'],
      }),
      updateAccount: build.mutation<UpdateAccountApiResponse, UpdateAccountApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['account'],
      }),
      createBooking: build.mutation<CreateBookingApiResponse, CreateBookingApiArg>({
        query: (queryArg) => ({
          url: `/bookings`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['bookings', 'clients'],
      }),
      listMyBookings: build.query<ListMyBookingsApiResponse, ListMyBookingsApiArg>({
        query: (queryArg) => ({
          url: `/bookings`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            period: queryArg.period,
          },
        }),
        providesTags: ['bookings'],
      }),
      getBooking: build.query<GetBookingApiResponse, GetBookingApiArg>({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}`,
        }),
        providesTags: ['bookings', 'charges'],
      }),
      moveBooking: build.mutation<MoveBookingApiResponse, MoveBookingApiArg>({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['bookings', 'clients'],
      }),
      cancelBooking: build.mutation<CancelBookingApiResponse, CancelBookingApiArg>({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['bookings', 'clients'],
      }),
      setBookingStatus: build.mutation<SetBookingStatusApiResponse, SetBookingStatusApiArg>({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/status`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['bookings', 'clients'],
      }),
      listMemberBookings: build.query<ListMemberBookingsApiResponse, ListMemberBookingsApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/staff/${encodeURIComponent(String(queryArg.staffId))}/bookings`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['bookings'],
      }),
      createBusiness: build.mutation<CreateBusinessApiResponse, CreateBusinessApiArg>({
        query: (queryArg) => ({
          url: `/businesses`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['businesses', 'account'],
      }),
      listBusinesses: build.query<ListBusinessesApiResponse, ListBusinessesApiArg>({
        query: (queryArg) => ({
          url: `/businesses`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            category: queryArg.category,
            searchText: queryArg.searchText,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['businesses', 'cards', 'reviews', 'schedules'],
      }),
      getBusinessProfile: build.query<GetBusinessProfileApiResponse, GetBusinessProfileApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/profile`,
        }),
        providesTags: ['businesses', 'team'],
      }),
      getTimeZoneOptions: build.query<GetTimeZoneOptionsApiResponse, GetTimeZoneOptionsApiArg>({
        query: (queryArg) => ({
          url: `/time-zones`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ['system'],
      }),
      listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            businessId: queryArg.businessId,
          },
        }),
        providesTags: ['notifications'],
      }),
      countUnreadNotifications: build.query<
        CountUnreadNotificationsApiResponse,
        CountUnreadNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/unread-count`,
          params: {
            businessId: queryArg.businessId,
          },
        }),
        providesTags: ['notifications'],
      }),
      markAllNotificationsRead: build.mutation<
        MarkAllNotificationsReadApiResponse,
        MarkAllNotificationsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/read`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['notifications'],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
          method: 'POST',
        }),
        invalidatesTags: ['notifications'],
      }),
      listSlots: build.query<ListSlotsApiResponse, ListSlotsApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/slots`,
          params: {
            serviceIds: queryArg.serviceIds,
            staffId: queryArg.staffId,
            bookingId: queryArg.bookingId,
            date: queryArg.date,
          },
        }),
        providesTags: ['bookings', 'schedules', 'businesses', 'team'],
      }),
      getAvailability: build.query<GetAvailabilityApiResponse, GetAvailabilityApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/availability`,
          params: {
            serviceIds: queryArg.serviceIds,
            staffId: queryArg.staffId,
            bookingId: queryArg.bookingId,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
          },
        }),
        providesTags: ['bookings', 'schedules', 'businesses', 'team'],
      }),
      listCards: build.query<ListCardsApiResponse, ListCardsApiArg>({
        query: () => ({ url: `/cards` }),
        providesTags: ['cards'],
      }),
      listCardHistory: build.query<ListCardHistoryApiResponse, ListCardHistoryApiArg>({
        query: (queryArg) => ({
          url: `/cards/${encodeURIComponent(String(queryArg.businessId))}/history`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['cards'],
      }),
      listRedeemableRewards: build.query<
        ListRedeemableRewardsApiResponse,
        ListRedeemableRewardsApiArg
      >({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/rewards`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            searchText: queryArg.searchText,
            customerId: queryArg.customerId,
          },
        }),
        providesTags: ['charges'],
      }),
      createCharge: build.mutation<CreateChargeApiResponse, CreateChargeApiArg>({
        query: (queryArg) => ({
          url: `/charges`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['charges', 'sales', 'clients', 'bookings'],
      }),
      getCharge: build.query<GetChargeApiResponse, GetChargeApiArg>({
        query: (queryArg) => ({
          url: `/charges/${encodeURIComponent(String(queryArg.chargeId))}`,
        }),
        providesTags: ['charges'],
      }),
      cancelCharge: build.mutation<CancelChargeApiResponse, CancelChargeApiArg>({
        query: (queryArg) => ({
          url: `/charges/${encodeURIComponent(String(queryArg.chargeId))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['charges'],
      }),
      recordCharge: build.mutation<RecordChargeApiResponse, RecordChargeApiArg>({
        query: (queryArg) => ({
          url: `/charges/${encodeURIComponent(String(queryArg.chargeId))}/record`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['charges', 'sales', 'clients', 'bookings'],
      }),
      listUnpaidCharges: build.query<ListUnpaidChargesApiResponse, ListUnpaidChargesApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/charges/unpaid`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['charges'],
      }),
      listFavourites: build.query<ListFavouritesApiResponse, ListFavouritesApiArg>({
        query: (queryArg) => ({
          url: `/favourites`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['favourites', 'businesses', 'cards', 'reviews', 'schedules'],
      }),
      addFavourite: build.mutation<AddFavouriteApiResponse, AddFavouriteApiArg>({
        query: (queryArg) => ({
          url: `/favourites/${encodeURIComponent(String(queryArg.businessId))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['favourites'],
      }),
      removeFavourite: build.mutation<RemoveFavouriteApiResponse, RemoveFavouriteApiArg>({
        query: (queryArg) => ({
          url: `/favourites/${encodeURIComponent(String(queryArg.businessId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['favourites'],
      }),
      getBusiness: build.query<GetBusinessApiResponse, GetBusinessApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ['businesses', 'cards', 'reviews', 'schedules', 'team'],
      }),
      updateBusiness: build.mutation<UpdateBusinessApiResponse, UpdateBusinessApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['businesses', 'account', 'bookings', 'schedules', 'sales'],
      }),
      listReviews: build.query<ListReviewsApiResponse, ListReviewsApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/reviews`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['reviews'],
      }),
      saveReview: build.mutation<SaveReviewApiResponse, SaveReviewApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/review`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['reviews'],
      }),
      deleteReview: build.mutation<DeleteReviewApiResponse, DeleteReviewApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/review`,
          method: 'DELETE',
        }),
        invalidatesTags: ['reviews'],
      }),
      setAccountPhoto: build.mutation<SetAccountPhotoApiResponse, SetAccountPhotoApiArg>({
        query: (queryArg) => ({
          url: `/me/photo`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['account'],
      }),
      removeAccountPhoto: build.mutation<RemoveAccountPhotoApiResponse, RemoveAccountPhotoApiArg>({
        query: () => ({ url: `/me/photo`, method: 'DELETE' }),
        invalidatesTags: ['account'],
      }),
      getAgenda: build.query<GetAgendaApiResponse, GetAgendaApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/agenda`,
          params: {
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            staffId: queryArg.staffId,
          },
        }),
        providesTags: ['bookings', 'schedules', 'businesses', 'team', 'clients'],
      }),
      getSignInMethods: build.query<GetSignInMethodsApiResponse, GetSignInMethodsApiArg>({
        query: () => ({ url: `/auth/methods` }),
        providesTags: ['system'],
      }),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/request`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['auth'],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['auth'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      redeemInvite: build.mutation<RedeemInviteApiResponse, RedeemInviteApiArg>({
        query: (queryArg) => ({
          url: `/invites/redeem`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['auth'],
      }),
      listMyInvites: build.query<ListMyInvitesApiResponse, ListMyInvitesApiArg>({
        query: () => ({ url: `/me/invites` }),
        providesTags: ['invites'],
      }),
      listBusinessInvites: build.query<ListBusinessInvitesApiResponse, ListBusinessInvitesApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/invites`,
        }),
        providesTags: ['invites'],
      }),
      createBusinessInvite: build.mutation<
        CreateBusinessInviteApiResponse,
        CreateBusinessInviteApiArg
      >({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/invites`,
          method: 'POST',
          params: {
            id: queryArg.id,
          },
        }),
        invalidatesTags: ['invites'],
      }),
      joinTeam: build.mutation<JoinTeamApiResponse, JoinTeamApiArg>({
        query: (queryArg) => ({
          url: `/me/memberships`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['account', 'team', 'businesses'],
      }),
      leaveTeam: build.mutation<LeaveTeamApiResponse, LeaveTeamApiArg>({
        query: (queryArg) => ({
          url: `/me/memberships/${encodeURIComponent(String(queryArg.businessId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['account', 'businesses'],
      }),
      listTeam: build.query<ListTeamApiResponse, ListTeamApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/staff`,
        }),
        providesTags: ['team', 'bookings'],
      }),
      addTeamMember: build.mutation<AddTeamMemberApiResponse, AddTeamMemberApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/staff`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['team', 'businesses', 'schedules', 'bookings'],
      }),
      orderTeam: build.mutation<OrderTeamApiResponse, OrderTeamApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/staff/order`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['team', 'businesses', 'schedules', 'bookings'],
      }),
      updateTeamMember: build.mutation<UpdateTeamMemberApiResponse, UpdateTeamMemberApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/staff/${encodeURIComponent(String(queryArg.staffId))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['team', 'businesses', 'schedules', 'bookings'],
      }),
      deactivateTeamMember: build.mutation<
        DeactivateTeamMemberApiResponse,
        DeactivateTeamMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/staff/${encodeURIComponent(String(queryArg.staffId))}/deactivate`,
          method: 'POST',
        }),
        invalidatesTags: ['team', 'businesses', 'schedules', 'bookings'],
      }),
      reactivateTeamMember: build.mutation<
        ReactivateTeamMemberApiResponse,
        ReactivateTeamMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/staff/${encodeURIComponent(String(queryArg.staffId))}/reactivate`,
          method: 'POST',
        }),
        invalidatesTags: ['team', 'businesses', 'schedules', 'bookings'],
      }),
      issueTeamInvite: build.mutation<IssueTeamInviteApiResponse, IssueTeamInviteApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/staff/${encodeURIComponent(String(queryArg.staffId))}/invite`,
          method: 'POST',
        }),
        invalidatesTags: ['team'],
      }),
      revokeTeamInvite: build.mutation<RevokeTeamInviteApiResponse, RevokeTeamInviteApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/staff/${encodeURIComponent(String(queryArg.staffId))}/invite`,
          method: 'DELETE',
        }),
        invalidatesTags: ['team'],
      }),
      getBusinessSettings: build.query<GetBusinessSettingsApiResponse, GetBusinessSettingsApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/settings`,
        }),
        providesTags: ['businesses'],
      }),
      createService: build.mutation<CreateServiceApiResponse, CreateServiceApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/services`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['businesses'],
      }),
      updateService: build.mutation<UpdateServiceApiResponse, UpdateServiceApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/services/${encodeURIComponent(String(queryArg.serviceId))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['businesses', 'schedules'],
      }),
      reorderServices: build.mutation<ReorderServicesApiResponse, ReorderServicesApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/services/order`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['businesses'],
      }),
      addBusinessPhoto: build.mutation<AddBusinessPhotoApiResponse, AddBusinessPhotoApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/photos`,
          method: 'POST',
          body: queryArg.body,
          params: {
            id: queryArg.id,
          },
        }),
        invalidatesTags: ['businesses'],
      }),
      reorderBusinessPhotos: build.mutation<
        ReorderBusinessPhotosApiResponse,
        ReorderBusinessPhotosApiArg
      >({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/photos/order`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['businesses'],
      }),
      deleteBusinessPhoto: build.mutation<
        DeleteBusinessPhotoApiResponse,
        DeleteBusinessPhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/photos/${encodeURIComponent(String(queryArg.photoId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['businesses'],
      }),
      searchClientNames: build.query<SearchClientNamesApiResponse, SearchClientNamesApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/client-names`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            searchText: queryArg.searchText,
            kind: queryArg.kind,
          },
        }),
        providesTags: ['clients'],
      }),
      listClients: build.query<ListClientsApiResponse, ListClientsApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/clients`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            searchText: queryArg.searchText,
            kind: queryArg.kind,
          },
        }),
        providesTags: ['clients', 'charges'],
      }),
      getClient: build.query<GetClientApiResponse, GetClientApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/clients/${encodeURIComponent(String(queryArg.clientId))}`,
        }),
        providesTags: ['clients', 'charges', 'bookings'],
      }),
      listClientVisits: build.query<ListClientVisitsApiResponse, ListClientVisitsApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/clients/${encodeURIComponent(String(queryArg.clientId))}/visits`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['clients', 'charges'],
      }),
      previewContactImport: build.mutation<
        PreviewContactImportApiResponse,
        PreviewContactImportApiArg
      >({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/contacts/import/preview`,
          method: 'POST',
          body: queryArg.body,
          params: {
            regionCode: queryArg.regionCode,
          },
        }),
        invalidatesTags: ['contacts'],
      }),
      importContacts: build.mutation<ImportContactsApiResponse, ImportContactsApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/contacts/import`,
          method: 'POST',
          body: queryArg.body,
          params: {
            regionCode: queryArg.regionCode,
          },
        }),
        invalidatesTags: ['clients'],
      }),
      createContact: build.mutation<CreateContactApiResponse, CreateContactApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/contacts`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['clients'],
      }),
      exportContacts: build.query<ExportContactsApiResponse, ExportContactsApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/contacts/export`,
        }),
        providesTags: ['contacts'],
      }),
      getContact: build.query<GetContactApiResponse, GetContactApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/contacts/${encodeURIComponent(String(queryArg.contactId))}`,
        }),
        providesTags: ['contacts'],
      }),
      updateContact: build.mutation<UpdateContactApiResponse, UpdateContactApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/contacts/${encodeURIComponent(String(queryArg.contactId))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['contacts', 'clients', 'bookings', 'sales'],
      }),
      deleteContact: build.mutation<DeleteContactApiResponse, DeleteContactApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/contacts/${encodeURIComponent(String(queryArg.contactId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['contacts', 'clients', 'notes', 'bookings', 'sales', 'notifications'],
      }),
      listClientNotes: build.query<ListClientNotesApiResponse, ListClientNotesApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/clients/${encodeURIComponent(String(queryArg.clientId))}/notes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['notes'],
      }),
      createClientNote: build.mutation<CreateClientNoteApiResponse, CreateClientNoteApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/clients/${encodeURIComponent(String(queryArg.clientId))}/notes`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['notes'],
      }),
      updateClientNote: build.mutation<UpdateClientNoteApiResponse, UpdateClientNoteApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/notes/${encodeURIComponent(String(queryArg.noteId))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['notes'],
      }),
      deleteClientNote: build.mutation<DeleteClientNoteApiResponse, DeleteClientNoteApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/notes/${encodeURIComponent(String(queryArg.noteId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['notes'],
      }),
      setContactNotes: build.mutation<SetContactNotesApiResponse, SetContactNotesApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/contacts/${encodeURIComponent(String(queryArg.contactId))}/notes`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['notes'],
      }),
      payCharge: build.mutation<PayChargeApiResponse, PayChargeApiArg>({
        query: (queryArg) => ({
          url: `/charges/${encodeURIComponent(String(queryArg.chargeId))}/pay`,
          method: 'POST',
        }),
        invalidatesTags: ['cards', 'bookings'],
      }),
      voidCharge: build.mutation<VoidChargeApiResponse, VoidChargeApiArg>({
        query: (queryArg) => ({
          url: `/charges/${encodeURIComponent(String(queryArg.chargeId))}/void`,
          method: 'POST',
        }),
        invalidatesTags: ['charges', 'sales', 'clients', 'bookings'],
      }),
      getSalesSummary: build.query<GetSalesSummaryApiResponse, GetSalesSummaryApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/sales`,
          params: {
            period: queryArg.period,
            date: queryArg.date,
          },
        }),
        providesTags: ['sales'],
      }),
      listSales: build.query<ListSalesApiResponse, ListSalesApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/sales/charges`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            period: queryArg.period,
            date: queryArg.date,
          },
        }),
        providesTags: ['sales'],
      }),
      getSale: build.query<GetSaleApiResponse, GetSaleApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/sales/charges/${encodeURIComponent(String(queryArg.chargeId))}`,
        }),
        providesTags: ['sales'],
      }),
      exportSales: build.query<ExportSalesApiResponse, ExportSalesApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/sales/export`,
          params: {
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
          },
        }),
        providesTags: ['sales'],
      }),
      getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
        query: (queryArg) => ({
          url: `/photos/${encodeURIComponent(String(queryArg.photoId))}/${encodeURIComponent(String(queryArg.size))}`,
        }),
        providesTags: ['photos'],
      }),
      getMemberSchedule: build.query<GetMemberScheduleApiResponse, GetMemberScheduleApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/staff/${encodeURIComponent(String(queryArg.staffId))}/schedule`,
        }),
        providesTags: ['schedules', 'businesses', 'team'],
      }),
      updateMemberSchedule: build.mutation<
        UpdateMemberScheduleApiResponse,
        UpdateMemberScheduleApiArg
      >({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/staff/${encodeURIComponent(String(queryArg.staffId))}/schedule`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['schedules', 'businesses', 'team'],
      }),
      listTimeOff: build.query<ListTimeOffApiResponse, ListTimeOffApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/time-off`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            staffId: queryArg.staffId,
          },
        }),
        providesTags: ['schedules'],
      }),
      createTimeOff: build.mutation<CreateTimeOffApiResponse, CreateTimeOffApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/time-off`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['schedules'],
      }),
      deleteTimeOff: build.mutation<DeleteTimeOffApiResponse, DeleteTimeOffApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/time-off/${encodeURIComponent(String(queryArg.timeOffId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['schedules'],
      }),
      listClosures: build.query<ListClosuresApiResponse, ListClosuresApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/closures`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['schedules'],
      }),
      createClosure: build.mutation<CreateClosureApiResponse, CreateClosureApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/closures`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['schedules'],
      }),
      deleteClosure: build.mutation<DeleteClosureApiResponse, DeleteClosureApiArg>({
        query: (queryArg) => ({
          url: `/businesses/${encodeURIComponent(String(queryArg.businessId))}/closures/${encodeURIComponent(String(queryArg.closureId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['schedules'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as endpointsApi };
export type GetHealthApiResponse = /** status 200 Success */ {
  status: 'ok';
};
export type GetHealthApiArg = void;
export type GetAccountDeletionPreviewApiResponse = /** status 200 Success */ AccountDeletionPreview;
export type GetAccountDeletionPreviewApiArg = void;
export type DeleteAccountApiResponse = /** status 200 Success */ EmptyResponse;
export type DeleteAccountApiArg = void;
export type GetAccountApiResponse = /** status 200 Success */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 Success */ User;
export type UpdateAccountApiArg = {
  body: {
    name?: string;
    role?: Role;
    remindersEnabled?: boolean;
  };
};
export type CreateBookingApiResponse = /** status 200 Success */ Booking;
export type CreateBookingApiArg = {
  body: {
    id: string;
    businessId: string;
    serviceIds: string[];
    /** A slot's `start`, or a wall-clock time at the business without an offset: `2027-03-15T10:00:00`. */
    start: string;
    /** Omitted or null means anyone. */
    staffId?: string | null;
    /** Staff only: books this contact. */
    contactId?: string;
    /** Staff only: books this existing client. */
    customerId?: string;
    /** Staff only: repeats a request refused with `outside_hours`, ignoring hours, time off and closures. */
    allowOutsideHours?: boolean;
  };
};
export type ListMyBookingsApiResponse = /** status 200 Success */ {
  items: Booking[];
  nextCursor: string | null;
};
export type ListMyBookingsApiArg = {
  cursor?: string;
  limit?: number;
  /** `upcoming`: booked and not yet ended, soonest first. `past`: all others, latest first. */
  period?: 'upcoming' | 'past';
};
export type GetBookingApiResponse = /** status 200 Success */ Booking;
export type GetBookingApiArg = {
  bookingId: string;
};
export type MoveBookingApiResponse = /** status 200 Success */ Booking;
export type MoveBookingApiArg = {
  bookingId: string;
  body: {
    /** A slot's `start`, or a wall-clock time at the business without an offset: `2027-03-15T10:00:00`. */
    start: string;
    /** Null means anyone. Omitted keeps the current member. */
    staffId?: string | null;
    /** Staff only: repeats a request refused with `outside_hours`, ignoring hours, time off and closures. */
    allowOutsideHours?: boolean;
  };
};
export type CancelBookingApiResponse = /** status 200 Success */ Booking;
export type CancelBookingApiArg = {
  bookingId: string;
};
export type SetBookingStatusApiResponse = /** status 200 Success */ Booking;
export type SetBookingStatusApiArg = {
  bookingId: string;
  body: {
    /** `booked` undoes `done` or `no_show`. */
    status: 'done' | 'no_show' | 'booked';
  };
};
export type ListMemberBookingsApiResponse = /** status 200 Success */ {
  items: Booking[];
  nextCursor: string | null;
};
export type ListMemberBookingsApiArg = {
  staffId: string;
  cursor?: string;
  limit?: number;
  businessId: string;
};
export type CreateBusinessApiResponse = /** status 200 Success */ BusinessProfile;
export type CreateBusinessApiArg = {
  body: {
    id: string;
    name: string;
    category: Category;
    address: string;
    lat: number;
    lng: number;
    /** Derived from the pin when omitted. */
    timeZone?: string;
    hours: HoursInterval[];
    services: {
      name: string;
      priceCents: number;
      minutes: number;
    }[];
  };
};
export type ListBusinessesApiResponse = /** status 200 Success */ {
  items: BusinessSummary[];
  nextCursor: string | null;
};
export type ListBusinessesApiArg = {
  lat?: number;
  lng?: number;
  category?: Category;
  /** Part of a business or service name. */
  searchText?: string;
  cursor?: string;
  limit?: number;
};
export type GetBusinessProfileApiResponse = /** status 200 Success */ BusinessProfile;
export type GetBusinessProfileApiArg = {
  businessId: string;
};
export type GetTimeZoneOptionsApiResponse = /** status 200 Success */ {
  timeZoneAtPin: string;
  timeZones: string[];
};
export type GetTimeZoneOptionsApiArg = {
  lat: number;
  lng: number;
};
export type ListNotificationsApiResponse = /** status 200 Success */ {
  items: Notification[];
  nextCursor: string | null;
};
export type ListNotificationsApiArg = {
  cursor?: string;
  limit?: number;
  /** Selects the caller's notifications at this business. Omit it for the customer side. */
  businessId?: string;
};
export type CountUnreadNotificationsApiResponse = /** status 200 Success */ {
  unreadCount: number;
};
export type CountUnreadNotificationsApiArg = {
  /** Selects the caller's notifications at this business. Omit it for the customer side. */
  businessId?: string;
};
export type MarkAllNotificationsReadApiResponse = /** status 200 Success */ EmptyResponse;
export type MarkAllNotificationsReadApiArg = {
  body: {
    /** Selects the caller's notifications at this business. Omit it for the customer side. */
    businessId?: string;
  };
};
export type MarkNotificationReadApiResponse = /** status 200 Success */ EmptyResponse;
export type MarkNotificationReadApiArg = {
  notificationId: string;
};
export type ListSlotsApiResponse = /** status 200 Success */ SlotList;
export type ListSlotsApiArg = {
  businessId: string;
  /** Required without `bookingId`. Repeat the parameter, or separate the ids with commas. */
  serviceIds?: string[];
  /** Omit for anyone. */
  staffId?: string;
  /** A booking being moved. Its booked services replace `serviceIds`, and its own time counts as free. */
  bookingId?: string;
  date: string;
};
export type GetAvailabilityApiResponse = /** status 200 Success */ Availability;
export type GetAvailabilityApiArg = {
  businessId: string;
  /** Required without `bookingId`. Repeat the parameter, or separate the ids with commas. */
  serviceIds?: string[];
  /** Omit for anyone. */
  staffId?: string;
  /** A booking being moved. Its booked services replace `serviceIds`, and its own time counts as free. */
  bookingId?: string;
  /** Defaults to the business's today. */
  startDate?: string;
  /** Inclusive. Defaults to 90 days after `startDate`. */
  endDate?: string;
};
export type ListCardsApiResponse = /** status 200 Success */ {
  items: Card[];
};
export type ListCardsApiArg = void;
export type ListCardHistoryApiResponse = /** status 200 Success */ {
  items: CardHistoryEntry[];
  nextCursor: string | null;
};
export type ListCardHistoryApiArg = {
  businessId: string;
  cursor?: string;
  limit?: number;
};
export type ListRedeemableRewardsApiResponse = /** status 200 Success */ {
  items: RedeemableReward[];
  nextCursor: string | null;
};
export type ListRedeemableRewardsApiArg = {
  cursor?: string;
  limit?: number;
  searchText?: string;
  customerId?: string;
  businessId: string;
};
export type CreateChargeApiResponse = /** status 200 Success */ Charge;
export type CreateChargeApiArg = {
  body: {
    id: string;
    businessId: string;
    subtotalCents: number;
    /** Defaults to the booking's services. */
    serviceIds?: string[];
    /** Who served. Defaults to the booking's member, then the caller. */
    staffId?: string;
    bookingId?: string;
    rewardId?: string;
    /** Records the charge as paid by this contact. */
    contactId?: string;
    /** Records the charge as paid by nobody in particular. */
    isWalkIn?: boolean;
  };
};
export type GetChargeApiResponse = /** status 200 Success */ Charge;
export type GetChargeApiArg = {
  chargeId: string;
};
export type CancelChargeApiResponse = /** status 200 Success */ Charge;
export type CancelChargeApiArg = {
  chargeId: string;
};
export type RecordChargeApiResponse = /** status 200 Success */ Charge;
export type RecordChargeApiArg = {
  chargeId: string;
  body: {
    /** Without it, the charge is recorded as a walk-in. */
    contactId?: string;
  };
};
export type ListUnpaidChargesApiResponse = /** status 200 Success */ {
  items: Charge[];
  nextCursor: string | null;
};
export type ListUnpaidChargesApiArg = {
  cursor?: string;
  limit?: number;
  businessId: string;
};
export type ListFavouritesApiResponse = /** status 200 Success */ {
  items: BusinessSummary[];
  nextCursor: string | null;
};
export type ListFavouritesApiArg = {
  lat?: number;
  lng?: number;
  cursor?: string;
  limit?: number;
};
export type AddFavouriteApiResponse = /** status 200 Success */ FavouriteState;
export type AddFavouriteApiArg = {
  businessId: string;
};
export type RemoveFavouriteApiResponse = /** status 200 Success */ FavouriteState;
export type RemoveFavouriteApiArg = {
  businessId: string;
};
export type GetBusinessApiResponse = /** status 200 Success */ BusinessDetail;
export type GetBusinessApiArg = {
  businessId: string;
  lat?: number;
  lng?: number;
};
export type UpdateBusinessApiResponse = /** status 200 Success */ BusinessSettings;
export type UpdateBusinessApiArg = {
  businessId: string;
  body: {
    name?: string;
    category?: Category;
    address?: string;
    lat?: number;
    lng?: number;
    /** Derived from the pin when omitted and the pin moves. */
    timeZone?: string;
    hours?: HoursInterval[];
  };
};
export type ListReviewsApiResponse = /** status 200 Success */ {
  items: Review[];
  nextCursor: string | null;
};
export type ListReviewsApiArg = {
  businessId: string;
  cursor?: string;
  limit?: number;
};
export type SaveReviewApiResponse = /** status 200 Success */ Review;
export type SaveReviewApiArg = {
  businessId: string;
  body: {
    stars: number;
    text?: string;
    /** Confirms the removal of the caller's review of another business in this category: `reviewToReplace.id`, or the `conflict.id` of a `review_replacement_unconfirmed` problem. */
    replacesReviewId?: string;
  };
};
export type DeleteReviewApiResponse = /** status 200 Success */ EmptyResponse;
export type DeleteReviewApiArg = {
  businessId: string;
};
export type SetAccountPhotoApiResponse = /** status 200 Success */ User;
export type SetAccountPhotoApiArg = {
  body: {
    file: Blob;
  };
};
export type RemoveAccountPhotoApiResponse = /** status 200 Success */ User;
export type RemoveAccountPhotoApiArg = void;
export type GetAgendaApiResponse = /** status 200 Success */ Agenda;
export type GetAgendaApiArg = {
  /** Defaults to the business's today. */
  startDate?: string;
  /** Inclusive, for at most 31 days. Defaults to `startDate`. */
  endDate?: string;
  /** Limits `bookings` to one member, for the week view. */
  staffId?: string;
  businessId: string;
};
export type GetSignInMethodsApiResponse = /** status 200 Success */ {
  isPhoneAvailable: boolean;
};
export type GetSignInMethodsApiArg = void;
export type RequestCodeApiResponse = /** status 200 Success */ {
  /** The normalized address or number. */
  target: string;
};
export type RequestCodeApiArg = {
  body: {
    email?: string;
    phone?: string;
    /** ISO 3166-1 code of the phone's region, for numbers in a national format. */
    regionCode?: string;
  };
};
export type VerifyCodeApiResponse = /** status 200 Success */ Session;
export type VerifyCodeApiArg = {
  body: {
    target: string;
    /** ISO 3166-1 code of the phone's region, for numbers in a national format. */
    regionCode?: string;
    code: string;
    inviteCode?: string;
  };
};
export type SignOutApiResponse = /** status 200 Success */ EmptyResponse;
export type SignOutApiArg = void;
export type RedeemInviteApiResponse = /** status 200 Success */ ValidInvite;
export type RedeemInviteApiArg = {
  body: {
    code: string;
  };
};
export type ListMyInvitesApiResponse = /** status 200 Success */ InviteList;
export type ListMyInvitesApiArg = void;
export type ListBusinessInvitesApiResponse = /** status 200 Success */ InviteList;
export type ListBusinessInvitesApiArg = {
  businessId: string;
};
export type CreateBusinessInviteApiResponse = /** status 200 Success */ Invite;
export type CreateBusinessInviteApiArg = {
  /** Repeating the request with the same id adds nothing. */
  id?: string;
  businessId: string;
};
export type JoinTeamApiResponse = /** status 200 Success */ JoinedTeam;
export type JoinTeamApiArg = {
  body: {
    code: string;
  };
};
export type LeaveTeamApiResponse = /** status 200 Success */ EmptyResponse;
export type LeaveTeamApiArg = {
  businessId: string;
};
export type ListTeamApiResponse = /** status 200 Success */ {
  items: TeamMember[];
};
export type ListTeamApiArg = {
  businessId: string;
};
export type AddTeamMemberApiResponse = /** status 200 Success */ TeamMember;
export type AddTeamMemberApiArg = {
  businessId: string;
  body: {
    /** Repeating the request with this id returns the same member. */
    id?: string;
    displayName: string;
    /** Also issues an invite, returned as pendingInvite. */
    withInvite?: boolean;
  };
};
export type OrderTeamApiResponse = /** status 200 Success */ {
  items: TeamMember[];
};
export type OrderTeamApiArg = {
  businessId: string;
  body: {
    /** The new order. Members that it omits follow, in their current order. */
    staffIds: string[];
  };
};
export type UpdateTeamMemberApiResponse = /** status 200 Success */ TeamMember;
export type UpdateTeamMemberApiArg = {
  staffId: string;
  businessId: string;
  body: {
    displayName?: string;
    acceptsBookings?: boolean;
    /** The complete new set. The caller must hold each one that it adds. */
    permissions?: Permission[];
  };
};
export type DeactivateTeamMemberApiResponse = /** status 200 Success */ TeamMember;
export type DeactivateTeamMemberApiArg = {
  staffId: string;
  businessId: string;
};
export type ReactivateTeamMemberApiResponse = /** status 200 Success */ TeamMember;
export type ReactivateTeamMemberApiArg = {
  staffId: string;
  businessId: string;
};
export type IssueTeamInviteApiResponse = /** status 200 Success */ TeamMember;
export type IssueTeamInviteApiArg = {
  staffId: string;
  businessId: string;
};
export type RevokeTeamInviteApiResponse = /** status 200 Success */ TeamMember;
export type RevokeTeamInviteApiArg = {
  staffId: string;
  businessId: string;
};
export type GetBusinessSettingsApiResponse = /** status 200 Success */ BusinessSettings;
export type GetBusinessSettingsApiArg = {
  businessId: string;
};
export type CreateServiceApiResponse = /** status 200 Success */ BusinessSettings;
export type CreateServiceApiArg = {
  businessId: string;
  body: {
    name: string;
    priceCents: number;
    minutes: number;
    id: string;
  };
};
export type UpdateServiceApiResponse = /** status 200 Success */ BusinessSettings;
export type UpdateServiceApiArg = {
  serviceId: string;
  businessId: string;
  body: {
    name?: string;
    priceCents?: number;
    minutes?: number;
    /** An inactive service is hidden and cannot be booked. */
    active?: boolean;
  };
};
export type ReorderServicesApiResponse = /** status 200 Success */ BusinessSettings;
export type ReorderServicesApiArg = {
  businessId: string;
  body: {
    /** The new order. Omitted ids follow in their current order. */
    serviceIds: string[];
  };
};
export type AddBusinessPhotoApiResponse = /** status 200 Success */ BusinessSettings;
export type AddBusinessPhotoApiArg = {
  /** Repeating the request with the same id adds nothing. */
  id?: string;
  businessId: string;
  body: {
    file: Blob;
  };
};
export type ReorderBusinessPhotosApiResponse = /** status 200 Success */ BusinessSettings;
export type ReorderBusinessPhotosApiArg = {
  businessId: string;
  body: {
    /** The new order. Omitted ids follow in their current order. */
    photoIds: string[];
  };
};
export type DeleteBusinessPhotoApiResponse = /** status 200 Success */ BusinessSettings;
export type DeleteBusinessPhotoApiArg = {
  photoId: string;
  businessId: string;
};
export type SearchClientNamesApiResponse = /** status 200 Success */ {
  items: ClientName[];
  nextCursor: string | null;
};
export type SearchClientNamesApiArg = {
  cursor?: string;
  limit?: number;
  /** Part of a name; ignores case and accents. */
  searchText?: string;
  kind?: 'customer' | 'contact';
  businessId: string;
};
export type ListClientsApiResponse = /** status 200 Success */ {
  items: ClientSummary[];
  nextCursor: string | null;
};
export type ListClientsApiArg = {
  cursor?: string;
  limit?: number;
  /** Part of a name; ignores case and accents. */
  searchText?: string;
  kind?: 'customer' | 'contact';
  businessId: string;
};
export type GetClientApiResponse = /** status 200 Success */ ClientDetail;
export type GetClientApiArg = {
  clientId: string;
  businessId: string;
};
export type ListClientVisitsApiResponse = /** status 200 Success */ {
  items: ClientVisit[];
  nextCursor: string | null;
};
export type ListClientVisitsApiArg = {
  clientId: string;
  cursor?: string;
  limit?: number;
  businessId: string;
};
export type PreviewContactImportApiResponse = /** status 200 Success */ ContactImport;
export type PreviewContactImportApiArg = {
  /** ISO 3166-1 code of the phone's region, for numbers in a national format. */
  regionCode?: string;
  businessId: string;
  body: {
    file: Blob;
  };
};
export type ImportContactsApiResponse = /** status 200 Success */ ContactImport;
export type ImportContactsApiArg = {
  /** ISO 3166-1 code of the phone's region, for numbers in a national format. */
  regionCode?: string;
  businessId: string;
  body: {
    file: Blob;
  };
};
export type CreateContactApiResponse = /** status 200 Success */ ClientName;
export type CreateContactApiArg = {
  businessId: string;
  body: {
    id: string;
    name: string;
    /** Null or empty for none. Another contact's number gives contact_duplicate, with that contact as conflict. */
    phone?: string | null;
    /** ISO 3166-1 code of the phone's region, for numbers in a national format. */
    regionCode?: string;
  };
};
export type ExportContactsApiResponse = /** status 200 Success */ string;
export type ExportContactsApiArg = {
  businessId: string;
};
export type GetContactApiResponse = /** status 200 Success */ Contact;
export type GetContactApiArg = {
  contactId: string;
  businessId: string;
};
export type UpdateContactApiResponse = /** status 200 Success */ Contact;
export type UpdateContactApiArg = {
  contactId: string;
  businessId: string;
  body: {
    name?: string;
    /** Null or empty for none. Another contact's number gives contact_duplicate, with that contact as conflict. */
    phone?: string | null;
    /** ISO 3166-1 code of the phone's region, for numbers in a national format. */
    regionCode?: string;
  };
};
export type DeleteContactApiResponse = /** status 200 Success */ EmptyResponse;
export type DeleteContactApiArg = {
  contactId: string;
  businessId: string;
};
export type ListClientNotesApiResponse = /** status 200 Success */ {
  items: ClientNote[];
  nextCursor: string | null;
  /** A contact's general notes, such as imported ones. They have no author. */
  contactNotes: string | null;
};
export type ListClientNotesApiArg = {
  clientId: string;
  cursor?: string;
  limit?: number;
  businessId: string;
};
export type CreateClientNoteApiResponse = /** status 200 Success */ ClientNote;
export type CreateClientNoteApiArg = {
  clientId: string;
  businessId: string;
  body: {
    text: string;
    id: string;
  };
};
export type UpdateClientNoteApiResponse = /** status 200 Success */ ClientNote;
export type UpdateClientNoteApiArg = {
  noteId: string;
  businessId: string;
  body: {
    text: string;
  };
};
export type DeleteClientNoteApiResponse = /** status 200 Success */ EmptyResponse;
export type DeleteClientNoteApiArg = {
  noteId: string;
  businessId: string;
};
export type SetContactNotesApiResponse = /** status 200 Success */ {
  /** A contact's general notes, such as imported ones. They have no author. */
  contactNotes: string | null;
};
export type SetContactNotesApiArg = {
  contactId: string;
  businessId: string;
  body: {
    /** Empty text removes the notes. */
    text: string;
  };
};
export type PayChargeApiResponse = /** status 200 Success */ PaymentResult;
export type PayChargeApiArg = {
  chargeId: string;
};
export type VoidChargeApiResponse = /** status 200 Success */ SaleDetail;
export type VoidChargeApiArg = {
  chargeId: string;
};
export type GetSalesSummaryApiResponse = /** status 200 Success */ SalesSummary;
export type GetSalesSummaryApiArg = {
  period: 'day' | 'week' | 'month';
  /** Any date of the period. Defaults to today in the business's time zone. */
  date?: string;
  businessId: string;
};
export type ListSalesApiResponse = /** status 200 Success */ {
  items: Sale[];
  nextCursor: string | null;
};
export type ListSalesApiArg = {
  cursor?: string;
  limit?: number;
  period: 'day' | 'week' | 'month';
  /** Any date of the period. Defaults to today in the business's time zone. */
  date?: string;
  businessId: string;
};
export type GetSaleApiResponse = /** status 200 Success */ SaleDetail;
export type GetSaleApiArg = {
  chargeId: string;
  businessId: string;
};
export type ExportSalesApiResponse = /** status 200 Success */ string;
export type ExportSalesApiArg = {
  startDate: string;
  /** Inclusive. */
  endDate: string;
  businessId: string;
};
export type GetPhotoApiResponse = /** status 200 Success */ string;
export type GetPhotoApiArg = {
  photoId: string;
  size: 'full' | 'thumbnail';
};
export type GetMemberScheduleApiResponse = /** status 200 Success */ MemberSchedule;
export type GetMemberScheduleApiArg = {
  staffId: string;
  businessId: string;
};
export type UpdateMemberScheduleApiResponse = /** status 200 Success */ MemberScheduleResult;
export type UpdateMemberScheduleApiArg = {
  staffId: string;
  businessId: string;
  body: {
    /** Null restores the business's hours. Omitted keeps the current value. */
    hours?: HoursInterval[] | null;
    /** Null restores every service, future ones included. Omitted keeps the current value. */
    serviceIds?: string[] | null;
  };
};
export type ListTimeOffApiResponse = /** status 200 Success */ {
  items: TimeOff[];
  nextCursor: string | null;
};
export type ListTimeOffApiArg = {
  cursor?: string;
  limit?: number;
  /** Omit for every member. */
  staffId?: string;
  businessId: string;
};
export type CreateTimeOffApiResponse = /** status 200 Success */ TimeOffResult;
export type CreateTimeOffApiArg = {
  businessId: string;
  body: {
    id: string;
    /** Only members see it. */
    label?: string;
    startDate: string;
    /** Inclusive. */
    endDate: string;
    /** HH:MM at the business on `startDate`. Defaults to the start of that day. */
    startTime?: string;
    /** HH:MM at the business on `endDate`. Defaults to the end of that day. */
    endTime?: string;
    staffId: string;
  };
};
export type DeleteTimeOffApiResponse = /** status 200 Success */ EmptyResponse;
export type DeleteTimeOffApiArg = {
  timeOffId: string;
  businessId: string;
};
export type ListClosuresApiResponse = /** status 200 Success */ {
  items: TimeOff[];
  nextCursor: string | null;
};
export type ListClosuresApiArg = {
  cursor?: string;
  limit?: number;
  businessId: string;
};
export type CreateClosureApiResponse = /** status 200 Success */ TimeOffResult;
export type CreateClosureApiArg = {
  businessId: string;
  body: {
    id: string;
    /** Only members see it. */
    label?: string;
    startDate: string;
    /** Inclusive. */
    endDate: string;
    /** HH:MM at the business on `startDate`. Defaults to the start of that day. */
    startTime?: string;
    /** HH:MM at the business on `endDate`. Defaults to the end of that day. */
    endTime?: string;
  };
};
export type DeleteClosureApiResponse = /** status 200 Success */ EmptyResponse;
export type DeleteClosureApiArg = {
  closureId: string;
  businessId: string;
};
export type ProblemCode =
  | 'invalid_input'
  | 'unauthenticated'
  | 'permission_denied'
  | 'not_found'
  | 'payload_too_large'
  | 'id_conflict'
  | 'name_required'
  | 'photo_invalid'
  | 'rate_limited'
  | 'internal_error'
  | 'service_unavailable'
  | 'invite_invalid'
  | 'invite_required'
  | 'code_invalid'
  | 'code_expired'
  | 'code_locked'
  | 'phone_sign_in_unavailable'
  | 'code_delivery_failed'
  | 'service_inactive'
  | 'own_business'
  | 'category_locked'
  | 'service_limit_reached'
  | 'photo_limit_reached'
  | 'review_requires_visit'
  | 'review_replacement_unconfirmed'
  | 'charge_expired'
  | 'charge_already_paid'
  | 'charge_cancelled'
  | 'charge_for_another_customer'
  | 'reward_unavailable'
  | 'booking_not_chargeable'
  | 'booking_already_charged'
  | 'charge_not_paid'
  | 'charge_not_latest'
  | 'void_period_expired'
  | 'slot_taken'
  | 'outside_hours'
  | 'start_not_bookable'
  | 'staff_not_bookable'
  | 'booking_limit_reached'
  | 'booking_already_started'
  | 'booking_not_started'
  | 'booking_not_changeable'
  | 'staff_inactive'
  | 'staff_has_bookings'
  | 'staff_has_app'
  | 'team_full'
  | 'already_member'
  | 'owner_cannot_leave'
  | 'not_team_invite'
  | 'contact_duplicate'
  | 'contact_has_bookings'
  | 'import_not_utf8'
  | 'import_malformed'
  | 'import_name_column_missing'
  | 'import_too_many_rows';
export type Problem = {
  type: string;
  title: string;
  status: number;
  code: ProblemCode;
  detail: string;
  errors?: {
    path: string;
    message: string;
  }[];
  retryAfterSeconds?: number;
  /** The existing record that caused the refusal. */
  conflict?: {
    id: string;
    name: string;
  };
};
export type AccountDeletionPreview = {
  /** The businesses that the caller owns. Deletion closes them and erases their contacts. */
  closingBusinesses: {
    id: string;
    name: string;
    /** Bookings that would be cancelled with notice. */
    upcomingBookingCount: number;
  }[];
  /** The businesses where the caller would become a member without the app. */
  leavingBusinesses: {
    id: string;
    name: string;
  }[];
  /** The caller's own bookings that would be cancelled. */
  upcomingBookingCount: number;
  /** The visits towards a next reward on all cards, which would be lost. */
  visitCount: number;
  /** The available rewards that would be lost. */
  rewardCount: number;
};
export type EmptyResponse = {};
export type Role = 'customer' | 'owner' | 'staff';
export type Category =
  | 'barber'
  | 'salon'
  | 'nails'
  | 'spa'
  | 'other_frequent'
  | 'doctor'
  | 'dentist'
  | 'other_occasional';
export type Permission = 'charge' | 'agenda' | 'clients' | 'sales' | 'notes' | 'team';
export type Membership = {
  businessId: string;
  businessName: string;
  category: Category;
  timeZone: string;
  staffId: string;
  isOwner: boolean;
  permissions: Permission[];
};
export type Account = {
  id: string;
  name: string | null;
  photoUrl: string | null;
  role: Role | null;
  remindersEnabled: boolean;
  memberships: Membership[];
  email: string | null;
  phone: string | null;
};
export type User = {
  id: string;
  name: string | null;
  photoUrl: string | null;
  role: Role | null;
  remindersEnabled: boolean;
  memberships: Membership[];
};
export type BookingStatus = 'booked' | 'rescheduled' | 'cancelled' | 'done' | 'no_show';
export type Service = {
  id: string;
  name: string;
  priceCents: number;
  minutes: number;
};
export type BookingBusiness = {
  id: string;
  name: string;
  category: Category;
  address: string;
  lat: number;
  lng: number;
  timeZone: string;
  /** The business has left Tenora and cannot be booked again. */
  isClosed: boolean;
};
export type Person = {
  id: string;
  name: string;
  photoUrl: string | null;
};
export type BookingClient = {
  id: string;
  name: string;
  photoUrl: string | null;
  kind: 'customer' | 'contact';
};
export type ChargeStatus = 'pending' | 'paid' | 'expired' | 'cancelled' | 'voided';
export type BookingDetails = {
  client: BookingClient;
  /** If true, `getClient` gives 404 for the client. */
  isClientDeleted: boolean;
  /** Its pending, expired or paid charge. */
  charge: {
    id: string;
    status: ChargeStatus;
  } | null;
  canCharge: boolean;
  /** What the caller can pass to `setBookingStatus` now. */
  settableStatuses: ('done' | 'no_show' | 'booked')[];
};
export type Booking = {
  id: string;
  staffId: string;
  start: string;
  end: string;
  status: BookingStatus;
  /** As they were when the booking was made. */
  services: Service[];
  totalCents: number;
  totalMinutes: number;
  businessId: string;
  business: BookingBusiness;
  /** `id` is the staffId. */
  staff: Person;
  serviceIds: string[];
  customerId: string | null;
  contactId: string | null;
  createdAt: string;
  /** The caller can move or cancel it now. */
  canChange: boolean;
  /** Only for members of the business. */
  details: BookingDetails | null;
};
export type HoursInterval = {
  /** 0 is Sunday. */
  weekday: number;
  open: string;
  /** At or before `open` means the next day. */
  close: string;
};
export type ProfileStaffMember = {
  id: string;
  displayName: string;
  photoUrl: string | null;
  acceptsBookings: boolean;
};
export type BusinessProfile = {
  id: string;
  name: string;
  category: Category;
  address: string;
  lat: number;
  lng: number;
  timeZone: string;
  hours: HoursInterval[];
  /** Active services, in menu order. */
  services: Service[];
  /** Active members, in team order. */
  staff: ProfileStaffMember[];
};
export type OpenStatus = {
  isOpen: boolean;
  /** Null when closed, or open around the clock. */
  closesAt: string | null;
  /** Null when open, or closed for the next year. */
  opensAt: string | null;
};
export type BusinessLabel = {
  id: string;
  name: string;
  category: Category;
};
export type Reward = {
  id: string;
  capCents: number;
};
export type Card = {
  businessId: string;
  business: BusinessLabel;
  count: number;
  status: 'active' | 'expired';
  lastVisitAt: string;
  expiresAt: string;
  /** Available rewards, oldest first. */
  rewards: Reward[];
};
export type BusinessSummary = {
  id: string;
  name: string;
  category: Category;
  address: string;
  /** 0 when `ratingCount` is 0. */
  ratingAvg: number;
  ratingCount: number;
  /** Null when the request has no `lat` and `lng`. */
  distanceMeters: number | null;
  openStatus: OpenStatus;
  /** The thumbnail of the first photo. */
  coverUrl: string | null;
  /** The caller's card. Null before the first visit. */
  card: Card | null;
  isFavourite: boolean;
};
export type NotificationType =
  | 'booking_created'
  | 'booking_moved'
  | 'booking_cancelled'
  | 'charge_voided'
  | 'booking_reminder'
  | 'card_expiry';
export type Notification = {
  id: string;
  type: NotificationType;
  title: string;
  body: string;
  businessId: string;
  /** What a tap opens: a booking by its id, or the caller's card by its business's id. */
  target: {
    kind: 'booking' | 'card';
    id: string;
  };
  isRead: boolean;
  createdAt: string;
};
export type Slot = {
  start: string;
  /** Who would take the booking now. */
  staffId: string;
};
export type SlotList = {
  items: Slot[];
  /** When `items` is empty, the next day with a slot, if there is one. Otherwise null. */
  nextAvailableDate: string | null;
};
export type DayAvailability = {
  date: string;
  isAvailable: boolean;
  /** `closed`: nobody chosen works in the rest of that day, or it is past or too far ahead. */
  status: 'available' | 'full' | 'closed';
};
export type Availability = {
  items: DayAvailability[];
  /** The first day with a slot on or after `startDate`, even if it is after `endDate`. */
  nextAvailableDate: string | null;
  /** In the business's time zone. */
  today: string;
  lastBookableDate: string;
  /** Members who can be booked for these services, in team order. `id` is the staffId. */
  staff: Person[];
};
export type PayOutcome =
  'reward_redeemed' | 'below_minimum' | 'already_counted_today' | 'reward_earned' | 'visit_added';
export type CardHistoryEntry = {
  chargeId: string;
  paidAt: string;
  outcome: PayOutcome;
  services: Service[];
  amountCents: number;
  discountCents: number;
  staffId: string;
  staffName: string;
};
export type RedeemableReward = {
  id: string;
  capCents: number;
  customer: Person;
};
export type ChargeDetails = {
  staffId: string;
  staffName: string;
  /** The payer, or the only customer who may pay. */
  customer: Person | null;
  contact: {
    id: string;
    name: string;
  } | null;
  rewardId: string | null;
  bookingId: string | null;
  outcome: PayOutcome | null;
  /** The payer's count after payment. */
  cardCount: number | null;
  createdAt: string;
  paidAt: string | null;
};
export type Charge = {
  id: string;
  business: BusinessLabel;
  services: Service[];
  subtotalCents: number;
  discountCents: number;
  amountCents: number;
  status: ChargeStatus;
  /** A duration, so that a countdown does not depend on the phone's clock. */
  expiresInSeconds: number;
  /** Only for members with the charge permission. */
  details: ChargeDetails | null;
};
export type FavouriteState = {
  businessId: string;
  isFavourite: boolean;
};
export type Review = {
  id: string;
  stars: number;
  /** Empty when the author gave only stars. */
  text: string;
  createdAt: string;
  /** A first name and an initial. Null where reviews are anonymous. */
  authorName: string | null;
  authorPhotoUrl: string | null;
  /** Whether the caller wrote it. */
  isOwn: boolean;
};
export type ReviewToReplace = {
  id: string;
  businessId: string;
  businessName: string;
};
export type BusinessPhoto = {
  id: string;
  thumbnailUrl: string;
  fullUrl: string;
};
export type BusinessStaffMember = {
  id: string;
  displayName: string;
  photoUrl: string | null;
  acceptsBookings: boolean;
  /** The active services that this member performs. */
  serviceIds: string[];
};
export type BusinessDetail = {
  id: string;
  name: string;
  category: Category;
  address: string;
  /** 0 when `ratingCount` is 0. */
  ratingAvg: number;
  ratingCount: number;
  /** Null when the request has no `lat` and `lng`. */
  distanceMeters: number | null;
  openStatus: OpenStatus;
  /** The thumbnail of the first photo. */
  coverUrl: string | null;
  /** The caller's card. Null before the first visit. */
  card: Card | null;
  isFavourite: boolean;
  lat: number;
  lng: number;
  timeZone: string;
  hours: HoursInterval[];
  canReview: boolean;
  /** Whether reviews here show no name or photo. */
  isReviewAnonymous: boolean;
  /** The caller's review of this business. */
  ownReview: Review | null;
  /** The caller's review elsewhere in this category, which a review here removes. */
  reviewToReplace: ReviewToReplace | null;
  photos: BusinessPhoto[];
  /** Active services, in menu order. */
  services: Service[];
  /** Active members, in team order. */
  staff: BusinessStaffMember[];
  /** The number of reviews with 1, 2, 3, 4 and 5 stars. */
  starCounts: number[];
  /** The newest few. `listReviews` has all of them. */
  reviews: Review[];
};
export type SettingsService = {
  id: string;
  name: string;
  priceCents: number;
  minutes: number;
  active: boolean;
};
export type BusinessSettings = {
  id: string;
  name: string;
  category: Category;
  address: string;
  lat: number;
  lng: number;
  timeZone: string;
  hours: HoursInterval[];
  /** True after the first visit. */
  isCategoryLocked: boolean;
  /** Active and inactive services, in menu order. */
  services: SettingsService[];
  /** The first photo is the cover. */
  photos: BusinessPhoto[];
};
export type AgendaMember = {
  id: string;
  displayName: string;
  photoUrl: string | null;
  active: boolean;
  acceptsBookings: boolean;
};
export type AgendaRange = {
  startMinute: number;
  endMinute: number;
};
export type AgendaDay = {
  date: string;
  /** `openRanges` is empty. */
  isClosed: boolean;
  /** Opening hours without closures. */
  openRanges: AgendaRange[];
  /** In the order of the agenda's `staff`. Each member's hours inside `openRanges`, without time off. */
  staff: {
    staffId: string;
    workingRanges: AgendaRange[];
  }[];
};
export type AgendaBooking = {
  id: string;
  staffId: string;
  start: string;
  end: string;
  status: BookingStatus;
  /** As they were when the booking was made. */
  services: Service[];
  totalCents: number;
  totalMinutes: number;
  client: BookingClient;
  isPaid: boolean;
};
export type TimeOff = {
  id: string;
  /** Null for a closure of the whole business. */
  staffId: string | null;
  /** Can be empty. */
  label: string;
  start: string;
  /** Exclusive. */
  end: string;
  startDate: string;
  /** The last day that it covers, in whole or in part. */
  endDate: string;
  isAllDay: boolean;
};
export type Agenda = {
  timeZone: string;
  /** With the business's offset, for the now line. */
  now: string;
  today: string;
  /** Weekly opening hours, to mark closed days outside `days`. */
  hours: HoursInterval[];
  /** In team order: active members, and deactivated ones who have a booking in the range. */
  staff: AgendaMember[];
  days: AgendaDay[];
  /** Every booking that overlaps the range, by start, except cancelled ones. One that runs past midnight belongs to both days. A no-show can overlap another booking. */
  bookings: AgendaBooking[];
  /** Members' time off and blocked time that overlaps the range. */
  timeOff: TimeOff[];
  closures: TimeOff[];
};
export type Session = {
  token: string;
  user: User;
};
export type ValidInvite = {
  code: string;
  isTeamInvite: boolean;
  businessName: string | null;
};
export type Invite = {
  code: string;
  createdAt: string;
};
export type InviteList = {
  items: Invite[];
  usedCount: number;
};
export type JoinedTeam = {
  businessId: string;
  user: User;
};
export type TeamInvite = {
  /** Only for the member who issued it, and the owner. */
  code: string | null;
  expiresAt: string;
};
export type TeamMember = {
  id: string;
  displayName: string;
  photoUrl: string | null;
  isOwner: boolean;
  hasApp: boolean;
  active: boolean;
  acceptsBookings: boolean;
  permissions: Permission[];
  pendingInvite: TeamInvite | null;
  /** Must be 0 before deactivation. */
  upcomingBookingCount: number;
  /** Whether the caller can edit this member. The owner's access never changes. */
  canEdit: boolean;
  /** Whether the caller can issue an invite for this member. */
  canInvite: boolean;
};
export type ClientKind = 'customer' | 'contact';
export type ClientName = {
  id: string;
  name: string;
  photoUrl: string | null;
  kind: ClientKind;
};
export type ClientSummary = {
  id: string;
  name: string;
  photoUrl: string | null;
  kind: ClientKind;
  /** The latest paid charge. */
  lastVisitAt: string | null;
};
export type ClientBooking = {
  id: string;
  start: string;
  end: string;
  services: Service[];
  staffId: string;
  staffName: string;
};
export type ClientDetail = {
  id: string;
  name: string;
  photoUrl: string | null;
  kind: ClientKind;
  /** The latest paid charge. */
  lastVisitAt: string | null;
  firstVisitAt: string | null;
  /** Paid charges, whether or not they counted on the card. */
  visitCount: number;
  noShowCount: number;
  /** Null without the sales permission. */
  totalSpentCents: number | null;
  /** Null for a contact, and before the first visit. */
  card: Card | null;
  /** Soonest first, at most 100. */
  upcomingBookings: ClientBooking[];
};
export type ClientVisit = {
  chargeId: string;
  paidAt: string;
  serviceNames: string[];
  staffName: string;
  /** Null for a contact, who has no card. */
  outcome: PayOutcome | null;
  usedReward: boolean;
  /** Null without the sales permission. */
  amountCents: number | null;
};
export type ImportRefusalReason =
  | 'name_missing'
  | 'name_too_long'
  | 'notes_too_long'
  | 'phone_invalid'
  | 'phone_rounded'
  | 'cells_misaligned';
export type ImportedRow = {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  name: string;
  /** E.164, or the text of the cell in a refused row. */
  phone: string | null;
  status: 'added' | 'duplicate' | 'refused';
  refusalReason: ImportRefusalReason | null;
  /** Matched by phone number, or by name when the row has none. */
  duplicateOf: {
    name: string;
    /** An earlier row, or null for an existing contact. */
    rowNumber: number | null;
  } | null;
};
export type ContactImport = {
  addedCount: number;
  duplicateCount: number;
  refusedCount: number;
  /** Headers whose data is left out. Without the notes permission, that includes notes and further phone numbers. */
  ignoredColumns: string[];
  /** Every row that is not empty, in file order. */
  rows: ImportedRow[];
};
export type Contact = {
  id: string;
  name: string;
  /** E.164. */
  phone: string | null;
};
export type ClientNote = {
  id: string;
  text: string;
  authorStaffId: string;
  authorName: string;
  createdAt: string;
  editedAt: string | null;
};
export type PaymentResult = {
  outcome: PayOutcome;
  /** The card immediately after this payment. */
  card: Card;
  charge: Charge;
  staffId: string;
  staffName: string;
  hasRedeemedReward: boolean;
  earnedCapCents: number | null;
};
export type SaleDetail = {
  /** The charge's id. */
  id: string;
  status: 'paid' | 'voided';
  paidAt: string;
  clientKind: 'customer' | 'contact' | 'walk_in';
  /** Null for a walk-in, and for a customer whose only visit was voided. */
  client: Person | null;
  staffId: string;
  staffName: string;
  services: Service[];
  subtotalCents: number;
  /** Above 0 when a reward was redeemed. */
  discountCents: number;
  amountCents: number;
  /** If true, `getClient` gives 404 for the client. */
  isClientDeleted: boolean;
  enteredByName: string;
  bookingId: string | null;
  /** The effect on the customer's card. */
  outcome: PayOutcome | null;
  voidedAt: string | null;
  voidedByName: string | null;
  canVoid: boolean;
  /** The problem code that voiding would give. Null if canVoid or already voided. */
  voidRefusal: ('permission_denied' | 'void_period_expired' | 'charge_not_latest' | null) | null;
};
export type SalesPeriod = 'day' | 'week' | 'month';
export type SalesBucket = {
  start: string;
  totalCents: number;
  saleCount: number;
};
export type StaffSalesTotal = {
  staffId: string;
  displayName: string;
  photoUrl: string | null;
  totalCents: number;
  saleCount: number;
};
export type ServiceSalesTotal = {
  /** Null for the sales without a service. */
  serviceId: string | null;
  name: string | null;
  totalCents: number;
  saleCount: number;
};
export type SalesSummary = {
  period: SalesPeriod;
  startDate: string;
  /** Inclusive. */
  endDate: string;
  /** The first date of the previous period. */
  previousDate: string;
  /** The first date of the next period, or null while that is in the future. */
  nextDate: string | null;
  /** Whether the period contains the current time. */
  isInProgress: boolean;
  totalCents: number;
  saleCount: number;
  averageCents: number;
  redeemedRewardCount: number;
  /** The value of the redeemed rewards; not part of totalCents. */
  discountCents: number;
  /** The previous period's total; only up to the same day and time if isInProgress. */
  previousTotalCents: number;
  /** Against previousTotalCents. Null when that is 0 or the period is in the future. */
  changePercent: number | null;
  /** Every hour of a day (23 to 25), or every day of a week or month. */
  buckets: SalesBucket[];
  /** By the member who served, largest first. */
  byStaff: StaffSalesTotal[];
  /** Largest first. A sale's amount is split in proportion to its services' prices. */
  byService: ServiceSalesTotal[];
};
export type Sale = {
  /** The charge's id. */
  id: string;
  status: 'paid' | 'voided';
  paidAt: string;
  clientKind: 'customer' | 'contact' | 'walk_in';
  /** Null for a walk-in, and for a customer whose only visit was voided. */
  client: Person | null;
  staffId: string;
  staffName: string;
  services: Service[];
  subtotalCents: number;
  /** Above 0 when a reward was redeemed. */
  discountCents: number;
  amountCents: number;
};
export type MemberSchedule = {
  staffId: string;
  displayName: string;
  /** Null means `businessHours`. Only the part inside `businessHours` has slots. */
  hours: HoursInterval[] | null;
  /** Null means every service. */
  serviceIds: string[] | null;
  businessHours: HoursInterval[];
  /** The business's active services, in menu order. */
  services: Service[];
  /** The caller can change `hours` and `serviceIds`. */
  canEdit: boolean;
};
export type MemberScheduleResult = {
  staffId: string;
  displayName: string;
  /** Null means `businessHours`. Only the part inside `businessHours` has slots. */
  hours: HoursInterval[] | null;
  /** Null means every service. */
  serviceIds: string[] | null;
  businessHours: HoursInterval[];
  /** The business's active services, in menu order. */
  services: Service[];
  /** The caller can change `hours` and `serviceIds`. */
  canEdit: boolean;
  /** Bookings that conflict with the change, soonest first. None of them was changed. */
  affectedBookings: Booking[];
};
export type TimeOffResult = {
  id: string;
  /** Null for a closure of the whole business. */
  staffId: string | null;
  /** Can be empty. */
  label: string;
  start: string;
  /** Exclusive. */
  end: string;
  startDate: string;
  /** The last day that it covers, in whole or in part. */
  endDate: string;
  isAllDay: boolean;
  /** Bookings that conflict with the change, soonest first. None of them was changed. */
  affectedBookings: Booking[];
};
export const {
  useDeleteAccountMutation,
  useUpdateAccountMutation,
  useCreateBookingMutation,
  useMoveBookingMutation,
  useCancelBookingMutation,
  useSetBookingStatusMutation,
  useCreateBusinessMutation,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useCreateChargeMutation,
  useCancelChargeMutation,
  useRecordChargeMutation,
  useAddFavouriteMutation,
  useRemoveFavouriteMutation,
  useUpdateBusinessMutation,
  useSaveReviewMutation,
  useDeleteReviewMutation,
  useSetAccountPhotoMutation,
  useRemoveAccountPhotoMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignOutMutation,
  useRedeemInviteMutation,
  useCreateBusinessInviteMutation,
  useJoinTeamMutation,
  useLeaveTeamMutation,
  useAddTeamMemberMutation,
  useOrderTeamMutation,
  useUpdateTeamMemberMutation,
  useDeactivateTeamMemberMutation,
  useReactivateTeamMemberMutation,
  useIssueTeamInviteMutation,
  useRevokeTeamInviteMutation,
  useCreateServiceMutation,
  useUpdateServiceMutation,
  useReorderServicesMutation,
  useAddBusinessPhotoMutation,
  useReorderBusinessPhotosMutation,
  useDeleteBusinessPhotoMutation,
  usePreviewContactImportMutation,
  useImportContactsMutation,
  useCreateContactMutation,
  useUpdateContactMutation,
  useDeleteContactMutation,
  useCreateClientNoteMutation,
  useUpdateClientNoteMutation,
  useDeleteClientNoteMutation,
  useSetContactNotesMutation,
  usePayChargeMutation,
  useVoidChargeMutation,
  useUpdateMemberScheduleMutation,
  useCreateTimeOffMutation,
  useDeleteTimeOffMutation,
  useCreateClosureMutation,
  useDeleteClosureMutation,
} = injectedRtkApi;
