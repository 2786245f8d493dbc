import { listSentCharges, openCharge, pressKeys, SAM } from '@test/fixtures/charge';
import { createBusinessApp, press, screen } from '@test/renderApp';

describe('Charge options', () => {
  it('credits the member who served', async () => {
    const app = await openCharge();

    await pressKeys('5', '00');
    await press(/Served by Marco/);
    await press(/Dana/, 'radio');
    await press('Show QR code');

    expect(listSentCharges(app)).toMatchObject([{ staffId: 'staff-dana' }]);
  });

  it('redeems the reward of the picked holder', async () => {
    const app = createBusinessApp();
    app.server.records.charge.rewards = [{ id: 'reward-1', capCents: 1000, customer: SAM }];
    await openCharge(app);

    await press('Classic cut', 'checkbox');
    await press(/Redeem a Treat/);
    await press(/Free service up to \$10.00/);
    await press('Show QR code');

    expect(listSentCharges(app)).toMatchObject([{ rewardId: 'reward-1', subtotalCents: 2800 }]);
  });

  it('says when nobody holds a reward', async () => {
    await openCharge();

    await press(/Redeem a Treat/);

    expect(await screen.findByText('No Treats to redeem')).toBeOnTheScreen();
  });

  it('records a walk-in as paid at once', async () => {
    const app = await openCharge();

    await pressKeys('5', '00');
    await press(/Client without the app/);
    await press(/Walk-in/);
    await press('Record sale');

    expect(await screen.findByRole('heading', { name: 'Paid' })).toBeOnTheScreen();
    expect(listSentCharges(app)).toMatchObject([{ isWalkIn: true }]);
  });
});
