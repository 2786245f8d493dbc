import { advanceTime, createBusinessApp, launchApp, relaunchApp, screen } from '@test/renderApp';

it('tells a team member that settings are for the owner', async () => {
  await launchApp(createBusinessApp(['team']), '/business/settings/services');

  expect(await screen.findByText('For the owner only')).toBeOnTheScreen();
});

it('shows a skeleton while loading', async () => {
  const app = createBusinessApp();
  app.server.delayResponses('getBusinessSettings');

  await launchApp(app, '/business/settings/photos');

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

it('replaces the details kept on the phone with the current ones', async () => {
  const app = createBusinessApp();
  await launchApp(app, '/business/settings/details');
  await screen.findByLabelText('Address');
  await advanceTime(60_000);
  app.server.records.businessSettings.updateSettings({ address: '1 Main St' });
  const releaseResponses = app.server.delayResponses('getBusinessSettings');
  await relaunchApp(app, '/business/settings/details');
  await screen.findByDisplayValue('12 Bedford Ave, Brooklyn');

  releaseResponses();

  expect(await screen.findByDisplayValue('1 Main St')).toBeOnTheScreen();
});

it('offers a retry when loading fails', async () => {
  const app = createBusinessApp();
  app.server.refuseWith('getBusinessSettings', 'internal_error');

  await launchApp(app, '/business/settings/hours');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
