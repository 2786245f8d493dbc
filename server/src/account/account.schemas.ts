import { z } from 'zod';
import { nameSchema } from '../http/input-schemas.js';
import { EMPTY_BODY_MESSAGE, hasAnyField } from '../http/partial-body.js';
import { roleSchema, userSchema } from '../users/users.schemas.js';

export const accountSchema = userSchema
  .extend({ email: z.string().nullable(), phone: z.string().nullable() })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export const updateAccountSchema = z
  .object({ name: nameSchema, role: roleSchema, remindersEnabled: z.boolean() })
  .partial()
  .refine(hasAnyField, EMPTY_BODY_MESSAGE);
export type UpdateAccountRequest = z.infer<typeof updateAccountSchema>;
