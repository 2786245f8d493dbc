import type { Permission, SaleDetail } from '@/api/generated';
import { buildSale } from '@dev/in-memory-server/features/SalesFeature';
import { pressInSheet } from '@test/pressInSheet';
import { advanceTime, createBusinessApp, launchApp, pressControl, screen } from '@test/renderApp';

const SALES_URL = '/business/sales';

async function openSale(overrides: Partial<SaleDetail>, permissions?: Permission[]) {
  const app = createBusinessApp(permissions);
  app.server.records.sales.sales = [buildSale(overrides)];
  await launchApp(app, `${SALES_URL}/sale-1`);
  return app;
}

describe('Sale detail', () => {
  it('has no link to a deleted client', async () => {
    await openSale({
      isClientDeleted: true,
      client: { id: 'customer-ava', name: 'Deleted customer', photoUrl: null },
    });

    expect(await screen.findByText('Deleted customer')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Deleted customer/ })).toBeNull();
  });

  it('names the consequences before voiding', async () => {
    await openSale({ outcome: 'reward_earned' });

    await pressControl('Void sale');

    expect(screen.getByText(/They lose the Treat this visit earned/)).toBeOnTheScreen();
    expect(screen.getByText('Your sales go down by $28.00.')).toBeOnTheScreen();
  });

  it('shows who voided the sale', async () => {
    await openSale({});

    await pressControl('Void sale');
    await pressInSheet('Void this sale?', 'Void sale');

    expect(await screen.findByText(/Voided by Marco on Thu, Jan 14/)).toBeOnTheScreen();
  });

  it('shows the sale as voided when the response was lost', async () => {
    const { server } = await openSale({});
    server.loseNextResponse('voidCharge');

    await pressControl('Void sale');
    await pressInSheet('Void this sale?', 'Void sale');
    await advanceTime(100);

    expect(screen.getByText('Voided')).toBeOnTheScreen();
    expect(screen.queryByText('Void this sale?')).toBeNull();
  });

  it.each([
    ['void_period_expired', 'Sales can be voided for 7 days.'],
    ['charge_not_latest', /Only a customer's latest sale/],
    ['permission_denied', /needs the Charge and Sales permissions/],
  ] as const)('explains %s instead of offering Void', async (voidRefusal, expectedText) => {
    await openSale({ canVoid: false, voidRefusal }, ['sales']);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Void sale' })).toBeNull();
  });
});
