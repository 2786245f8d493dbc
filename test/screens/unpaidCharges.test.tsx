import { buildStaffCharge } from '@dev/in-memory-server/features/ChargeFeature';
import { openCharge } from '@test/fixtures/charge';
import { createBusinessApp, pressControl, screen } from '@test/renderApp';

describe('unpaid charges', () => {
  async function openUnpaidCharges() {
    const app = createBusinessApp();
    app.server.records.loyalty.charges = [buildStaffCharge()];
    await openCharge(app);
    await pressControl('1 unpaid');
    return app;
  }

  it('reopens the code', async () => {
    await openUnpaidCharges();

    await pressControl(/15 min left/);

    expect(await screen.findByLabelText('Payment QR code')).toBeOnTheScreen();
  });

  it('records one as a walk-in', async () => {
    const app = await openUnpaidCharges();

    await pressControl('Record sale of $28.00');
    await pressControl(/Walk-in/);

    expect(await screen.findByText('Nothing unpaid')).toBeOnTheScreen();
    expect(app.server.records.loyalty.charges).toMatchObject([{ status: 'paid' }]);
  });

  it('cancels one after a confirmation', async () => {
    const app = await openUnpaidCharges();

    await pressControl('Cancel charge of $28.00');
    await pressControl('Cancel charge');

    expect(await screen.findByText('Nothing unpaid')).toBeOnTheScreen();
    expect(app.server.records.loyalty.charges).toMatchObject([{ status: 'cancelled' }]);
  });
});
