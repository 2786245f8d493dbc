import { signInAs } from '../support/api';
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
