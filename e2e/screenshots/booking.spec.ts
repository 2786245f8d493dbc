import { randomUUID } from 'node:crypto';
import { API_URL, createBusiness, createCustomer, signInAs } from '../support/api';
import { bookFirstService, getOption } from '../support/bookings';
import { captureScreen } from '../support/captureScreen';
import { createReturningCustomer } from '../support/createReturningCustomer';
import { expect, openTab, pressButton, test } from '../support/test';

const REMOTE_PIN = { lat: 42.9, lng: -78.9 };

test('slot picker', async ({ openPhone }) => {
  const customer = await createCustomer();
  const { items } = await customer.call(
    'GET',
    '/businesses?searchText=Northside&lat=40.7178&lng=-73.9535',
  );
  const page = await openPhone({ user: customer, path: `/businesses/${items[0].id}/book` });
  await page.getByRole('checkbox', { name: /Classic cut/ }).click();
  await page.getByRole('checkbox', { name: /Beard trim/ }).click();
  await captureScreen(page, 'booking/services');

  await pressButton(page, 'Continue');
  await getOption(page, /^\d+:\d\d [AP]M$/)
    .nth(1)
    .click();
  await captureScreen(page, 'booking/picker');

  await getOption(page, /Luis/).click();
  await getOption(page, /Monday, January 18/).click();
  await expect(page.getByRole('button', { name: /next free day/ })).toBeVisible();
  await captureScreen(page, 'booking/picker-closed-day');

  await pressButton(page, /Change/);
  await captureScreen(page, 'booking/picker-services');
});

test('my bookings', async ({ openPhone }) => {
  const page = await openPhone({
    user: await signInAs({ target: 'sam@tenora.example' }),
    path: '/bookings',
  });
  const firstBooking = page.getByRole('button', { name: / with / }).first();
  await expect(firstBooking).toBeVisible();
  await captureScreen(page, 'booking/upcoming');

  await openTab(page, 'Past');
  await expect(page.getByText('Book again').first()).toBeVisible();
  await captureScreen(page, 'booking/past');

  await openTab(page, 'Upcoming');
  await firstBooking.click();
  await expect(page.getByText('Add to calendar')).toBeVisible();
  await captureScreen(page, 'booking/detail');

  await pressButton(page, 'Reschedule');
  await expect(getOption(page, /^\d+:\d\d [AP]M$/).first()).toBeVisible();
  await captureScreen(page, 'booking/reschedule');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto('/bookings');
  await expect(page.getByText(/You're offline/)).toBeVisible();
  await captureScreen(page, 'booking/offline');

  await firstBooking.click();
  await pressButton(page, 'Reschedule');
  await expect(page.getByText('No connection, try again')).toBeVisible();
  await captureScreen(page, 'booking/picker-offline');
});

test('a first booking with long names', async ({ openPhone }) => {
  const business = await createBusiness({
    ...REMOTE_PIN,
    name: 'The Extraordinarily Long-Named Grooming, Shaving and Wellness Emporium of Greater Buffalo, New York',
    category: 'spa',
    services: [
      {
        name: 'Deluxe hot stone, deep tissue and aromatherapy massage with a scalp treatment and a herbal foot soak',
        priceCents: 118500,
        minutes: 105,
      },
    ],
  });
  const page = await openPhone({
    user: await createCustomer(),
    path: '/bookings',
    permissions: { notifications: 'blocked' },
  });
  await expect(page.getByText('No upcoming bookings')).toBeVisible();
  await captureScreen(page, 'booking/empty');

  await page.route(`${API_URL}/businesses/*/availability*`, () => undefined);
  await page.goto(`/businesses/${business.id}/book?serviceIds=${business.services[0].id}`);
  await expect(page.getByText('Change')).toBeVisible();
  await captureScreen(page, 'booking/picker-loading');

  await page.unrouteAll();
  await page.reload();
  await getOption(page, '11:00 AM').click();
  await bookFirstService(await createCustomer(), business, '2027-01-14T11:00:00');
  await pressButton(page, 'Confirm');
  await expect(page.getByText('That time was just taken. Pick another.')).toBeVisible();
  await captureScreen(page, 'booking/picker-slot-taken');

  await getOption(page, '2:00 PM').click();
  await pressButton(page, 'Confirm');
  await expect(page.getByText('Add to calendar')).toBeVisible();
  await captureScreen(page, 'booking/detail-long-names');

  await pressButton(page, 'Cancel');
  await captureScreen(page, 'booking/cancel');

  await pressButton(page, 'Cancel booking');
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await captureScreen(page, 'booking/cancelled');

  await page.goto('/bookings');
  await openTab(page, 'Past');
  await expect(page.getByText('Book again')).toBeVisible();
  await captureScreen(page, 'booking/past-long-names');
});

test('choosing from a long menu', async ({ openPhone }) => {
  const services = Array.from({ length: 200 }, (_, index) => ({
    name: `Treatment ${index + 1}`,
    priceCents: 2500 + index * 100,
    minutes: 45,
  }));
  const business = await createBusiness({ ...REMOTE_PIN, services });
  const page = await openPhone({
    user: await createCustomer(),
    path: `/businesses/${business.id}/book?serviceIds=${business.services[150].id},withdrawn`,
  });
  await expect(page.getByText(/no longer offered/)).toBeVisible();
  await captureScreen(page, 'booking/services-long-menu');

  await pressButton(page, 'Continue');
  await pressButton(page, /Change/);
  await page.getByLabel('Search services').fill('yoga');
  await captureScreen(page, 'booking/picker-services-no-matches');
});

test('bookings without data', async ({ openPhone }) => {
  const page = await openPhone({ user: await createCustomer(), path: `/bookings/${randomUUID()}` });
  await expect(page.getByText(/no longer available/)).toBeVisible();
  await captureScreen(page, 'booking/detail-not-found');

  await page.route(`${API_URL}/bookings**`, () => undefined);
  await page.goto('/bookings');
  await openTab(page, 'Past');
  await captureScreen(page, 'booking/loading');
});

test('a booking that can no longer be moved', async ({ openPhone }) => {
  const { business, customer } = await createReturningCustomer(0);
  const booking = await bookFirstService(customer, business, '2027-01-14T15:00');
  await customer.call('POST', `/bookings/${booking.id}/cancel`);
  const page = await openPhone({ user: customer, path: `/bookings/${booking.id}/reschedule` });
  await expect(page.getByText("This booking can't be moved")).toBeVisible();
  await captureScreen(page, 'booking/reschedule-locked');
});
