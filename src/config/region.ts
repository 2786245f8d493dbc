import { getLocales } from 'expo-localization';

/** The phone's region, with which the server reads phone numbers in a national format. */
export function getRegionCode(): string | undefined {
  return getLocales()[0].regionCode ?? undefined;
}
