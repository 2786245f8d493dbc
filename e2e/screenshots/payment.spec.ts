import { API_URL, createCharge, createCustomer, setServerTime } from '../support/api';
import { bookFirstService } from '../support/bookings';
import { captureScreen } from '../support/captureScreen';
import { createReturningCustomer } from '../support/createReturningCustomer';
import { expect, pressButton, test } from '../support/test';

test('a charge while loading', async ({ openPhone }) => {
  const { customer, charge } = await createReturningCustomer(0);
  const page = await openPhone({ user: customer, path: '/cards' });
  await page.route(`${API_URL}/charges/*`, () => undefined);
  await page.goto(`/pay/${charge.id}`);
  await expect(page.getByText('Your visit')).toBeVisible();
  await captureScreen(page, 'scan/confirm-loading');
});

test('a second payment in one day', async ({ openPhone }) => {
  const { business, customer, charge } = await createReturningCustomer(3);
  await customer.call('POST', `/charges/${charge.id}/pay`);
  const secondCharge = await createCharge(business, 2000);
  const page = await openPhone({ user: customer, path: `/pay/${secondCharge.id}` });
  await pressButton(page, 'Confirm');
  await expect(page.getByText('Already counted today')).toBeVisible();
  await captureScreen(page, 'scan/already-counted');
});

test('an expired charge', async ({ openPhone }) => {
  const { customer, charge } = await createReturningCustomer(0);
  const page = await openPhone({ user: customer, path: '/cards' });
  await setServerTime('2027-01-14T11:00:00-05:00');
  await page.goto(`/pay/${charge.id}`);
  await expect(page.getByText('This code has expired')).toBeVisible();
  await captureScreen(page, 'scan/expired');
});

test('a cancelled charge', async ({ openPhone }) => {
  const { business, customer, charge } = await createReturningCustomer(0);
  await business.owner.call('POST', `/charges/${charge.id}/cancel`);
  const page = await openPhone({ user: customer, path: `/pay/${charge.id}` });
  await expect(page.getByText('This charge was cancelled')).toBeVisible();
  await captureScreen(page, 'scan/cancelled');
});

test("another customer's charge", async ({ openPhone }) => {
  const { business, customer } = await createReturningCustomer(0);
  const booking = await bookFirstService(customer, business, '2027-01-14T15:00');
  const charge = await createCharge(business, 2800, { bookingId: booking.id });
  const page = await openPhone({ user: await createCustomer(), path: `/pay/${charge.id}` });
  await pressButton(page, 'Confirm');
  await expect(page.getByText('This code is for someone else')).toBeVisible();
  await captureScreen(page, 'scan/another-customer');
});

test("a charge at the payer's own business", async ({ openPhone }) => {
  const { business, charge } = await createReturningCustomer(0);
  const page = await openPhone({ user: business.owner, path: `/pay/${charge.id}` });
  await pressButton(page, 'Confirm');
  await expect(page.getByText('You work here')).toBeVisible();
  await captureScreen(page, 'scan/own-business');
});
