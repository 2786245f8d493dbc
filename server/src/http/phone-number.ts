import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js';
import { createTextSchema } from './input-schemas.js';
import { createInvalidInputError } from './problem.js';

export const phoneInputSchema = createTextSchema(40);

export const regionCodeSchema = createTextSchema(3)
  .toUpperCase()
  .describe("ISO 3166-1 code of the phone's region, for numbers in a national format.");

/** Returns undefined when `phone` is not a possible number. */
export function findPhoneNumber(phone: string, regionCode?: string): PhoneNumber | undefined {
  const defaultCountry = regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
  const phoneNumber = parsePhoneNumberFromString(phone, { defaultCountry });
  return phoneNumber?.isPossible() ? phoneNumber : undefined;
}

/** Returns `phone` in E.164, or throws 400 for the request field `path`. */
export function parsePhoneNumber(path: string, phone: string, regionCode?: string): string {
  const e164 = findPhoneNumber(phone, regionCode)?.number;
  if (!e164)
    throw createInvalidInputError([
      { path, message: 'must be an international number, or a national number of regionCode' },
    ]);
  return e164;
}
