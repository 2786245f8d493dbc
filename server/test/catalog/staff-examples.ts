import { randomUUID } from 'node:crypto';
import { BOOKING_DATE, toInstant } from '../support/booking-fixtures.js';
import { PHOTO } from '../support/photo-fixtures.js';
import { COORDINATES, type ExampleTable, HOURS } from './example-request.js';
import type { PopulatedBusiness } from './populated-business.js';

const CONTACTS_FILE = 'Name,Phone\nAva Stone,(212) 555-0143\n';
const DAYS_OFF = {
  startDate: BOOKING_DATE,
  endDate: BOOKING_DATE,
  startTime: '09:00',
  endTime: '12:00',
};

function buildBooking({ ids }: PopulatedBusiness, fields: object) {
  const { businessId, serviceId } = ids;
  return {
    body: {
      id: randomUUID(),
      businessId,
      serviceIds: [serviceId],
      start: toInstant('11:00'),
      ...fields,
    },
  };
}

function buildCharge({ ids }: PopulatedBusiness, fields: object) {
  return { body: { id: randomUUID(), businessId: ids.businessId, subtotalCents: 2500, ...fields } };
}

export const OWNER_EXAMPLES: ExampleTable = {
  getBusinessProfile: {},
  getBusinessSettings: {},
  updateBusiness: { body: { name: 'Northside Cuts', ...COORDINATES, hours: HOURS } },
  createService: () => ({
    body: { id: randomUUID(), name: 'Shave', priceCents: 2000, minutes: 30 },
  }),
  updateService: { body: { priceCents: 3000 } },
  reorderServices: ({ ids }) => ({ body: { serviceIds: [ids.serviceId] } }),
  addBusinessPhoto: () => ({ query: { id: randomUUID() }, file: PHOTO }),
  reorderBusinessPhotos: ({ ids }) => ({ body: { photoIds: [ids.photoId] } }),
  deleteBusinessPhoto: {},
  listBusinessInvites: {},
  createBusinessInvite: () => ({ query: { id: randomUUID() } }),
  'listNotifications of a business': ({ ids }) => ({ query: { businessId: ids.businessId } }),
  'countUnreadNotifications of a business': ({ ids }) => ({
    query: { businessId: ids.businessId },
  }),
  'markAllNotificationsRead of a business': ({ ids }) => ({ body: { businessId: ids.businessId } }),

  getAgenda: ({ business }) => ({
    query: { startDate: BOOKING_DATE, staffId: business.ownerStaffId },
  }),
  listMemberBookings: ({ business }) => ({ path: { staffId: business.ownerStaffId } }),
  'listSlots as staff': ({ ids }) => ({ query: { bookingId: ids.bookingId, date: BOOKING_DATE } }),
  'getAvailability as staff': ({ ids }) => ({ query: { bookingId: ids.bookingId } }),
  'createBooking for a contact': (fixture) =>
    buildBooking(fixture, { contactId: fixture.ids.contactId }),
  'createBooking for a client': (fixture) =>
    buildBooking(fixture, { customerId: fixture.ids.clientId }),
  'getBooking as staff': {},
  'moveBooking as staff': ({ ids }) => ({
    body: { start: toInstant('11:00'), staffId: ids.staffId },
  }),
  'cancelBooking as staff': {},
  setBookingStatus: ({ ids }) => ({
    path: { bookingId: ids.pastBookingId },
    body: { status: 'no_show' },
  }),

  getMemberSchedule: {},
  updateMemberSchedule: ({ ids }) => ({ body: { hours: HOURS, serviceIds: [ids.serviceId] } }),
  listTimeOff: ({ business }) => ({ query: { staffId: business.ownerStaffId } }),
  createTimeOff: ({ business }) => ({
    body: { id: randomUUID(), staffId: business.ownerStaffId, ...DAYS_OFF },
  }),
  deleteTimeOff: {},
  listClosures: {},
  createClosure: () => ({ body: { id: randomUUID(), label: 'Repairs', ...DAYS_OFF } }),
  deleteClosure: {},

  'createCharge with a reward': (fixture) => {
    const { serviceId, staffId, rewardId } = fixture.ids;
    return buildCharge(fixture, { serviceIds: [serviceId], staffId, rewardId });
  },
  'createCharge for a booking': (fixture) =>
    buildCharge(fixture, { bookingId: fixture.ids.bookingId }),
  'createCharge for a contact': (fixture) =>
    buildCharge(fixture, { contactId: fixture.ids.contactId }),
  'getCharge as staff': ({ ids }) => ({ path: { chargeId: ids.paidChargeId } }),
  cancelCharge: {},
  recordCharge: ({ ids }) => ({ body: { contactId: ids.contactId } }),
  voidCharge: ({ ids }) => ({ path: { chargeId: ids.paidChargeId } }),
  listUnpaidCharges: {},
  listRedeemableRewards: ({ ids }) => ({ query: { customerId: ids.clientId } }),

  getSalesSummary: { query: { period: 'week' } },
  listSales: { query: { period: 'week' } },
  getSale: ({ ids }) => ({ path: { chargeId: ids.paidChargeId } }),
  exportSales: { query: { startDate: '2027-01-01', endDate: '2027-02-01' } },

  searchClientNames: { query: { searchText: 'sam' } },
  listClients: {},
  getClient: {},
  listClientVisits: {},
  createContact: () => ({
    body: { id: randomUUID(), name: 'Ava Stone', phone: '(212) 555-0143', regionCode: 'US' },
  }),
  getContact: {},
  updateContact: { body: { name: 'Walt Reed' } },
  deleteContact: {},
  exportContacts: {},
  previewContactImport: { query: { regionCode: 'US' }, file: CONTACTS_FILE },
  importContacts: { query: { regionCode: 'US' }, file: CONTACTS_FILE },
  listClientNotes: {},
  createClientNote: () => ({ body: { id: randomUUID(), text: 'Number 2 on the sides' } }),
  updateClientNote: { body: { text: 'Prefers clippers' } },
  deleteClientNote: {},
  setContactNotes: { body: { text: 'Pays cash' } },

  listTeam: {},
  addTeamMember: () => ({ body: { id: randomUUID(), displayName: 'Theo', withInvite: true } }),
  orderTeam: ({ ids }) => ({ body: { staffIds: [ids.staffId] } }),
  updateTeamMember: { body: { displayName: 'Dani', permissions: ['team'] } },
  deactivateTeamMember: {},
  reactivateTeamMember: ({ ids }) => ({ path: { staffId: ids.inactiveStaffId } }),
  issueTeamInvite: {},
  revokeTeamInvite: {},
};

/** Operations that the owner cannot call. */
export const MEMBER_EXAMPLES: ExampleTable = { leaveTeam: {} };
