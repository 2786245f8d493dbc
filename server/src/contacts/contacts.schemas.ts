import { z } from 'zod';
import { idSchema, nameSchema } from '../http/input-schemas.js';
import { idOutput } from '../http/output-schemas.js';
import { phoneInputSchema, regionCodeSchema } from '../http/phone-number.js';

const contactPhoneSchema = phoneInputSchema
  .trim()
  .nullable()
  .optional()
  .describe(
    "Null or empty for none. Another contact's number gives contact_duplicate, with that contact as conflict.",
  );

export const createContactSchema = z.object({
  id: idSchema,
  name: nameSchema,
  phone: contactPhoneSchema,
  regionCode: regionCodeSchema.optional(),
});
export type CreateContactRequest = z.infer<typeof createContactSchema>;

export const updateContactSchema = createContactSchema
  .omit({ id: true })
  .partial()
  .refine(
    ({ name, phone }) => name !== undefined || phone !== undefined,
    'at least one of name and phone is required',
  );
export type UpdateContactRequest = z.infer<typeof updateContactSchema>;

export const contactSchema = z
  .object({ id: idOutput, name: z.string(), phone: z.string().nullable().describe('E.164.') })
  .meta({ id: 'Contact' });
export type Contact = z.infer<typeof contactSchema>;
