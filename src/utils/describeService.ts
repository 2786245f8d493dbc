import type { Service } from '@/api/generated';
import { formatMinutes } from './dates';
import { formatPrice } from './money';
import { joinDetails } from './text';

/** "30 min · $28" */
export function describeService({
  minutes,
  priceCents,
}: Pick<Service, 'minutes' | 'priceCents'>): string {
  return joinDetails(formatMinutes(minutes), formatPrice(priceCents));
}
