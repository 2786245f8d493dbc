import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import { setSwitch } from '@test/fixtures/team';
import {
  advanceTime,
  createCustomerApp,
  enterText,
  launchApp,
  pressControl,
  relaunchApp,
  screen,
} from '@test/renderApp';

function createOwnerApp() {
  const app = createCustomerApp();
  app.server.records.account.updateUser({ role: 'owner' });
  return app;
}

async function openLocationStep(app = createOwnerApp()) {
  await launchApp(app, '/');
  await completeIdentityStep();
  return app;
}

async function completeIdentityStep() {
  await enterText('Business name', ' Corner Cuts ');
  await pressControl('Barber', 'radio');
  await pressControl('Continue');
}

async function openHoursStep() {
  const app = await openLocationStep();
  await enterText('Address', 'Calle Mayor 1');
  await enterText('Coordinates', '40,4168 -3,7038');
  await pressControl('Continue');
  return app;
}

async function openServicesStep() {
  const app = await openHoursStep();
  await pressControl('Continue');
  return app;
}

async function addClassicCut(price: string) {
  await pressControl('Add Classic cut');
  await enterText('Price', price);
  await pressControl('Add to menu');
}

async function submitSetup() {
  await pressControl('Open my business');
  await advanceTime(100);
}

describe('steps', () => {
  it('shows an error beside each missing field', async () => {
    await launchApp(createOwnerApp(), '/');

    await pressControl('Continue');

    expect(screen.getByText("Enter your business's name.")).toBeOnTheScreen();
    expect(screen.getByText('Choose the category that fits best.')).toBeOnTheScreen();
  });

  it('clears an error once its field is corrected', async () => {
    await launchApp(createOwnerApp(), '/');
    await pressControl('Continue');

    await enterText('Business name', 'Corner Cuts');

    expect(screen.queryByText("Enter your business's name.")).toBeNull();
  });

  it('returns to the previous step, with its input, on a system back action', async () => {
    await launchApp(createCustomerApp(), '/profile');
    await pressControl('Set up a business');
    await completeIdentityStep();

    act(() => router.back());

    expect(await screen.findByLabelText('Business name')).toHaveDisplayValue(' Corner Cuts ');
  });

  it('returns to the previous step when no screen lies behind setup', async () => {
    await openLocationStep();

    if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    else await pressControl('Back');

    expect(await screen.findByText('Step 1 of 4')).toBeOnTheScreen();
  });

  it('leaves a started setup only after a confirmation', async () => {
    await launchApp(createCustomerApp(), '/profile');
    await pressControl('Set up a business');
    await enterText('Business name', 'Corner Cuts');

    await pressControl('Back');
    await pressControl('Discard changes');

    expect(screen).toHavePathname('/profile');
  });

  it('keeps an owner who postponed setup on the customer side', async () => {
    const app = createOwnerApp();
    await launchApp(app, '/');

    await pressControl('Set up later');
    await relaunchApp(app, '/');

    expect(screen).toHavePathname('/discover');
  });

  it('requires an open day', async () => {
    await openHoursStep();

    for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'])
      await setSwitch(day, false);

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

describe('pin', () => {
  it("takes the phone's location", async () => {
    await openLocationStep();

    await pressControl('Use my location');

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('40.72, -73.95');
  });

  it('opens the settings when location is blocked', async () => {
    const { device } = await openLocationStep();
    device.location.promptAnswer = 'blocked';
    await pressControl('Use my location');

    await pressControl('Settings');

    expect(device.openSettingsCount).toBe(1);
  });

  it('stops waiting for a location fix after the timeout', async () => {
    const { device } = await openLocationStep();
    device.location.getCurrentCoordinates = () => new Promise(() => undefined);

    await pressControl('Use my location');
    await advanceTime(15_000);

    expect(screen.getByText(/We couldn't find your location/)).toBeOnTheScreen();
  });

  it('names the cause when coordinates are ambiguous', async () => {
    await openLocationStep();

    await enterText('Coordinates', '40,7,73');
    await pressControl('Continue');

    expect(screen.getByText(/which comma separates the two numbers/)).toBeOnTheScreen();
  });

  it('draws the bundled tile and derives the time zone', async () => {
    const { device } = await openLocationStep();
    const tile = { land: '', lakes: '', rivers: '', towns: [[0, 0, 9, 'Null Island']] };
    device.mapFiles.set('4_4', JSON.stringify({ '16/16': tile }));

    await enterText('Coordinates', '0, 0');
    await advanceTime(300);

    expect(await screen.findByLabelText('Map with a pin near Null Island')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Time zone: New York')).toBeOnTheScreen();
  });
});

describe('services', () => {
  it.each(['12,50', '12.50', '$12.5'])('saves the price "%s" as 1250 cents', async (price) => {
    const { server } = await openServicesStep();

    await addClassicCut(price);
    await submitSetup();

    expect(server.listRequests('createBusiness')[0]?.body.services).toEqual([
      { name: 'Classic cut', priceCents: 1250, minutes: 30 },
    ]);
  });

  it('names the cause when a price is ambiguous', async () => {
    await openServicesStep();

    await addClassicCut('1,250');

    expect(screen.getByText(/The comma could mark thousands or cents/)).toBeOnTheScreen();
  });

  it('requires a service', async () => {
    await openServicesStep();
    await addClassicCut('28');
    await pressControl(/^Classic cut/);
    await pressControl('Remove service');

    await submitSetup();

    expect(screen.getByText(/Add at least one service/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('sends what was entered and opens the agenda', async () => {
    const { server } = await openServicesStep();
    await addClassicCut('28');

    await submitSetup();

    expect(screen).toHavePathname('/business/agenda');
    expect(server.listRequests('createBusiness')).toMatchObject([
      { body: { name: 'Corner Cuts', category: 'barber', lat: 40.4168, lng: -3.7038 } },
    ]);
  });

  it('retries with the same id and input', async () => {
    const { server } = await openServicesStep();
    await addClassicCut('28');
    server.refuseWith('createBusiness', 'internal_error');
    await submitSetup();

    await submitSetup();

    const [firstRequest, secondRequest] = server.listRequests('createBusiness');
    expect(screen.getByText('No connection, try again')).toBeOnTheScreen();
    expect(secondRequest).toEqual(firstRequest);
  });

  it('opens the business that was created when the response is lost', async () => {
    const { server } = await openServicesStep();
    await addClassicCut('28');
    server.loseNextResponse('createBusiness');

    await submitSetup();

    expect(screen).toHavePathname('/business/agenda');
  });

  it('stays in setup until the new membership is loaded', async () => {
    const { server } = await openServicesStep();
    await addClassicCut('28');
    server.delayResponses('getAccount');

    await submitSetup();

    expect(screen.getByRole('button', { name: 'Open my business' })).toBeBusy();
  });
});
