import type { Card } from '@/api/generated';
import { createAppWithCard } from '@test/fixtures/cards';
import { signIn, signOut } from '@test/fixtures/session';
import {
  advanceTime,
  createBusinessApp,
  createCustomerApp,
  launchApp,
  relaunchApp,
  screen,
  type TestApp,
} from '@test/renderApp';

async function signInAsAnotherUser({ server }: TestApp) {
  const user = server.records.account.updateUser({ name: 'Mara Voss' });
  server.setHandler('verifyCode', () => ({ token: 'another-token', user }));
  await signIn('mara@example.com');
  await screen.findByRole('tab', { name: 'Discover' });
}

function readDisk({ device }: TestApp) {
  return [...device.cacheStorage.values.values(), ...device.secureStorage.values.values()].join();
}

it('erases the token and the cache from the phone on sign-out', async () => {
  const app = createAppWithCard();
  await launchApp(app, '/cards');
  await screen.findByText('Northside Barbers');

  await signOut();
  await advanceTime(1000);

  expect(readDisk(app)).not.toMatch(/Northside|Sam Ortiz|session-token/);
});

it('signs out without a connection', async () => {
  const app = createCustomerApp();
  await launchApp(app, '/profile');
  await screen.findByText('Sam Ortiz');
  app.server.isReachable = false;

  await signOut();

  expect(app.device.secureStorage.values.size).toBe(0);
});

it('returns to Welcome and erases the cache after a 401', async () => {
  const app = createAppWithCard();
  await launchApp(app, '/cards');
  await screen.findByText('Northside Barbers');
  app.server.refuseWith('getAccount', 'unauthenticated');

  await relaunchApp(app, '/cards');
  await advanceTime(1000);

  expect(screen.getByLabelText('Invite code')).toBeOnTheScreen();
  expect(readDisk(app)).not.toMatch(/Northside|Sam Ortiz|session-token/);
});

it("keeps a late response of the previous user out of the next user's cache", async () => {
  const app = createAppWithCard();
  const releaseCards = app.server.delayResponses('listCards');
  await launchApp(app, '/cards');
  await signOut();
  await signInAsAnotherUser(app);

  releaseCards();
  await advanceTime(1000);

  expect(readDisk(app)).not.toContain('listCards');
});

it("keeps the next user signed in when the previous user's request ends in a late 401", async () => {
  const app = createCustomerApp();
  app.server.refuseWith('listCards', 'unauthenticated');
  const releaseCards = app.server.delayResponses('listCards');
  await launchApp(app, '/cards');
  await signOut();
  await signInAsAnotherUser(app);

  releaseCards();
  await advanceTime(100);

  expect(screen.getByRole('tab', { name: 'Discover' })).toBeOnTheScreen();
});

it('ignores a cache of another version', async () => {
  const app = createAppWithCard();
  await launchApp(app, '/cards');
  await screen.findByText('Northside Barbers');
  await advanceTime(1000);
  screen.unmount();
  const { values } = app.device.cacheStorage;
  values.forEach((json, key) =>
    values.set(key, JSON.stringify({ ...JSON.parse(json), version: 0 })),
  );
  app.server.isReachable = false;

  await launchApp(app, '/cards');

  expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
});

it('opens the side that an earlier version stored', async () => {
  const app = createBusinessApp();
  const state = { side: 'customer', businessId: null, hasPromptedForNotifications: true };
  app.device.cacheStorage.values.set('tenora.preferences', JSON.stringify({ version: 1, state }));

  await launchApp(app, '/');

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeOnTheScreen();
});

it('shows an error screen instead of a blank one when rendering fails', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = createCustomerApp();
  app.server.records.loyalty.cards = [{ businessId: 'malformed' } as Card];

  await launchApp(app, '/cards');

  expect(await screen.findByRole('button', { name: 'Reload' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
