import { z } from 'zod';
import { parsePhoneNumber } from '../http/phone-number.js';
import { createInvalidInputError } from '../http/problem.js';

/** A normalized e-mail address or E.164 phone number. */
export interface Identity {
  kind: 'email' | 'phone';
  target: string;
}

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email({ pattern: z.regexes.html5Email }));

export function parseEmailIdentity(path: string, email: string): Identity {
  const target = emailSchema.safeParse(email).data;
  if (!target) throw createInvalidInputError([{ path, message: 'must be an e-mail address' }]);
  return { kind: 'email', target };
}

export function parsePhoneIdentity(path: string, phone: string, regionCode?: string): Identity {
  return { kind: 'phone', target: parsePhoneNumber(path, phone, regionCode) };
}

export function parseTargetIdentity(target: string, regionCode?: string): Identity {
  return target.includes('@')
    ? parseEmailIdentity('target', target)
    : parsePhoneIdentity('target', target, regionCode);
}
