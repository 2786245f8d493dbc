import { randomUUID } from 'node:crypto';
import { BOOKING_DATE, toInstant } from '../support/booking-fixtures.js';
import { buildBusinessRequest } from '../support/fixtures.js';
import { PHOTO } from '../support/photo-fixtures.js';
import { COORDINATES, type ExampleTable } from './example-request.js';

export const CUSTOMER_EXAMPLES: ExampleTable = {
  getAccount: {},
  updateAccount: { body: { name: 'Sam Rivera', role: 'customer', remindersEnabled: false } },
  setAccountPhoto: { file: PHOTO },
  removeAccountPhoto: {},
  getAccountDeletionPreview: {},
  deleteAccount: {},
  signOut: {},
  listMyInvites: {},
  joinTeam: ({ codes }) => ({ body: { code: codes.teamInviteCode } }),
  createBusiness: () => ({ body: buildBusinessRequest() }),
  getTimeZoneOptions: { query: COORDINATES },

  'listBusinesses by distance': { query: { ...COORDINATES, category: 'barber' } },
  'listBusinesses by name': { query: { searchText: 'north' } },
  getBusiness: { query: COORDINATES },
  listFavourites: { query: COORDINATES },
  addFavourite: {},
  removeFavourite: {},
  listReviews: {},
  saveReview: ({ ids }) => ({ body: { stars: 4, text: 'Good', replacesReviewId: ids.reviewId } }),
  deleteReview: {},

  listSlots: ({ ids }) => ({
    query: { serviceIds: [ids.serviceId], staffId: ids.staffId, date: BOOKING_DATE },
  }),
  'listSlots for a move': ({ ids }) => ({
    query: { bookingId: ids.bookingId, date: BOOKING_DATE },
  }),
  getAvailability: ({ ids }) => ({ query: { serviceIds: [ids.serviceId], staffId: ids.staffId } }),
  'getAvailability for a move': ({ ids }) => ({ query: { bookingId: ids.bookingId } }),
  'createBooking for oneself': ({ ids }) => ({
    body: {
      id: randomUUID(),
      businessId: ids.businessId,
      serviceIds: [ids.serviceId],
      start: toInstant('11:00'),
      staffId: ids.staffId,
    },
  }),
  listMyBookings: { query: { period: 'upcoming' } },
  'getBooking as its customer': {},
  'moveBooking as its customer': { body: { start: toInstant('11:00') } },
  'cancelBooking as its customer': {},

  'getCharge as a scanner': {},
  payCharge: {},
  listCards: {},
  listCardHistory: {},

  'listNotifications of a customer': {},
  'countUnreadNotifications of a customer': {},
  'markAllNotificationsRead of a customer': { body: {} },
  markNotificationRead: {},
};
