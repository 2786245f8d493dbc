import type { Service } from '@/api/generated';

export function sumServices(services: Service[]): { totalCents: number; totalMinutes: number } {
  return {
    totalCents: services.reduce((sum, { priceCents }) => sum + priceCents, 0),
    totalMinutes: services.reduce((sum, { minutes }) => sum + minutes, 0),
  };
}
