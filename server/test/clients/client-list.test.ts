import { describe, expect, it } from 'vitest';
import { createCustomerFixture, listClientNames } from '../support/client-fixtures.js';
import {
  createBusinessFixture,
  createContactFixture,
  createMemberFixture,
} from '../support/fixtures.js';
import { createChargeFixture, payNewCharge } from '../support/loyalty-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function createBusinessWithClients() {
  const business = await createBusinessFixture(server);
  await createCustomerFixture(server, business, 'Sam Ortiz');
  await createCustomerFixture(server, business, 'Álvaro Núñez');
  await createContactFixture(server, business, 'ben Cole');
  await createContactFixture(server, business, 'Walter Nunez');
  return business;
}

describe('client list', () => {
  it('sorts customers and contacts together, ignoring case and accents', async () => {
    const business = await createBusinessWithClients();

    expect(await listClientNames(business)).toEqual([
      'Álvaro Núñez',
      'ben Cole',
      'Sam Ortiz',
      'Walter Nunez',
    ]);
  });

  it.each([
    [{ searchText: ' NUNEZ ' }, ['Álvaro Núñez', 'Walter Nunez']],
    [{ searchText: '%' }, []],
    [{ kind: 'customer' }, ['Álvaro Núñez', 'Sam Ortiz']],
    [{ kind: 'contact', searchText: 'núñ' }, ['Walter Nunez']],
  ])('filters by %j', async (query, expectedNames) => {
    const business = await createBusinessWithClients();

    expect(await listClientNames(business, query)).toEqual(expectedNames);
  });

  it('pages through clients of the same name without repeating one', async () => {
    const business = await createBusinessFixture(server);
    const expectedIds = [
      (await createCustomerFixture(server, business, 'Sam')).id,
      await createContactFixture(server, business, 'Sam'),
      await createContactFixture(server, business, 'Sam'),
    ].toSorted();
    const url = `/businesses/${business.id}/clients`;

    const first = await business.owner.api.get(url, { limit: '2' });
    const second = await business.owner.api.get(url, { cursor: first.body.nextCursor });

    expect([...first.body.items, ...second.body.items].map(({ id }) => id)).toEqual(expectedIds);
    expect(second.body.nextCursor).toBeNull();
  });

  it('shows the last visit at this business only', async () => {
    const business = await createBusinessFixture(server);
    const customer = await createCustomerFixture(server, business, 'Ava');
    const contactId = await createContactFixture(server, business, 'Ben');
    await createContactFixture(server, business, 'Eli');
    server.clock.setNow('2027-02-03T10:00:00-05:00');
    await createChargeFixture(business, 2000, { contactId });
    await payNewCharge({ business: await createBusinessFixture(server), customer }, 2000);

    const { body } = await business.owner.api.get(`/businesses/${business.id}/clients`);

    expect(body.items.map((client) => client.lastVisitAt)).toEqual([
      '2027-02-01T08:00:00-05:00',
      '2027-02-03T10:00:00-05:00',
      null,
    ]);
  });

  it('finds a customer by their new name after a rename', async () => {
    const business = await createBusinessFixture(server);
    const customer = await createCustomerFixture(server, business, 'Sam Ortiz');

    await customer.api.patch('/me', { name: 'Sam Vidal' });

    expect(await listClientNames(business, { searchText: 'vidal' })).toEqual(['Sam Vidal']);
  });

  it("omits another business's clients", async () => {
    await createBusinessWithClients();

    expect(await listClientNames(await createBusinessFixture(server))).toEqual([]);
  });
});

describe('client name search', () => {
  it.each(['charge', 'agenda'] as const)(
    'gives a member with %s names only',
    async (permission) => {
      const business = await createBusinessFixture(server);
      const customer = await createCustomerFixture(server, business);
      const member = await createMemberFixture(server, business, [permission]);

      const { body } = await member.api.get(`/businesses/${business.id}/client-names`);

      expect(body.items).toEqual([
        { kind: 'customer', id: customer.id, name: 'Sam Ortiz', photoUrl: null },
      ]);
    },
  );
});
