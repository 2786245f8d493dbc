import { randomUUID } from 'node:crypto';
import { bookContact, pressFreeTime } from '../support/agenda';
import { createBusiness, signInAs } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { LONG_NAME } from '../support/longName';
import { pressInSheet } from '../support/pressInSheet';
import { expect, openTab, pressButton, test } from '../support/test';

const BOOKING_LABEL = / with .* to /;

function signInAsOwner() {
  return signInAs({ target: 'marco@tenora.example' });
}

test('agenda', async ({ openPhone }) => {
  const page = await openPhone({ user: await signInAsOwner(), path: '/business/agenda' });
  await expect(page.getByText(/\d+ bookings/)).toBeVisible();
  await captureScreen(page, 'agenda/day');

  await openTab(page, 'Week');
  await expect(page.getByText(/Jan 11 – Jan 17 · \d+ bookings/)).toBeVisible();
  await captureScreen(page, 'agenda/week');

  await openTab(page, 'Day');
  await page.getByRole('radio', { name: /January 18/ }).click();
  await expect(page.getByText(/Monday · \d+ bookings/)).toBeVisible();
  await captureScreen(page, 'agenda/days-off');

  await pressButton(page, 'Add to the agenda');
  await captureScreen(page, 'agenda/add');

  await page.goto('/business/agenda?date=2027-02-07');
  await expect(page.getByText(/^New floors/)).toBeVisible();
  await captureScreen(page, 'agenda/closed');
});

test('staff booking', async ({ openPhone }) => {
  const page = await openPhone({ user: await signInAsOwner(), path: '/business/agenda' });
  await page.getByRole('button', { name: /Paid$/ }).first().click();
  await expect(page.getByText('View sale')).toBeVisible();
  await captureScreen(page, 'agenda/booking-paid');

  await pressButton(page, 'Back');
  await page
    .getByRole('button', { name: /10:\d\d AM to \d+:\d\d AM$/ })
    .first()
    .click();
  await expect(page.getByText('Cancel booking')).toBeVisible();
  await captureScreen(page, 'agenda/booking');

  await pressButton(page, /^Move/);
  await expect(page.getByText('Afternoon')).toBeVisible();
  await captureScreen(page, 'agenda/move');
});

test('new booking with one member', async ({ openPhone }) => {
  const business = await createBusiness({
    name: 'Solo Cuts',
    lat: 10,
    lng: 10,
    timeZone: 'America/New_York',
  });
  const page = await openPhone({ user: business.owner, path: '/business/agenda' });
  await expect(page.getByText('No bookings yet')).toBeVisible();
  await captureScreen(page, 'agenda/empty');

  await pressFreeTime(page, business.staff[0].id, '11:00');
  await captureScreen(page, 'agenda/free-time');
  await pressButton(page, /^New booking/);
  await captureScreen(page, 'agenda/new-blank');

  await pressButton(page, 'Pick client');
  await pressButton(page, /^New contact/);
  await page.getByLabel('Name', { exact: true }).fill(LONG_NAME);
  await pressButton(page, 'Save contact');
  await pressButton(page, 'Pick services');
  await page.getByRole('checkbox', { name: /Classic cut/ }).click();
  await pressButton(page, 'Continue');
  await expect(page.getByText('Afternoon')).toBeVisible();
  await captureScreen(page, 'agenda/new-filled');

  await pressButton(page, /^Time:/);
  await page.getByRole('textbox', { name: 'Time' }).fill('18:30');
  await pressButton(page, 'Set');
  await pressButton(page, 'Book');
  await expect(page.getByText('Book outside working hours?')).toBeVisible();
  await captureScreen(page, 'agenda/outside-hours');

  await pressButton(page, 'Book this time');
  await page.getByRole('button', { name: BOOKING_LABEL }).click();
  await pressButton(page, /Cancel booking/);
  await captureScreen(page, 'agenda/cancel-long-name');

  await pressInSheet(page, 'Cancel booking');
  await expect(page.getByText('Book again')).toBeVisible();
  await captureScreen(page, 'agenda/booking-cancelled');
});

test('twelve members', async ({ openPhone }) => {
  const business = await createBusiness({
    name: 'Twelve Chairs',
    lat: 10,
    lng: 10,
    timeZone: 'America/New_York',
  });
  const { owner, services } = business;
  const staffIds = [];
  for (let index = 1; index < 12; index++) {
    const displayName = index === 1 ? LONG_NAME : `Barber ${index + 1}`;
    const body = { id: randomUUID(), displayName };
    staffIds.push((await owner.call('POST', `/businesses/${business.id}/staff`, body)).id);
  }
  for (const [index, staffId] of staffIds.entries()) {
    for (const time of ['10:30', '10:45', '12:00']) {
      await bookContact(business, index === 0 ? LONG_NAME : 'Ivy Chen', {
        staffId,
        start: `2027-01-14T${time}:00`,
        serviceIds: [services[time === '12:00' ? 0 : 1].id],
      });
    }
  }
  const noShow = await bookContact(business, 'Max Hale', { start: '2027-01-14T10:30:00' });
  await owner.call('PUT', `/bookings/${noShow.id}/status`, { status: 'no_show' });
  await bookContact(business, 'Leo Park', {
    start: '2027-01-14T10:45:00',
    staffId: noShow.staffId,
  });

  const page = await openPhone({ user: owner, path: '/business/agenda' });
  await expect(page.getByText(/35 bookings/)).toBeVisible();
  await captureScreen(page, 'agenda/twelve');

  await page.mouse.move(200, 600);
  await page.mouse.wheel(2000, 0);
  await expect(page.getByRole('button', { name: /^Barber 12/ })).toBeInViewport();
  await page.context().setOffline(true);
  await expect(page.getByText(/You're offline/)).toBeVisible();
  await captureScreen(page, 'agenda/twelve-offline');
  await page.context().setOffline(false);

  await page.goto('/business/closures');
  await expect(page.getByText('No closures planned')).toBeVisible();
  await captureScreen(page, 'time-off/closures-empty');
  await pressButton(page, 'Add a closure');
  await captureScreen(page, 'time-off/closure-form');
  await pressButton(page, 'Save');
  await expect(page.getByText(/already made for this time/)).toBeVisible();
  await captureScreen(page, 'time-off/affected');
});

test('time off', async ({ openPhone }) => {
  const page = await openPhone({ user: await signInAsOwner(), path: '/business/time-off' });
  await expect(page.getByText('Dana · Break').first()).toBeVisible();
  await captureScreen(page, 'time-off/list');

  await page
    .getByRole('button', { name: /^Remove/ })
    .first()
    .click();
  await captureScreen(page, 'time-off/remove');

  await page.goto('/business/time-off/new?time=15:30');
  await page.getByRole('radio', { name: 'Break' }).click();
  await captureScreen(page, 'time-off/form');
});
