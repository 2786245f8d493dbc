import type { ServiceSnapshot } from '../database/tables/businesses.js';
import type { ServiceTotal } from './sales.schemas.js';

/** The sales that have the same list of services. */
interface ServiceGroup {
  services: ServiceSnapshot[];
  totalCents: number;
  saleCount: number;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Splits `totalCents` in proportion to `pricesCents`, or evenly if all are 0. The shares add up. */
export function apportionCents(totalCents: number, pricesCents: number[]): number[] {
  const weights = sumValues(pricesCents) > 0 ? pricesCents : pricesCents.map(() => 1);
  const getCumulativeCents = (shareCount: number): number =>
    Math.round((totalCents * sumValues(weights.slice(0, shareCount))) / sumValues(weights));
  return weights.map((_weight, index) => getCumulativeCents(index + 1) - getCumulativeCents(index));
}

function splitGroup({ services, totalCents, saleCount }: ServiceGroup): ServiceTotal[] {
  if (services.length === 0) return [{ serviceId: null, name: null, totalCents, saleCount }];
  const sharesCents = apportionCents(
    totalCents,
    services.map(({ priceCents }) => priceCents),
  );
  return services.map(({ id, name }, index) => ({
    serviceId: id,
    name,
    totalCents: sharesCents[index] ?? 0,
    saleCount,
  }));
}

/** A renamed service takes its name from the last of `groups` that contains it. */
export function calculateServiceTotals(groups: ServiceGroup[]): ServiceTotal[] {
  const totalsByServiceId = new Map<string | null, ServiceTotal>();
  for (const share of groups.flatMap(splitGroup)) {
    const total = totalsByServiceId.get(share.serviceId);
    totalsByServiceId.set(share.serviceId, {
      ...share,
      totalCents: share.totalCents + (total?.totalCents ?? 0),
      saleCount: share.saleCount + (total?.saleCount ?? 0),
    });
  }
  return [...totalsByServiceId.values()];
}
