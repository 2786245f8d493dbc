import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { charges } from '../../src/database/tables/loyalty.js';
import { EXPORT_BATCH_SIZE } from '../../src/sales/sales.service.js';
import {
  type BusinessFixture,
  createBusinessFixture,
  createContactFixture,
} from '../support/fixtures.js';
import { createChargeFixture } from '../support/loyalty-fixtures.js';
import { createSalesAt, createWalkInSale, voidCharge } from '../support/sales-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function requestExport({ id, owner }: BusinessFixture, endDate = '2027-02-28') {
  return owner.api.get(`/businesses/${id}/sales/export`, { startDate: '2027-02-01', endDate });
}

async function exportRows(business: BusinessFixture) {
  const { rawBody } = await requestExport(business);
  return parse<Record<string, string>>(rawBody, { bom: true, columns: true });
}

it('downloads a named file with a byte order mark and a header, even without sales', async () => {
  const { headers, rawBody } = await requestExport(await createBusinessFixture(server));

  expect(headers).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': 'attachment; filename="sales-2027-02-01-to-2027-02-28.csv"',
  });
  expect(rawBody.toString()).toMatch(/^\uFEFFDate,Time,.*,Sale ID\r\n$/);
});

it("writes a sale in the business's time and in dollars", async () => {
  const business = await createBusinessFixture(server);
  const { cut, beard } = business.serviceIds;
  const { id } = await createWalkInSale(business, 4050, { serviceIds: [cut, beard] });

  expect(await exportRows(business)).toEqual([
    {
      Date: '2027-02-01',
      Time: '08:00',
      Status: 'Paid',
      Client: '',
      'Client type': 'Walk-in',
      'Served by': 'Marco Bellini',
      Services: 'Classic cut, Beard trim',
      Subtotal: '40.50',
      'Treat discount': '0.00',
      Voided: '0.00',
      Total: '40.50',
      'Sale ID': id,
    },
  ]);
});

it('gives a voided sale a total of 0', async () => {
  const business = await createBusinessFixture(server);
  await voidCharge(business, (await createWalkInSale(business, 2500)).id);

  expect(await exportRows(business)).toMatchObject([
    { Status: 'Voided', Voided: '25.00', Total: '0.00' },
  ]);
});

it.each([
  ['Núñez, "Pepa"', 'Núñez, "Pepa"'],
  ['=1+1', "'=1+1"],
  ['@SUM(A1)', "'@SUM(A1)"],
])('writes the name %s as the text %s in one cell', async (name, expectedCell) => {
  const business = await createBusinessFixture(server);
  const contactId = await createContactFixture(server, business, name);
  await createChargeFixture(business, 2500, { contactId });

  expect(await exportRows(business)).toMatchObject([{ Client: expectedCell }]);
});

it('includes the whole of endDate and nothing after it', async () => {
  const business = await createBusinessFixture(server);
  await createSalesAt(server, business, {
    '2027-02-28T23:59:00-05:00': 1000,
    '2027-03-01T00:00:00-05:00': 2000,
  });

  expect(await exportRows(business)).toMatchObject([{ Total: '10.00' }]);
});

it('writes every sale once across batches', async () => {
  const business = await createBusinessFixture(server);
  const { id } = await createWalkInSale(business, 2500);
  const [charge] = await server.database.select().from(charges).where(eq(charges.id, id));
  const copies = Array.from({ length: EXPORT_BATCH_SIZE + 50 }, () => ({
    ...charge,
    id: randomUUID(),
  }));
  await server.database.insert(charges).values(copies);

  const exportedIds = (await exportRows(business)).map((row) => row['Sale ID']);

  expect(exportedIds).toHaveLength(copies.length + 1);
  expect(new Set(exportedIds)).toEqual(new Set([id, ...copies.map((copy) => copy.id)]));
});

it('returns 400 when endDate is before startDate', async () => {
  const response = await requestExport(await createBusinessFixture(server), '2027-01-31');

  expect(response).toMatchObject({ status: 400, body: { errors: [{ path: 'endDate' }] } });
});
