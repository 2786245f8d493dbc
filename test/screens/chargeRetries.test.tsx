import { openCharge, pressKeys } from '@test/fixtures/charge';
import { pressControl, screen } from '@test/renderApp';

describe('Charge retries', () => {
  async function loseFirstAttempt() {
    const app = await openCharge();
    app.server.loseNextResponse('createCharge');
    await pressKeys('5', '00');
    await pressControl('Show QR code');
    await screen.findByText('No connection, try again');
    return app;
  }

  it('keeps the input without a connection', async () => {
    const app = await openCharge();
    await pressControl('Classic cut', 'checkbox');
    app.server.isReachable = false;

    await pressControl('Show QR code');

    expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
    expect(screen.getByText('$28.00')).toBeOnTheScreen();
  });

  it('removes the error at the next edit', async () => {
    await loseFirstAttempt();

    await pressControl('Delete');

    expect(screen.queryByText('No connection, try again')).toBeNull();
  });

  it('creates one charge when a lost response is retried', async () => {
    const app = await loseFirstAttempt();

    await pressControl('Show QR code');

    expect(await screen.findByLabelText('Payment QR code')).toBeOnTheScreen();
    expect(app.server.records.loyalty.charges).toHaveLength(1);
  });

  it('shows the saved charge when the amount changed after a lost response', async () => {
    const app = await loseFirstAttempt();

    await pressKeys('0');
    await pressControl('Show QR code');

    expect(await screen.findByLabelText('Payment QR code')).toBeOnTheScreen();
    expect(app.server.records.loyalty.charges).toMatchObject([{ amountCents: 500 }]);
  });

  it('starts the next client with an empty form and another id', async () => {
    const app = await openCharge();
    await pressControl('Classic cut', 'checkbox');
    await pressControl('Show QR code');
    await pressControl('Close');

    await pressControl('Beard trim', 'checkbox');
    await pressControl('Show QR code');

    expect(app.server.records.loyalty.charges).toMatchObject([
      { amountCents: 1400 },
      { amountCents: 2800 },
    ]);
  });
});
