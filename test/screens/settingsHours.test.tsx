import { openSettings } from '@test/fixtures/settings';
import { setSwitch } from '@test/fixtures/team';
import { enterText, pressControl, screen } from '@test/renderApp';

const hours = [
  { weekday: 1, open: '09:00', close: '18:00' },
  { weekday: 5, open: '20:00', close: '23:00' },
];

it('splits a day around lunch', async () => {
  const server = await openSettings('hours', { hours });

  await pressControl('Add hours on Monday');
  await pressControl('Save');

  expect(server.records.businessSettings.settings.hours).toEqual([
    { weekday: 1, open: '09:00', close: '13:00' },
    { weekday: 1, open: '14:00', close: '18:00' },
    { weekday: 5, open: '20:00', close: '23:00' },
  ]);
});

it('marks a closing time past midnight', async () => {
  await openSettings('hours', { hours });

  await pressControl('Friday until 11 PM');
  await enterText('Time', '02:00');
  await pressControl('Set');

  expect(screen.getByRole('button', { name: 'Friday until 2 AM next day' })).toBeOnTheScreen();
});

it('copies a day to the open days and to those chosen', async () => {
  const server = await openSettings('hours', { hours });

  await pressControl("Copy Monday's hours");
  await pressControl(/Sunday/, 'checkbox');
  await pressControl('Copy to 2 days');
  await pressControl('Save');

  expect(server.records.businessSettings.settings.hours).toEqual([
    { weekday: 0, open: '09:00', close: '18:00' },
    { weekday: 1, open: '09:00', close: '18:00' },
    { weekday: 5, open: '09:00', close: '18:00' },
  ]);
});

it("restores a day's hours when it is reopened", async () => {
  await openSettings('hours', { hours });

  await setSwitch('Friday', false);
  await setSwitch('Friday', true);

  expect(screen.getByRole('button', { name: 'Friday from 8 PM' })).toBeOnTheScreen();
});
