import { z } from 'zod';
import { idOutput } from '../http/output-schemas.js';

export const deletionPreviewSchema = z
  .object({
    closingBusinesses: z
      .array(
        z.object({
          id: idOutput,
          name: z.string(),
          upcomingBookingCount: z.int().describe('Bookings that would be cancelled with notice.'),
        }),
      )
      .describe(
        'The businesses that the caller owns. Deletion closes them and erases their contacts.',
      ),
    leavingBusinesses: z
      .array(z.object({ id: idOutput, name: z.string() }))
      .describe('The businesses where the caller would become a member without the app.'),
    upcomingBookingCount: z.int().describe("The caller's own bookings that would be cancelled."),
    visitCount: z
      .int()
      .describe('The visits towards a next reward on all cards, which would be lost.'),
    rewardCount: z.int().describe('The available rewards that would be lost.'),
  })
  .meta({ id: 'AccountDeletionPreview' });
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;
