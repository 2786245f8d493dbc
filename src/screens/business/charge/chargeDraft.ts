import type { UseFormReturn } from 'react-hook-form';
import type { Booking, CreateChargeApiArg, RedeemableReward, Service } from '@/api/generated';
import type { AmountEntry } from './amountEntry';

export type Payer =
  | { kind: 'scanner' }
  | { kind: 'rewardHolder'; reward: RedeemableReward }
  | { kind: 'contact'; contact: { id: string; name: string } }
  | { kind: 'walkIn' };

export const SCANNER: Payer = { kind: 'scanner' };

export interface ChargeDraft {
  amount: AmountEntry;
  services: Service[];
  payer: Payer;
  /** Null leaves it to the server: the booking's member, otherwise the caller. */
  staffId: string | null;
}

/** Each part of the form watches only its own field, so a keypad press re-renders only the amount. */
export type ChargeDraftForm = UseFormReturn<ChargeDraft>;

/** The fields of a create request that do not identify the attempt or the business. */
export type ChargeFields = Omit<CreateChargeApiArg['body'], 'id' | 'businessId'>;

export function createChargeDraft(booking?: Booking): ChargeDraft {
  const client = booking?.details?.client;
  return {
    amount: { cents: booking?.totalCents ?? 0, isTyped: false },
    services: booking?.services ?? [],
    payer: client?.kind === 'contact' ? { kind: 'contact', contact: client } : SCANNER,
    staffId: null,
  };
}

export function toChargeFields({ amount, services, payer, staffId }: ChargeDraft): ChargeFields {
  return {
    subtotalCents: amount.cents,
    serviceIds: services.map(({ id }) => id),
    staffId: staffId ?? undefined,
    rewardId: payer.kind === 'rewardHolder' ? payer.reward.id : undefined,
    contactId: payer.kind === 'contact' ? payer.contact.id : undefined,
    isWalkIn: payer.kind === 'walkIn' || undefined,
  };
}

/** Returns `firstServices`, then the services of `otherServices` with another id. */
export function mergeServices(firstServices: Service[], otherServices: Service[]): Service[] {
  return [...firstServices, ...otherServices.filter((other) => !hasService(firstServices, other))];
}

export function hasService(services: Service[], service: Service): boolean {
  return services.some(({ id }) => id === service.id);
}
