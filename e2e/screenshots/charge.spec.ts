import { randomUUID } from 'node:crypto';
import {
  API_URL,
  createBusiness,
  createCharge,
  createCustomer,
  setServerTime,
  signInAs,
} from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { START_TIME } from '../support/createConfig';
import { LONG_NAME } from '../support/longName';
import { payVisits } from '../support/payVisits';
import { pressInSheet } from '../support/pressInSheet';
import { expect, pressButton, test } from '../support/test';

/** Keeps these businesses out of the first pages of Discover. */
const REMOTE_COORDINATES = { lat: 42.9, lng: -78.9 };

test('the charge form', async ({ openPhone }) => {
  const user = await signInAs({ target: 'marco@tenora.example' });
  const page = await openPhone({ user, path: '/business/charge' });
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureScreen(page, 'charge/form-empty');

  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'charge/form');

  await pressButton(page, /Redeem a Treat/);
  await expect(page.getByText(/Free service up to/).first()).toBeVisible();
  await captureScreen(page, 'charge/reward-picker');
  await page
    .getByText(/Free service up to/)
    .first()
    .click();
  await captureScreen(page, 'charge/form-reward');

  await pressButton(page, 'Remove the Treat');
  await pressButton(page, /Client without the app/);
  await expect(page.getByText('Walk-in')).toBeVisible();
  await captureScreen(page, 'charge/contact-picker');
  await pressButton(page, /Walk-in/);

  for (const key of ['4', '5', '0', '00']) await pressButton(page, key);
  await pressButton(page, 'Record sale');
  await captureScreen(page, 'charge/confirmation');

  await page.route(`${API_URL}/charges`, (route) => route.abort());
  await pressButton(page, 'Charge $450.00');
  await expect(page.getByText('No connection, try again')).toBeVisible();
  await captureScreen(page, 'charge/form-offline');
});

test('a new business without rewards or contacts', async ({ openPhone }) => {
  const { owner } = await createBusiness(REMOTE_COORDINATES);
  const page = await openPhone({ user: owner, path: '/business/charge' });
  await pressButton(page, /Redeem a Treat/);
  await expect(page.getByText('No Treats to redeem')).toBeVisible();
  await captureScreen(page, 'charge/reward-picker-empty');

  await pressButton(page, 'Back to the charge');
  await page.getByRole('checkbox', { name: 'Classic cut' }).click();
  await pressButton(page, 'Show QR code');
  await pressButton(page, "Can't scan?");
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await captureScreen(page, 'charge/record-sale');

  await pressButton(page, /Walk-in/);
  await expect(page.getByRole('heading', { name: 'Paid', exact: true })).toBeVisible();
  await captureScreen(page, 'charge/paid-walk-in');
});

test('a code from shown to paid', async ({ openPhone }) => {
  const [business, customer] = [await createBusiness(REMOTE_COORDINATES), await createCustomer()];
  await payVisits(business, customer, { visitCount: 9, amountCents: 2800 });
  const { id } = await createCharge(business, 4200, {
    serviceIds: business.services.map(({ id }) => id),
  });
  const page = await openPhone({ user: business.owner, path: `/business/charges/${id}` });
  await expect(page.getByLabel('Payment QR code')).toBeVisible();
  await captureScreen(page, 'charge/code');

  await customer.call('POST', `/charges/${id}/pay`);
  await expect(page.getByText('Paid – visit counted')).toBeVisible();
  await captureScreen(page, 'charge/paid');
});

test('checkout with a reward and long names', async ({ openPhone }) => {
  const business = await createBusiness({ ...REMOTE_COORDINATES, name: LONG_NAME });
  const customer = await createCustomer(LONG_NAME);
  await payVisits(business, customer, { visitCount: 10, amountCents: 2000 });
  const booking = await customer.call('POST', '/bookings', {
    id: randomUUID(),
    businessId: business.id,
    serviceIds: business.services.map(({ id }) => id),
    start: '2027-01-14T11:00:00',
  });
  const page = await openPhone({
    user: business.owner,
    path: `/business/checkout?bookingId=${booking.id}`,
  });
  await expect(page.getByText('Redeem their Treat')).toBeVisible();
  await captureScreen(page, 'charge/checkout');

  await pressButton(page, /Redeem their Treat/);
  await pressButton(page, 'Show QR code');
  await expect(page.getByLabel('Payment QR code')).toBeVisible();
  await captureScreen(page, 'charge/code-reward');

  await customer.call('POST', `/charges/${page.url().split('/').at(-1)}/pay`);
  await expect(page.getByText(/Treat used/)).toBeVisible();
  await captureScreen(page, 'charge/paid-reward');

  await page.goto(`/business/checkout?bookingId=${booking.id}`);
  await expect(page.getByText('Already paid')).toBeVisible();
  await captureScreen(page, 'charge/checkout-paid');
});

test('unpaid charges', async ({ openPhone }) => {
  const business = await createBusiness(REMOTE_COORDINATES);
  await business.owner.call('POST', `/businesses/${business.id}/contacts`, {
    id: randomUUID(),
    name: 'Ivy Chen',
    phone: '+1 212 555 0142',
  });
  await setServerTime('2027-01-14T09:40:00-05:00');
  await createCharge(business, 1_000_000);
  await setServerTime(START_TIME);
  await createCharge(business, 2800, { serviceIds: [business.services[0].id] });
  const page = await openPhone({ user: business.owner, path: '/business/charge' });
  await pressButton(page, '2 unpaid');
  await expect(page.getByText('Expired')).toBeVisible();
  await captureScreen(page, 'charge/unpaid');

  await pressButton(page, 'Record sale of $28.00');
  await pressButton(page, /New contact/);
  await page.getByLabel('Name', { exact: true }).fill('Ivy');
  await page.getByLabel('Phone (optional)').fill('(212) 555-0142');
  await pressButton(page, 'Save contact');
  await expect(page.getByText('Use this contact instead')).toBeVisible();
  await captureScreen(page, 'charge/duplicate-contact');
  await pressButton(page, /Use this contact instead/);
  await expect(page.getByText('Sale recorded')).toBeVisible();
  await expect(page.getByText('Sale recorded')).toBeHidden();

  await pressButton(page, /Expired/);
  await expect(page.getByText('Code expired')).toBeVisible();
  await captureScreen(page, 'charge/expired');

  await pressButton(page, 'Cancel charge');
  await captureScreen(page, 'charge/cancel');

  await pressInSheet(page, 'Cancel charge');
  await expect(page.getByText('Charge cancelled')).toBeVisible();
  await captureScreen(page, 'charge/cancelled');

  await pressButton(page, 'Close');
  await expect(page.getByText('Nothing unpaid')).toBeVisible();
  await captureScreen(page, 'charge/unpaid-empty');
});

test('a menu of 200 services', async ({ openPhone }) => {
  const services = Array.from({ length: 200 }, (_, index) => ({
    name: index === 1 ? LONG_NAME : `Treatment ${index + 1}`,
    priceCents: 2000 + index * 50,
    minutes: 30,
  }));
  const business = await createBusiness({ ...REMOTE_COORDINATES, services });
  const page = await openPhone({ user: business.owner, path: '/business/charge' });
  await pressButton(page, 'All services');
  await page.getByRole('checkbox', { name: /Treatment 3 \$/ }).click();
  await captureScreen(page, 'charge/service-picker');

  await pressButton(page, 'Done');
  for (const key of ['9', '00', '00', '00']) await pressButton(page, key);
  await captureScreen(page, 'charge/form-limit');
});
