import { z } from 'zod';
import { idSchema } from '../http/input-schemas.js';
import { idOutput, instantOutput } from '../http/output-schemas.js';
import { createPageQuerySchema, createPageSchema, instantKeySchema } from '../http/pagination.js';
import { NOTIFICATION_TYPES } from './notification-type.js';

export const inboxSelectorSchema = z.object({
  businessId: idSchema
    .optional()
    .describe(
      "Selects the caller's notifications at this business. Omit it for the customer side.",
    ),
});
export type InboxSelector = z.infer<typeof inboxSelectorSchema>;

export const notificationsQuerySchema = createPageQuerySchema(instantKeySchema).extend(
  inboxSelectorSchema.shape,
);
export type NotificationsQuery = z.infer<typeof notificationsQuerySchema>;

const notificationSchema = z
  .object({
    id: idOutput,
    type: z.enum(NOTIFICATION_TYPES).meta({ id: 'NotificationType' }),
    title: z.string(),
    body: z.string(),
    businessId: idOutput,
    target: z
      .object({ kind: z.enum(['booking', 'card']), id: idOutput })
      .describe(
        "What a tap opens: a booking by its id, or the caller's card by its business's id.",
      ),
    isRead: z.boolean(),
    createdAt: instantOutput,
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = createPageSchema(notificationSchema);

export const unreadCountSchema = z.object({ unreadCount: z.int() });
export type UnreadCount = z.infer<typeof unreadCountSchema>;
