import { z } from 'zod';
import { nameSchema } from '../http/input-schemas.js';
import { roleSchema, userSchema } from '../users/users.schemas.js';

export const accountSchema = userSchema
  .extend({ email: z.string().nullable(), phone: z.string().nullable() })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export const updateAccountSchema = z
  .object({ name: nameSchema, role: roleSchema, remindersEnabled: z.boolean() })
  .partial()
  .refine(
    (changes) => Object.keys(changes).length > 0,
    'one of name, role and remindersEnabled is required',
  );
export type UpdateAccountRequest = z.infer<typeof updateAccountSchema>;
