import { z } from 'zod';
import { originQuerySchema } from '../discovery/discovery.schemas.js';
import { idOutput } from '../http/output-schemas.js';
import { createPageQuerySchema, instantKeySchema } from '../http/pagination.js';

export const favouriteListQuerySchema = originQuerySchema.safeExtend(
  createPageQuerySchema(instantKeySchema).shape,
);
export type FavouriteListQuery = z.infer<typeof favouriteListQuerySchema>;

export const favouriteStateSchema = z
  .object({ businessId: idOutput, isFavourite: z.boolean() })
  .meta({ id: 'FavouriteState' });
export type FavouriteState = z.infer<typeof favouriteStateSchema>;
