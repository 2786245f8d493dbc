import { listSentCharges, openCharge, pressKeys, SAM } from '@test/fixtures/charge';
import { createBusinessApp, pressControl, screen } from '@test/renderApp';

describe('Charge options', () => {
  it('credits the member who served', async () => {
    const app = await openCharge();

    await pressKeys('5', '00');
    await pressControl(/Served by Marco/);
    await pressControl(/Dana/, 'radio');
    await pressControl('Show QR code');

    expect(listSentCharges(app)).toMatchObject([{ staffId: 'staff-dana' }]);
  });

  it('redeems the reward of the picked holder', async () => {
    const app = createBusinessApp();
    app.server.records.charge.rewards = [{ id: 'reward-1', capCents: 1000, customer: SAM }];
    await openCharge(app);

    await pressControl('Classic cut', 'checkbox');
    await pressControl(/Redeem a Treat/);
    await pressControl(/Free service up to \$10.00/);
    await pressControl('Show QR code');

    expect(listSentCharges(app)).toMatchObject([{ rewardId: 'reward-1', subtotalCents: 2800 }]);
  });

  it('says when nobody holds a reward', async () => {
    await openCharge();

    await pressControl(/Redeem a Treat/);

    expect(await screen.findByText('No Treats to redeem')).toBeOnTheScreen();
  });

  it('records a walk-in as paid at once', async () => {
    const app = await openCharge();

    await pressKeys('5', '00');
    await pressControl(/Client without the app/);
    await pressControl(/Walk-in/);
    await pressControl('Record sale');

    expect(await screen.findByRole('heading', { name: 'Paid' })).toBeOnTheScreen();
    expect(listSentCharges(app)).toMatchObject([{ isWalkIn: true }]);
  });
});
