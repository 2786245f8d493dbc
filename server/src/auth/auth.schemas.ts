import { z } from 'zod';
import { LIMITS } from '../http/limits.js';
import { phoneInputSchema, regionCodeSchema } from '../http/phone-number.js';
import { inviteCodeInputSchema } from '../invites/invites.schemas.js';
import { userSchema } from '../users/users.schemas.js';

const MAX_EMAIL_LENGTH = 254;

export const signInMethodsSchema = z.object({ isPhoneAvailable: z.boolean() });
export type SignInMethods = z.infer<typeof signInMethodsSchema>;

export const requestCodeSchema = z
  .object({
    email: z.string().max(MAX_EMAIL_LENGTH).optional(),
    phone: phoneInputSchema.optional(),
    regionCode: regionCodeSchema.optional(),
  })
  .refine(
    ({ email, phone }) => (email === undefined) !== (phone === undefined),
    'exactly one of email and phone is required',
  );
export type RequestCodeRequest = z.infer<typeof requestCodeSchema>;

export const sentCodeSchema = z.object({
  target: z.string().describe('The normalized address or number.'),
});
export type SentCode = z.infer<typeof sentCodeSchema>;

export const verifyCodeSchema = z.object({
  target: z.string().max(MAX_EMAIL_LENGTH),
  regionCode: regionCodeSchema.optional(),
  code: z
    .string()
    .overwrite((code) => code.replaceAll(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${LIMITS.oneTimeCodeLength}}$`)),
  inviteCode: inviteCodeInputSchema.optional(),
});
export type VerifyCodeRequest = z.infer<typeof verifyCodeSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
