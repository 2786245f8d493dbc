import { expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { createBookedScenario } from '../support/booking-fixtures.js';
import { requestContact } from '../support/client-fixtures.js';
import { createBusinessFixture } from '../support/fixtures.js';
import { createChargeFixture } from '../support/loyalty-fixtures.js';
import { requestSale } from '../support/sales-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it("sets isClientDeleted on a deleted contact's sale", async () => {
  const business = await createBusinessFixture(server);
  const { api } = business.owner;
  const { id: contactId } = await requireBody(requestContact(business, {}));
  const charge = await createChargeFixture(business, 2500, { contactId });

  await requireBody(api.delete(`/businesses/${business.id}/contacts/${contactId}`));

  const { body } = await requestSale(business, charge.id);
  expect(body.isClientDeleted).toBe(true);
});

it("sets isClientDeleted on a deleted customer's booking", async () => {
  const { business, customer, bookingUrl } = await createBookedScenario(server);

  await requireBody(customer.api.delete('/me'));

  const { body } = await business.owner.api.get(bookingUrl);
  expect(body.details.isClientDeleted).toBe(true);
});
