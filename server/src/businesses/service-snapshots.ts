import type { ServiceSnapshot } from '../database/tables/businesses.js';
import { createNotFoundError, ProblemError } from '../http/problem.js';

/** Copies the services of `serviceIds` out of one business's `catalog`, in the requested order. */
export function snapshotServices(
  catalog: (ServiceSnapshot & { active: boolean })[],
  serviceIds: string[],
): ServiceSnapshot[] {
  return serviceIds.map((serviceId) => {
    const service = catalog.find(({ id }) => id === serviceId);
    if (!service) throw createNotFoundError('serviceId', serviceId);
    if (!service.active)
      throw new ProblemError('service_inactive', `serviceId ${serviceId} is deactivated`);
    return {
      id: service.id,
      name: service.name,
      priceCents: service.priceCents,
      minutes: service.minutes,
    };
  });
}
