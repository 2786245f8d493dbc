import { BEARD_TRIM, CUT } from '@dev/in-memory-server/features/BusinessFeature';
import { openSettings } from '@test/fixtures/settings';
import { setSwitch } from '@test/fixtures/team';
import { advanceTime, enterText, pressControl, screen } from '@test/renderApp';

async function enterNewService() {
  await pressControl('Add a service');
  await enterText('Service name', 'Buzz cut');
  await enterText('Price', '18');
}

it('shows an empty menu', async () => {
  await openSettings('services', { services: [] });

  expect(screen.getByText('Your menu is empty')).toBeOnTheScreen();
});

it('finds a service in a menu of 200', async () => {
  const services = Array.from({ length: 200 }, (_, index) => ({
    ...CUT,
    id: `service-${index}`,
    name: `Style ${index}`,
    active: true,
  }));
  await openSettings('services', { services });

  await enterText('Search services', 'style 199');

  expect(screen.getByRole('button', { name: /^Style/ })).toHaveTextContent(/Style 199/);
});

it('lists a new service without waiting for the refetch', async () => {
  const server = await openSettings('services');
  await enterNewService();
  server.delayResponses('getBusinessSettings');

  await pressControl('45 min', 'radio');
  await pressControl('Add to menu');

  expect(await screen.findByText('45 min · $18')).toBeOnTheScreen();
});

it('keeps one service when it is edited and retried after a lost response', async () => {
  const server = await openSettings('services', { services: [] });
  await enterNewService();
  server.loseNextResponse('createService');
  await pressControl('Add to menu');
  await advanceTime(100);

  await enterText('Price', '19');
  await pressControl('Add to menu');

  expect(server.listRequests('createService')).toHaveLength(1);
  expect(server.records.businessSettings.settings.services).toMatchObject([{ priceCents: 1900 }]);
});

it('keeps what was typed when the sheet is closed and reopened', async () => {
  await openSettings('services');
  await enterNewService();
  await pressControl('Close');
  await advanceTime(500);

  await pressControl('Add a service');

  expect(screen.getByLabelText('Service name')).toHaveDisplayValue('Buzz cut');
});

it.each([
  ['deactivates', false],
  ['reactivates', true],
])('%s a service', async (_action, active) => {
  const server = await openSettings('services', { services: [{ ...CUT, active: !active }] });

  await pressControl(/^Classic cut/);
  await setSwitch('On the menu', active);
  await pressControl('Save service');

  expect(server.records.businessSettings.settings.services).toEqual([{ ...CUT, active }]);
});

it('reorders the menu', async () => {
  const server = await openSettings('services');

  await pressControl('Change menu order');
  await pressControl('Move Beard trim up');
  await pressControl('Save order');

  expect(server.listRequests('reorderServices')[0]?.body.serviceIds).toEqual([
    BEARD_TRIM.id,
    CUT.id,
  ]);
});
