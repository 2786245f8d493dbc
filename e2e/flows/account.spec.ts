import { randomUUID } from 'node:crypto';
import { createBusiness, createCustomer } from '../support/api';
import { joinTeam } from '../support/joinTeam';
import { expect, openTab, pressButton, test } from '../support/test';

test('a user switches between two businesses and the customer side', async ({ openPhone }) => {
  const { owner } = await createBusiness();
  await joinTeam(await createBusiness({ name: 'Harbour Cuts' }), owner);
  const page = await openPhone({ user: owner, path: '/profile' });
  await pressButton(page, /Elm Street Barbers/);

  await openTab(page, 'More');
  await pressButton(page, /Harbour Cuts/);
  await expect(page).toHaveURL(/\/business\/agenda/);
  await expect(page.getByRole('tab', { name: 'Sales' })).toBeHidden();
  await openTab(page, 'More');
  await expect(page.getByRole('heading', { name: 'Harbour Cuts' })).toBeVisible();

  await pressButton(page, /Customer side/);
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
});

test('a notification arrives while the list is open, and opens its booking', async ({
  openPhone,
}) => {
  const business = await createBusiness();
  const customer = await createCustomer('Ivy Chen');
  const page = await openPhone({ user: business.owner, path: '/business/more' });
  await pressButton(page, 'Notifications');
  await expect(page.getByText('No notifications yet')).toBeVisible();

  const booking = await customer.call('POST', '/bookings', {
    id: randomUUID(),
    businessId: business.id,
    serviceIds: [business.services[0].id],
    start: '2027-01-15T10:00:00-05:00',
  });
  await pressButton(page, /^Unread.*Ivy Chen/);

  await expect(page).toHaveURL(`/business/bookings/${booking.id}`);
  await expect(page.getByRole('button', { name: 'Cancel booking' })).toBeVisible();
});

test('an owner deletes their account after a warning that names the business', async ({
  openPhone,
}) => {
  const { owner } = await createBusiness({ name: 'Last Call Barbers' });
  const page = await openPhone({ user: owner, path: '/profile' });

  await pressButton(page, /Delete account/);
  await expect(page.getByText(/Last Call Barbers will close/)).toBeVisible();
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete account');

  await expect(page.getByLabel('Invite code')).toBeVisible();
  await expect(owner.call('GET', '/me')).rejects.toThrow('unauthenticated');
});
