import { buildSale, buildSalesSummary } from '@dev/in-memory-server/features/SalesFeature';
import { createBusinessApp, launchApp, pressControl, relaunchApp, screen } from '@test/renderApp';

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

describe('Sales', () => {
  it('compares the period with the same part of the previous one', async () => {
    await launchApp(createAppWithSales(), SALES_URL);

    expect(await screen.findByLabelText('Down 10%')).toBeOnTheScreen();
    expect(screen.getByText('vs $100.00 by this time last week')).toBeOnTheScreen();
  });

  it('selects a bar by its screen reader label', async () => {
    await launchApp(createAppWithSales(), SALES_URL);

    await pressControl('Mon, Jan 11 · $20.00 · 1 sale', 'radio');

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
    await pressControl('Day', 'tab');
    await pressControl('Previous day');
    await screen.findByText('Sun, Jan 31');
    await pressControl('Month', 'tab');

    await pressControl('Next month');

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

    await pressControl('Try again');

    expect(await screen.findByRole('button', { name: /Ava Brooks/ })).toBeOnTheScreen();
  });
});

describe('Sales export', () => {
  async function openExportSheet() {
    const app = createAppWithSales();
    await launchApp(app, SALES_URL);
    await screen.findByText('Jan 11 – 17');
    await pressControl('Export sales');
    return app;
  }

  it('shares the bytes unchanged, byte order mark included', async () => {
    const { server, device } = await openExportSheet();
    server.records.sales.csv = '\uFEFFñ';

    await pressControl('Share CSV file');

    expect(device.csvFiles.sharedFiles).toEqual([
      { fileName: 'sales-2027-01-11-to-2027-01-17.csv', bytes: [0xef, 0xbb, 0xbf, 0xc3, 0xb1] },
    ]);
  });

  it('requests the whole of the chosen year', async () => {
    const { server } = await openExportSheet();

    await pressControl('All of 2026', 'radio');
    await pressControl('Share CSV file');

    expect(server.listRequests('exportSales')).toMatchObject([
      { startDate: '2026-01-01', endDate: '2026-12-31' },
    ]);
  });

  it('shows a refusal instead of sharing it', async () => {
    const { server, device } = await openExportSheet();
    server.refuseWith('exportSales', 'permission_denied');

    await pressControl('Share CSV file');

    expect(await screen.findByText(/You don't have permission/)).toBeOnTheScreen();
    expect(device.csvFiles.sharedFiles).toEqual([]);
  });

  it('deletes a leftover file at the next launch', async () => {
    const app = await openExportSheet();
    await pressControl('Share CSV file');

    await relaunchApp(app, SALES_URL);

    expect([...app.device.csvFiles.temporaryFileNames]).toEqual([]);
  });
});
