import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createBusiness, createCharge, createCustomer, createInviteCode } from '../support/api';
import { payVisits } from '../support/payVisits';
import { setUpBusiness } from '../support/setUpBusiness';
import { signUp } from '../support/signUp';
import { expect, openTab, pressButton, scanScreen, test } from '../support/test';

async function pressKeys(page: Page, keys: string[]) {
  for (const key of keys) await pressButton(page, key);
}

async function scanAndConfirm(customerPage: Page, businessPage: Page) {
  await scanScreen(customerPage, businessPage);
  await pressButton(customerPage, 'Confirm');
}

async function createBusinessInvite(page: Page) {
  await openTab(page, 'More');
  await pressButton(page, /Invite/);
  await pressButton(page, 'Create a code');
  const code = await page.getByText(/^[A-Z2-9]{4}-[A-Z2-9]{4}$/).innerText();
  await pressButton(page, 'Back');
  return code;
}

test('acceptance 3: an invited owner charges $5, and their invited customer reaches 1/10', async ({
  openPhone,
}) => {
  test.slow();
  const ownerPage = await openPhone();
  await signUp(ownerPage, await createInviteCode(), 'Marco Bellini');
  await pressButton(ownerPage, /I run a business/);
  await setUpBusiness(ownerPage, 'First Visit Barbers');
  const customerPage = await openPhone();
  await signUp(customerPage, await createBusinessInvite(ownerPage), 'Mara Voss');
  await pressButton(customerPage, /I'm a customer/);

  await openTab(ownerPage, 'Charge');
  await pressKeys(ownerPage, ['5', '00', 'Show QR code']);
  await openTab(customerPage, 'Scan');
  await scanAndConfirm(customerPage, ownerPage);

  await expect(customerPage.getByText('Visit added (1/10)')).toBeVisible();
  await expect(ownerPage.getByText('Paid – visit counted')).toBeVisible();
  await expect(ownerPage.getByText('Mara Voss')).toBeVisible();
});

test('acceptance 7: a $10 reward leaves $5 of a $15 charge, and the visit counts', async ({
  openPhone,
}) => {
  const [business, customer] = [await createBusiness(), await createCustomer('Mara Voss')];
  await payVisits(business, customer, { visitCount: 10, amountCents: 1000 });
  const ownerPage = await openPhone({ user: business.owner, path: '/business/charge' });
  const customerPage = await openPhone({ user: customer, path: '/scan' });

  await pressKeys(ownerPage, ['1', '5', '00']);
  await pressButton(ownerPage, /Redeem a Treat/);
  await pressButton(ownerPage, /Mara Voss/);
  await pressButton(ownerPage, 'Show QR code');
  await expect(ownerPage.getByText('$15.00 − $10.00 Treat')).toBeVisible();
  await scanAndConfirm(customerPage, ownerPage);

  await expect(customerPage.getByText('Visit added (1/10)')).toBeVisible();
  await expect(ownerPage.getByText('Paid $5.00')).toBeVisible();
  await expect(ownerPage.getByText('Treat used: $10.00 off.')).toBeVisible();
});

test('a booking is charged from the agenda in three taps, and becomes done', async ({
  openPhone,
}) => {
  const [business, customer] = [await createBusiness(), await createCustomer('Mara Voss')];
  const booking = await customer.call('POST', '/bookings', {
    id: randomUUID(),
    businessId: business.id,
    serviceIds: [business.services[0].id],
    start: '2027-01-14T11:00:00',
  });
  const ownerPage = await openPhone({ user: business.owner, path: '/business/agenda' });
  const customerPage = await openPhone({ user: customer, path: '/scan' });

  await pressButton(ownerPage, /Mara Voss/);
  await pressButton(ownerPage, 'Charge $28.00');
  await pressButton(ownerPage, 'Show QR code');
  await scanAndConfirm(customerPage, ownerPage);

  await expect(ownerPage.getByText('Paid – visit counted')).toBeVisible();
  expect(await customer.call('GET', `/bookings/${booking.id}`)).toMatchObject({ status: 'done' });
});

test('the payment arrives by polling when the socket is blocked', async ({ openPhone }) => {
  const [business, customer] = [await createBusiness(), await createCustomer()];
  const charge = await createCharge(business, 2800);
  const page = await openPhone({ user: business.owner, path: '/business/charge' });
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.goto(`/business/charges/${charge.id}`);
  await expect(page.getByText('Waiting for the scan…')).toBeVisible();

  await customer.call('POST', `/charges/${charge.id}/pay`);

  await expect(page.getByText('Paid – visit counted')).toBeVisible();
});
