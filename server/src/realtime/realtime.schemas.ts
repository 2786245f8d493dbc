import { z } from 'zod';
import { idOutput } from '../http/output-schemas.js';

/** Payloads by event name. They carry ids; clients read the details through authorized routes. */
export const realtimeEventsSchema = z.object({
  'charge:paid': z.object({ chargeId: idOutput }),
  'charge:changed': z.object({ chargeId: idOutput }),
  'booking:changed': z.object({ bookingId: idOutput, businessId: idOutput }),
  'schedule:changed': z.object({ businessId: idOutput }),
  'notification:created': z.object({ notificationId: idOutput }),
  push: z.object({ title: z.string(), body: z.string() }),
});

export type RealtimeEvents = z.infer<typeof realtimeEventsSchema>;

/**
 * `user` and `session` rooms are joined at the handshake. Clients request the others: `business`
 * needs membership; `charges` (of a business) and `charge` need the charge permission.
 */
export type Room = `${'user' | 'session' | 'business' | 'charges' | 'charge'}:${string}`;

export function listChargeRooms(chargeId: string, businessId: string): Room[] {
  return [`charge:${chargeId}`, `charges:${businessId}`];
}
