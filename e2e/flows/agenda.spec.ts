import { randomUUID } from 'node:crypto';
import { bookContact, getColumn, pressFreeTime } from '../support/agenda';
import { createBusiness, createCustomer, type TestUser } from '../support/api';
import { expect, openTab, pressButton, test } from '../support/test';

type Business = Awaited<ReturnType<typeof createBusiness>>;

async function listSlotStarts(customer: TestUser, business: Business, date: string) {
  const query = `serviceIds=${business.services[0].id}&date=${date}`;
  const { items } = await customer.call('GET', `/businesses/${business.id}/slots?${query}`);
  return items.map(({ start }: { start: string }) => start);
}

function bookAnyone(customer: TestUser, business: Business, start: string) {
  return customer.call('POST', '/bookings', {
    id: randomUUID(),
    businessId: business.id,
    serviceIds: [business.services[0].id],
    start,
  });
}

test('acceptance 10: an "Anyone" booking appears in the agenda, and cancelling frees its slot', async ({
  openPhone,
}) => {
  const start = '2027-01-15T10:00:00-05:00';
  const business = await createBusiness();
  const customer = await createCustomer('Ava Brooks');
  const page = await openPhone({ user: business.owner, path: '/business/agenda?date=2027-01-15' });
  await expect(page.getByText('No bookings yet')).toBeVisible();

  const booking = await bookAnyone(customer, business, start);

  const block = getColumn(page, booking.staffId, '2027-01-15').getByRole('button', {
    name: /^Ava Brooks.*10:00 AM to 10:30 AM/,
  });
  await expect(block).toBeVisible();
  expect(await listSlotStarts(customer, business, '2027-01-15')).not.toContain(start);

  const cancelledBooking = await customer.call('POST', `/bookings/${booking.id}/cancel`);

  expect(cancelledBooking.status).toBe('cancelled');
  await expect(block).toBeHidden();
  expect(await listSlotStarts(customer, business, '2027-01-15')).toContain(start);
});

test('acceptance 12: a contact booked with a member without the app appears in their column', async ({
  openPhone,
}) => {
  const business = await createBusiness();
  const page = await openPhone({ user: business.owner, path: '/business/agenda' });
  await openTab(page, 'More');
  await pressButton(page, /^Team/);
  await pressButton(page, 'Add team member');
  await page.getByRole('textbox').fill('Luis');
  await pressButton(page, 'Add to team');
  await page.waitForURL(/team\/[\da-f-]{36}/);
  const staffId = page.url().slice(-36);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Agenda');

  await pressFreeTime(page, staffId, '11:15');
  await pressButton(page, /^New booking/);
  await pressButton(page, 'Pick client');
  await pressButton(page, /^New contact/);
  await page.getByLabel('Name', { exact: true }).fill('Omar Reyes');
  await pressButton(page, 'Save contact');
  await pressButton(page, 'Pick services');
  await page.getByRole('checkbox', { name: /Classic cut/ }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Book');

  await expect(
    getColumn(page, staffId).getByRole('button', { name: /^Omar Reyes.*with Luis.*11:15 AM to/ }),
  ).toBeVisible();
});

test("a moved booking appears in the other member's column, on a phone in another zone", async ({
  openPhone,
}) => {
  const business = await createBusiness();
  const { owner } = business;
  const dana = await owner.call('POST', `/businesses/${business.id}/staff`, {
    displayName: 'Dana',
  });
  await bookContact(business, 'Ivy Chen', { start: '2027-01-14T11:00:00' });
  const page = await openPhone({ user: owner, path: '/business/agenda', timeZone: 'Asia/Tokyo' });

  await pressButton(page, /^Ivy Chen.*with Marco/);
  await pressButton(page, /^Move/);
  await page.getByRole('radio', { name: 'Dana' }).click();
  await page.getByRole('radio', { name: '2:30 PM', exact: true }).click();
  await pressButton(page, 'Move');
  await expect(page.getByText('Rescheduled')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(
    getColumn(page, dana.id).getByRole('button', { name: /^Ivy Chen.*2:30 PM to 3:00 PM/ }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /^Ivy Chen/ })).toHaveCount(1);
});

test("blocked time lists the booking it covers and removes customers' slots", async ({
  openPhone,
}) => {
  const business = await createBusiness();
  const customer = await createCustomer('Ben Cole');
  const booking = await bookAnyone(customer, business, '2027-01-14T12:30:00-05:00');
  const page = await openPhone({ user: business.owner, path: '/business/agenda' });

  await pressFreeTime(page, booking.staffId, '12:00');
  await pressButton(page, /^Block this time/);
  await pressButton(page, 'Save');

  await expect(page.getByText(/^1 booking was already made/)).toBeVisible();
  const slotStarts = await listSlotStarts(customer, business, '2027-01-14');
  expect(slotStarts).toContain('2027-01-14T11:30:00-05:00');
  expect(slotStarts).not.toContain('2027-01-14T12:00:00-05:00');
  await pressButton(page, /Ben Cole/);
  await expect(page.getByText('Cancel booking')).toBeVisible();
});

test('an overnight agenda opens at the current time, and shows a booking on both of its days', async ({
  openPhone,
}) => {
  const hours = [4, 5].map((weekday) => ({ weekday, open: '09:00', close: '02:00' }));
  const business = await createBusiness({ hours });
  await bookContact(business, 'Noah Kim', { start: '2027-01-14T23:45:00' });
  const page = await openPhone({ user: business.owner, path: '/business/agenda?date=2027-01-15' });
  const block = page.getByRole('button', { name: /^Noah Kim.*11:45 PM to 12:15 AM/ });
  await expect(block).toBeInViewport();

  await page.clock.setSystemTime('2027-01-14T22:00:00-05:00');
  await pressButton(page, 'Back to today');

  await expect(page.getByTestId('now-line')).toBeInViewport();
  await expect(block).toBeInViewport();
});
