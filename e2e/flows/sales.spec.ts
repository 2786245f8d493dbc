import { createReturningCustomer } from '../support/createReturningCustomer';
import { dragFinger } from '../support/dragFinger';
import { receiveSharedFile } from '../support/files';
import { pressInSheet } from '../support/pressInSheet';
import { expect, openTab, pressButton, test } from '../support/test';

test('voiding the tenth visit restores 9/10 and reduces sales', async ({ openPhone }) => {
  const { business, customer, charge } = await createReturningCustomer(9);
  await customer.call('POST', `/charges/${charge.id}/pay`);
  const page = await openPhone({ user: business.owner, path: '/business/sales' });
  await openTab(page, 'Month');
  await expect(page.getByText('$420.00').first()).toBeVisible();

  await pressButton(page, /Sam Ortiz Jan 14/);
  await pressButton(page, 'Void sale');
  await pressInSheet(page, 'Void sale');
  await expect(page.getByText(/Voided by Marco Bellini/)).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByText('$378.00').first()).toBeAttached();
  const customerPage = await openPhone({ user: customer, path: '/cards' });
  await expect(
    customerPage.getByRole('button', { name: /9 of 10 visits · 1 more visit earns a Treat/ }),
  ).toBeVisible();
});

test("exported sales list the period's charges after a byte order mark", async ({ openPhone }) => {
  const { business, customer, charge } = await createReturningCustomer(0);
  await customer.call('POST', `/charges/${charge.id}/pay`);
  const page = await openPhone({ user: business.owner, path: '/business/sales' });

  await pressButton(page, 'Export sales');
  const file = await receiveSharedFile(page, 'Share CSV file');

  expect(file.name).toBe('sales-2027-01-11-to-2027-01-17.csv');
  expect(file.text).toMatch(/^\uFEFF.*\r\n.*Sam Ortiz.*42\.00/);
});

test('sliding across the chart selects the bar under the finger', async ({ openPhone }) => {
  const { business } = await createReturningCustomer(13);
  const page = await openPhone({ user: business.owner, path: '/business/sales' });
  const mondayBar = page.getByRole('radio', { name: /^Mon, Jan 11/ });
  const { x, y, width } = await mondayBar.evaluate((bar) => bar.getBoundingClientRect().toJSON());

  await dragFinger(page, { x: x + width / 2, y: y + 50 }, { deltaX: 2 * width });

  await expect(page.getByRole('radio', { name: /^Wed, Jan 13/ })).toBeChecked();
});
