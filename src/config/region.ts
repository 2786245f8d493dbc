import { getLocales } from 'expo-localization';
import type { DistanceUnit } from '@/utils/distance';

/** The phone's region, with which the server reads phone numbers in a national format. */
export function getRegionCode(): string | undefined {
  return getLocales()[0].regionCode ?? undefined;
}

export function getDistanceUnit(): DistanceUnit {
  return getLocales()[0].measurementSystem === 'metric' ? 'km' : 'mi';
}
