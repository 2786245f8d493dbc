import { CUT } from '@dev/in-memory-server/features/BusinessFeature';
import { listSentCharges, openCharge, pressKeys } from '@test/fixtures/charge';
import { advanceTime, createBusinessApp, enterText, pressControl, screen } from '@test/renderApp';

describe('Charge amount', () => {
  it('shows a code for the typed amount', async () => {
    const app = await openCharge();

    await pressKeys('4', '2', '00');
    await pressControl('Show QR code');

    expect(await screen.findByLabelText('Payment QR code')).toBeOnTheScreen();
    expect(listSentCharges(app)).toMatchObject([{ subtotalCents: 4200, serviceIds: [] }]);
  });

  it('re-renders no control on a key press', async () => {
    await openCharge();
    await screen.findByRole('checkbox', { name: 'Classic cut' });
    await advanceTime(100);
    const controls = [
      screen.getByRole('checkbox', { name: 'Classic cut' }),
      ...['7', 'Show QR code', /Redeem a Treat/].map((name) =>
        screen.getByRole('button', { name }),
      ),
    ];
    const propsBefore = controls.map(({ props }) => props);

    await pressKeys('4');

    expect(screen.getByText('$0.04')).toBeOnTheScreen();
    expect(controls.map(({ props }) => propsBefore.includes(props))).not.toContain(false);
  });

  it('sums the selected services', async () => {
    await openCharge();

    await pressControl('Classic cut', 'checkbox');
    await pressControl('Beard trim', 'checkbox');

    expect(screen.getByText('$42.00')).toBeOnTheScreen();
  });

  it('subtracts a deselected service', async () => {
    await openCharge();
    await pressControl('Classic cut', 'checkbox');
    await pressControl('Beard trim', 'checkbox');

    await pressControl('Classic cut', 'checkbox');

    expect(screen.getByText('$14.00')).toBeOnTheScreen();
  });

  it('finds a service among 200, ignoring accents', async () => {
    const app = createBusinessApp();
    app.server.records.business.profile.services = [
      ...Array.from({ length: 199 }, (_, index) => ({ ...CUT, id: `service-${index}` })),
      { id: 'service-peel', name: 'Crème peel', priceCents: 6500, minutes: 30 },
    ];
    await openCharge(app);

    await pressControl('All services');
    await enterText('Search services', 'creme');
    await pressControl(/Crème peel/, 'checkbox');
    await pressControl('Done');

    expect(screen.getByText('$65.00')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Crème peel' })).toBeChecked();
  });

  it('asks for an amount instead of charging nothing', async () => {
    const app = await openCharge();

    await pressControl('Show QR code');

    expect(screen.getByText('Enter an amount first.')).toBeOnTheScreen();
    expect(listSentCharges(app)).toEqual([]);
  });

  it('charges $300 without a confirmation', async () => {
    const app = await openCharge();

    await pressKeys('3', '00', '00');
    await pressControl('Show QR code');

    expect(listSentCharges(app)).toMatchObject([{ subtotalCents: 30_000 }]);
  });

  it('charges $300.01 only after a confirmation', async () => {
    const app = await openCharge();
    await pressKeys('3', '00', '0', '1');
    await pressControl('Show QR code');
    expect(listSentCharges(app)).toEqual([]);

    await pressControl('Charge $300.01');

    expect(listSentCharges(app)).toMatchObject([{ subtotalCents: 30_001 }]);
  });

  it('keeps the keypad usable when the services fail to load', async () => {
    const app = createBusinessApp();
    app.server.refuseWith('getBusinessProfile', 'internal_error');
    await openCharge(app);

    await pressKeys('5', '00');

    expect(await screen.findByText("Services didn't load")).toBeOnTheScreen();
    expect(screen.getByText('$5.00')).toBeOnTheScreen();
  });
});
