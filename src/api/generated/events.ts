// Generated from server/openapi.json by `npm run api:generate`.
export type RealtimeEvents = {
  'charge:paid': { chargeId: string };
  'charge:changed': { chargeId: string };
  'booking:changed': { bookingId: string; businessId: string };
  'schedule:changed': { businessId: string };
  'notification:created': { notificationId: string };
  push: { title: string; body: string };
};
