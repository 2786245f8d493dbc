import { createInviteCode } from '../support/api';
import { signUp } from '../support/signUp';
import { expect, openTab, pressButton, test } from '../support/test';

test('acceptance 2: a new customer lands on Discover with an empty Cards tab', async ({
  openPhone,
}) => {
  const page = await openPhone();

  await signUp(page, await createInviteCode(), 'Mara Voss');
  await pressButton(page, /I'm a customer/);

  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
  await openTab(page, 'Cards');
  await expect(page.getByText('No cards yet')).toBeVisible();
});
