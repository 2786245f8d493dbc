import { randomUUID } from 'node:crypto';
import { requireBody } from '../api-client.js';
import type { DevAccount } from '../dev-accounts.js';
import type { DemoBusiness } from './demo-business.js';
import { CUSTOMER_COUNT } from './neighbourhood.js';
import { getPersonName } from './people.js';
import { getCyclicItem } from './seeded-random.js';

const CONTACT_COUNT = 40;
/** The first customers of the neighbourhood, who visit often enough to earn rewards. */
export const REGULAR_COUNT = 16;

const NOTES = [
  'Number 2 on the sides, scissors on top. Keep the fringe long.',
  'Sensitive skin on the neck. No alcohol aftershave.',
  'Prefers a quiet appointment.',
  'Growing the beard out for a wedding, so only tidy the edges.',
  'Double crown. Leave extra length there.',
  'Usually runs ten minutes late.',
];

export interface NorthsideClients {
  regulars: DevAccount[];
  occasionalCustomers: DevAccount[];
  contactIds: string[];
}

export function getNoteText(noteIndex: number): string {
  return getCyclicItem(NOTES, noteIndex);
}

export async function createNote(
  shop: DemoBusiness,
  clientId: string,
  text: string,
): Promise<void> {
  await shop.postResource(`clients/${clientId}/notes`, { id: randomUUID(), text });
}

export async function createNorthsideClients(
  shop: DemoBusiness,
  customers: DevAccount[],
): Promise<NorthsideClients> {
  const contactIds = Array.from({ length: CONTACT_COUNT }, () => randomUUID());
  for (const [index, id] of contactIds.entries()) {
    // 555-0100 to 555-0199 are reserved for fiction.
    const phone = index % 5 === 4 ? undefined : `+17185550${100 + index}`;
    await shop.postResource('contacts', { id, name: getPersonName(CUSTOMER_COUNT + index), phone });
    if (index % 7 === 0) await createNote(shop, id, getNoteText(index));
    if (index % 10 === 0) {
      const text = 'Books by phone. Call the day before to confirm.';
      await requireBody(shop.owner.api.put(`${shop.url}/contacts/${id}/notes`, { text }));
    }
  }
  return {
    regulars: customers.slice(0, REGULAR_COUNT),
    occasionalCustomers: customers.slice(REGULAR_COUNT),
    contactIds,
  };
}
