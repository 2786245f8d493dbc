import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { Permission } from '@/api/generated';
import { AppProviders } from '@/AppProviders';
import { createStore, TOKEN_STORAGE_KEY } from '@/store/createStore';
import { FakeDevice } from '@dev/FakeDevice';
import { SESSION_TOKEN } from '@dev/in-memory-server/features/AccountFeature';
import { buildMembership } from '@dev/in-memory-server/features/BusinessFeature';
import { InMemoryApiServer } from '@dev/in-memory-server/InMemoryApiServer';

export { screen };

export interface TestApp {
  server: InMemoryApiServer;
  device: FakeDevice;
}

export function createSignedOutApp(): TestApp {
  return { server: new InMemoryApiServer(), device: new FakeDevice() };
}

export function createCustomerApp(): TestApp {
  const app = createSignedOutApp();
  app.device.secureStorage.values.set(TOKEN_STORAGE_KEY, SESSION_TOKEN);
  return app;
}

/** Signed in as the owner of Northside Barbers or, given `permissions`, as a team member. */
export function createBusinessApp(permissions?: Permission[]): TestApp {
  const app = createCustomerApp();
  app.server.records.account.updateUser({
    role: permissions ? 'staff' : 'owner',
    memberships: [buildMembership(permissions)],
  });
  return app;
}

/** Lets timers, and the requests and renders that they start, run for `durationMs`. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real app, with its routes and store, at `url`. */
export async function launchApp({ server, device }: TestApp, url: string) {
  const dependencies = { device, transport: server.transport };
  const storePromise = createStore(dependencies);
  await jest.advanceTimersByTimeAsync(0);
  const store = await storePromise;
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders dependencies={dependencies} store={store}>
        {children}
      </AppProviders>
    ),
  });
  await advanceTime(0);
}

/** Quits the app once its cache is on disk, and launches it again. */
export async function relaunchApp(app: TestApp, url: string) {
  await advanceTime(1000);
  screen.unmount();
  await launchApp(app, url);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
