import { createBusiness, createCustomer, setServerTime } from '../support/api';
import { bookFirstService, getOption } from '../support/bookings';
import { START_TIME } from '../support/createConfig';
import { expect, openTab, pressButton, test } from '../support/test';

test('acceptance 10: a customer books anyone at 10:00, cancels, and the slot is free again', async ({
  openPhone,
}) => {
  const business = await createBusiness();
  await business.owner.call('POST', `/businesses/${business.id}/staff`, { displayName: 'Dana' });
  await bookFirstService(await createCustomer(), business, '2027-01-15T10:00:00');
  const path = `/businesses/${business.id}/book?serviceIds=${business.services[0].id}`;
  const page = await openPhone({ user: await createCustomer(), path });
  await getOption(page, 'Anyone available').click();
  await getOption(page, 'Friday, January 15').click();
  await getOption(page, '10:00 AM').click();
  await pressButton(page, 'Confirm');
  await expect(page.getByText('With Dana')).toBeVisible();
  const otherPage = await openPhone({ user: await createCustomer(), path });
  await getOption(otherPage, 'Friday, January 15').click();
  await expect(getOption(otherPage, '9:00 AM')).toBeVisible();
  await expect(getOption(otherPage, '10:00 AM')).toBeHidden();

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Cancel booking');

  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await otherPage.reload();
  await getOption(otherPage, 'Friday, January 15').click();
  await expect(getOption(otherPage, '10:00 AM')).toBeVisible();
});

test('books in four taps from the business page, and Back returns to that page', async ({
  openPhone,
}) => {
  const business = await createBusiness();
  const page = await openPhone({
    user: await createCustomer(),
    path: `/businesses/${business.id}`,
  });

  await page.getByRole('checkbox', { name: /Classic cut/ }).click();
  await pressButton(page, 'Book');
  await getOption(page, '2:00 PM').click();
  await pressButton(page, 'Confirm');

  await expect(page.getByText('2:00 PM – 2:30 PM · 30 min')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Book', exact: true })).toBeVisible();
});

test("reschedules in the business's time from a phone set to Tokyo", async ({ openPhone }) => {
  const customer = await createCustomer();
  const booking = await bookFirstService(customer, await createBusiness(), '2027-01-14T15:00:00');
  const page = await openPhone({ user: customer, path: '/bookings', timeZone: 'Asia/Tokyo' });

  await pressButton(page, /Today, Jan 14 · 3:00 PM/);
  await pressButton(page, 'Reschedule');
  await getOption(page, '3:15 PM').click();
  await pressButton(page, 'Confirm');

  await expect(page.getByText('3:15 PM – 3:45 PM · 30 min')).toBeVisible();
  expect((await customer.call('GET', `/bookings/${booking.id}`)).start).toBe(
    '2027-01-14T15:15:00-05:00',
  );
});

test('books again in three taps from a past booking', async ({ openPhone }) => {
  const [business, customer] = [await createBusiness(), await createCustomer()];
  await setServerTime('2027-01-04T09:00:00-05:00');
  await bookFirstService(customer, business, '2027-01-04T10:00:00');
  await setServerTime(START_TIME);
  const page = await openPhone({ user: customer, path: '/bookings' });
  await openTab(page, 'Past');

  await pressButton(page, /Book again/);
  await getOption(page, '4:00 PM').click();
  await pressButton(page, 'Confirm');

  await expect(page.getByText('4:00 PM – 4:30 PM · 30 min')).toBeVisible();
  expect((await customer.call('GET', '/bookings?period=upcoming')).items).toMatchObject([
    { services: [{ name: 'Classic cut' }], staff: { name: 'Marco Bellini' } },
  ]);
});
