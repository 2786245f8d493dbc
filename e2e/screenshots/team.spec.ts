import { API_URL, createBusiness, signInAs } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { inviteMember, joinTeam } from '../support/joinTeam';
import { LONG_NAME } from '../support/longName';
import { expect, pressButton, test } from '../support/test';

const signInAsOwner = () => signInAs({ target: 'marco@tenora.example' });

test('more', async ({ openPhone }) => {
  const page = await openPhone({ user: await signInAsOwner(), path: '/business/more' });
  await expect(page.getByText('Customer side')).toBeVisible();
  await captureScreen(page, 'team/more');

  await pressButton(page, /^Notifications/);
  await expect(page.getByText(/ago$/).first()).toBeVisible();
  await captureScreen(page, 'team/notifications');

  await pressButton(page, 'Back');
  await pressButton(page, 'Invites');
  await pressButton(page, 'Create a code');
  await page.getByRole('alert').click();
  await captureScreen(page, 'team/invites');
});

test('team', async ({ openPhone }) => {
  const page = await openPhone({ user: await signInAsOwner(), path: '/business/team' });
  await expect(page.getByText('Dana')).toBeVisible();
  await captureScreen(page, 'team/list');

  await pressButton(page, 'Change team order');
  await pressButton(page, 'Move Dana up');
  await captureScreen(page, 'team/order');

  await page.goto('/business/team/new');
  await page.getByRole('textbox', { name: 'Name' }).fill('Nina');
  await captureScreen(page, 'team/new-member');
});

test('member', async ({ openPhone }) => {
  const page = await openPhone({ user: await signInAsOwner(), path: '/business/team' });
  await pressButton(page, /Dana/);
  await expect(page.getByText('All services')).toBeVisible();
  await captureScreen(page, 'team/member');

  await page.getByRole('switch', { name: 'Sales' }).click();
  await page.getByRole('button', { name: 'Deactivate' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'team/permissions');

  await pressButton(page, 'Deactivate');
  await expect(page.getByText(/to sort out first/)).toBeVisible();
  await captureScreen(page, 'team/deactivation');

  await pressButton(page, 'Move all');
  await page.getByRole('radio', { name: 'Luis' }).click();
  await captureScreen(page, 'team/move-bookings');
});

test('member schedule', async ({ openPhone }) => {
  const page = await openPhone({ user: await signInAsOwner(), path: '/business/team' });
  await pressButton(page, /Luis/);
  await pressButton(page, /Weekly hours/);
  await expect(page.getByText('Day off')).toBeVisible();
  await captureScreen(page, 'team/hours');

  await pressButton(page, 'Back');
  await pressButton(page, /^Services/);
  await page.getByRole('checkbox', { name: /Beard trim/ }).click();
  await captureScreen(page, 'team/services');

  await pressButton(page, 'Save');
  await expect(page.getByText(/no longer fit/)).toBeVisible();
  await captureScreen(page, 'team/affected-bookings');

  await pressButton(page, 'Done');
  await pressButton(page, /^Services/);
  await page.getByRole('switch', { name: 'All services' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByText(/Services saved/)).toBeVisible();
});

test('a new team with long names', async ({ openPhone }) => {
  const business = await createBusiness({ name: LONG_NAME, lat: 42.65, lng: -73.75 });
  const page = await openPhone({ user: business.owner, path: '/business/team' });
  await expect(page.getByText('Just you so far')).toBeVisible();
  await captureScreen(page, 'team/list-empty');

  const { staffId, code } = await inviteMember(business, LONG_NAME);
  await page.goto(`/business/team/${staffId}`);
  await expect(page.getByText('Team code')).toBeVisible();
  await captureScreen(page, 'team/member-invited');

  const inviteePage = await openPhone();
  await inviteePage.getByLabel('Invite code').fill(code);
  await pressButton(inviteePage, 'Continue');
  await expect(inviteePage.getByText(/This is a team invite/)).toBeVisible();
  await captureScreen(inviteePage, 'team/join-sign-in');

  await pressButton(page, 'Deactivate');
  await captureScreen(page, 'team/deactivate-confirm');
  await pressButton(page, 'Deactivate member');
  await page.getByRole('alert').click();
  await captureScreen(page, 'team/list-deactivated');

  await pressButton(page, /Maximiliana/);
  await captureScreen(page, 'team/member-deactivated');
});

test('the team while loading and offline', async ({ openPhone }) => {
  const business = await createBusiness({ lat: 42.65, lng: -73.75 });
  const { staffId } = await inviteMember(business, 'Nina');
  const teamUrl = `${API_URL}/businesses/${business.id}/staff`;
  const page = await openPhone({ user: business.owner, path: '/business/more' });
  await page.route(teamUrl, () => undefined);
  await page.goto(`/business/team/${staffId}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'team/member-loading');

  await page.unroute(teamUrl);
  await page.goto('/business/team');
  await expect(page.getByText('Nina')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(/You're offline/)).toBeVisible();
  await captureScreen(page, 'team/list-offline');
});

test('a member without permissions', async ({ openPhone }) => {
  const business = await createBusiness({
    name: LONG_NAME,
    category: 'spa',
    lat: 42.65,
    lng: -73.75,
  });
  const page = await openPhone({ user: await joinTeam(business), path: '/business/more' });
  await expect(page.getByText('Leave team')).toBeVisible();
  await captureScreen(page, 'team/more-member');

  await pressButton(page, 'Notifications');
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await captureScreen(page, 'team/notifications-empty');

  await page.goto('/business/invites');
  await expect(page.getByText('No codes to share')).toBeVisible();
  await captureScreen(page, 'team/invites-empty');

  await page.goto('/business/settings/hours');
  await expect(page.getByText('For the owner only')).toBeVisible();
  await captureScreen(page, 'settings/not-owner');
});

test('joining and deleting', async ({ openPhone }) => {
  const page = await openPhone({
    user: await signInAs({ target: 'sam@tenora.example' }),
    path: '/profile',
  });
  await expect(page.getByText('Reminders')).toBeVisible();
  await captureScreen(page, 'team/profile');

  await pressButton(page, /Join a team/);
  await page.getByLabel('Invite code').fill('K7QM');
  await captureScreen(page, 'team/join');

  await page.goto('/delete-account');
  await expect(page.getByText('What you lose')).toBeVisible();
  await captureScreen(page, 'team/delete-account');

  const ownerPage = await openPhone({ user: await signInAsOwner(), path: '/delete-account' });
  await expect(ownerPage.getByText('What you lose')).toBeVisible();
  await captureScreen(ownerPage, 'team/delete-account-owner');

  await pressButton(ownerPage, 'Delete my account');
  await captureScreen(ownerPage, 'team/delete-account-confirm');
});
