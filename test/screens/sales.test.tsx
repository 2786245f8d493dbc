import type { Permission, SaleDetail } from '@/api/generated';
import { buildSale, buildSalesSummary } from '@dev/in-memory-server/features/SalesFeature';
import {
  advanceTime,
  createBusinessApp,
  launchApp,
  press,
  relaunchApp,
  screen,
} from '@test/renderApp';

const SALES_URL = '/business/sales';

function createAppWithSales() {
  const app = createBusinessApp();
  app.server.records.sales.sales = [buildSale()];
  app.server.records.sales.summaries = [
    buildSalesSummary({
      totalCents: 9000,
      saleCount: 3,
      averageCents: 3000,
      previousTotalCents: 10_000,
      changePercent: -10,
      buckets: [
        { start: '2027-01-11T00:00:00-05:00', totalCents: 2000, saleCount: 1 },
        { start: '2027-01-12T00:00:00-05:00', totalCents: 7000, saleCount: 2 },
      ],
      byService: [{ serviceId: null, name: null, totalCents: 9000, saleCount: 3 }],
    }),
  ];
  return app;
}

async function openSale(overrides: Partial<SaleDetail>, permissions?: Permission[]) {
  const app = createBusinessApp(permissions);
  app.server.records.sales.sales = [buildSale(overrides)];
  await launchApp(app, `${SALES_URL}/sale-1`);
  return app;
}

describe('Sales', () => {
  it('compares the period with the same part of the previous one', async () => {
    await launchApp(createAppWithSales(), SALES_URL);

    expect(await screen.findByLabelText('Down 10%')).toBeOnTheScreen();
    expect(screen.getByText('vs $100.00 by this time last week')).toBeOnTheScreen();
  });

  it('selects a bar by its screen reader label', async () => {
    await launchApp(createAppWithSales(), SALES_URL);

    await press('Mon, Jan 11 · $20.00 · 1 sale', 'radio');

    expect(screen.getByText('Mon, Jan 11 · $20.00 · 1 sale')).toBeOnTheScreen();
  });

  it('goes to February on "Next" from 31 January', async () => {
    const app = createBusinessApp();
    const month = { period: 'month', isInProgress: false } as const;
    app.server.records.sales.summaries = [
      buildSalesSummary(),
      buildSalesSummary({ period: 'day', previousDate: '2027-01-31' }),
      buildSalesSummary({
        period: 'day',
        isInProgress: false,
        startDate: '2027-01-31',
        endDate: '2027-01-31',
      }),
      buildSalesSummary({
        ...month,
        startDate: '2027-01-01',
        endDate: '2027-01-31',
        nextDate: '2027-02-01',
      }),
      buildSalesSummary({ ...month, startDate: '2027-02-01', endDate: '2027-02-28' }),
    ];
    await launchApp(app, SALES_URL);
    await press('Day', 'tab');
    await press('Previous day');
    await screen.findByText('Sun, Jan 31');
    await press('Month', 'tab');

    await press('Next month');

    expect(await screen.findByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
  });

  it('offers no period after the current one', async () => {
    await launchApp(createAppWithSales(), SALES_URL);

    expect(await screen.findByRole('button', { name: 'Next week' })).toBeDisabled();
  });

  it('says so when the period has no sales', async () => {
    await launchApp(createBusinessApp(), SALES_URL);

    expect(await screen.findByText('No sales yet')).toBeOnTheScreen();
  });

  it('loads the summary and the list on a retry after a failure', async () => {
    const app = createAppWithSales();
    app.server.loseNextResponse('getSalesSummary');
    app.server.loseNextResponse('listSales');
    await launchApp(app, SALES_URL);

    await press('Try again');

    expect(await screen.findByRole('button', { name: /Ava Brooks/ })).toBeOnTheScreen();
  });
});

describe('Sales export', () => {
  async function openExportSheet() {
    const app = createAppWithSales();
    await launchApp(app, SALES_URL);
    await screen.findByText('Jan 11 – 17');
    await press('Export sales');
    return app;
  }

  it('shares the bytes unchanged, byte order mark included', async () => {
    const { server, device } = await openExportSheet();
    server.records.sales.csv = '\uFEFFñ';

    await press('Share CSV file');

    expect(device.csvFiles.sharedFiles).toEqual([
      { fileName: 'sales-2027-01-11-to-2027-01-17.csv', bytes: [0xef, 0xbb, 0xbf, 0xc3, 0xb1] },
    ]);
  });

  it('requests the whole of the chosen year', async () => {
    const { server } = await openExportSheet();

    await press('All of 2026', 'radio');
    await press('Share CSV file');

    expect(server.listRequests('exportSales')).toMatchObject([
      { startDate: '2026-01-01', endDate: '2026-12-31' },
    ]);
  });

  it('shows a refusal instead of sharing it', async () => {
    const { server, device } = await openExportSheet();
    server.refuseWith('exportSales', 'permission_denied');

    await press('Share CSV file');

    expect(await screen.findByText(/You don't have permission/)).toBeOnTheScreen();
    expect(device.csvFiles.sharedFiles).toEqual([]);
  });

  it('deletes a leftover file at the next launch', async () => {
    const app = await openExportSheet();
    await press('Share CSV file');

    await relaunchApp(app, SALES_URL);

    expect([...app.device.csvFiles.temporaryFileNames]).toEqual([]);
  });
});

describe('Sale detail', () => {
  it('names the lost reward before voiding', async () => {
    await openSale({ outcome: 'reward_earned' });

    await press('Void');

    expect(screen.getByText(/They lose the Treat this visit earned/)).toBeOnTheScreen();
    expect(screen.getByText('Your sales go down by $28.00.')).toBeOnTheScreen();
  });

  it('shows who voided the sale', async () => {
    await openSale({});

    await press('Void');
    await press('Void sale');

    expect(await screen.findByText(/Voided by Marco on Thu, Jan 14/)).toBeOnTheScreen();
  });

  it('shows the sale as voided when the response was lost', async () => {
    const { server } = await openSale({});
    server.loseNextResponse('voidCharge');

    await press('Void');
    await press('Void sale');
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
    expect(screen.queryByRole('button', { name: 'Void' })).toBeNull();
  });
});
