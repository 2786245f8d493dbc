import { createCustomer, signInAs } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, pressButton, test } from '../support/test';

test('profile', async ({ openPhone }) => {
  const page = await openPhone({
    user: await signInAs({ target: 'sam@tenora.example' }),
    path: '/profile',
  });
  await expect(page.getByText('Sam Ortiz')).toBeVisible();
  await captureScreen(page, 'profile/profile');

  await pressButton(page, /Invite friends/);
  await expect(page.getByRole('button', { name: /^Share/ })).toHaveCount(5);
  await captureScreen(page, 'profile/invites');

  await pressButton(page, 'Back');
  await pressButton(page, /Sam Ortiz/);
  await page.getByLabel('Your name').fill('Samuel Ortiz');
  await captureScreen(page, 'profile/edit');

  await pressButton(page, 'Back');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await captureScreen(page, 'profile/discard');
});

test('notifications', async ({ openPhone }) => {
  const page = await openPhone({
    user: await signInAs({ target: 'sam@tenora.example' }),
    path: '/notifications',
  });
  await expect(page.getByText(/ago$/).first()).toBeVisible();
  await captureScreen(page, 'profile/notifications');
});

test('a new account with a long name', async ({ openPhone }) => {
  const user = await createCustomer(
    'Maximiliana Wolfeschlegelsteinhausen de la Santísima Trinidad Montgomery-Featherstonehaugh the Third',
  );
  const page = await openPhone({ user, path: '/notifications' });
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await captureScreen(page, 'profile/notifications-empty');

  await page.goto('/profile');
  await expect(page.getByText(/Maximiliana/)).toBeVisible();
  await captureScreen(page, 'profile/long-name');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'profile/sign-out');
});
