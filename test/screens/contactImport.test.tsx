import type { ContactImport } from '@/api/generated';
import { createBusinessApp, launchApp, pressControl, screen } from '@test/renderApp';

const ROW = { name: 'Leo Park', phone: null, refusalReason: null, duplicateOf: null };
const REPORT: ContactImport = {
  addedCount: 1,
  duplicateCount: 1,
  refusedCount: 1,
  ignoredColumns: [],
  rows: [
    { ...ROW, rowNumber: 2, status: 'added' },
    { ...ROW, rowNumber: 3, status: 'duplicate', duplicateOf: { name: 'Leo Park', rowNumber: 2 } },
    { ...ROW, rowNumber: 4, status: 'refused', phone: 'n/a', refusalReason: 'phone_invalid' },
  ],
};

async function openImport() {
  const app = createBusinessApp();
  app.server.records.clients.importReport = REPORT;
  await launchApp(app, '/business/clients');
  await pressControl('Import from a file');
  return app;
}

describe('Contact import', () => {
  it('previews refused rows first, with their number and reason', async () => {
    await openImport();

    await pressControl('Choose a file');

    expect(await screen.findByText("“n/a” isn't a phone number.")).toBeOnTheScreen();
    expect(screen.getByText('Row 4')).toBeOnTheScreen();
  });

  it('names the row that a duplicate repeats', async () => {
    await openImport();
    await pressControl('Choose a file');

    await pressControl('Duplicates: 1', 'tab');

    expect(await screen.findByText('Same as row 2, Leo Park')).toBeOnTheScreen();
  });

  it('reports the added contacts when the first response was lost', async () => {
    const { server } = await openImport();
    await pressControl('Choose a file');
    server.loseNextResponse('importContacts');
    await pressControl('Add 1 contact');
    server.records.clients.importReport = { ...REPORT, addedCount: 0, duplicateCount: 2 };

    await pressControl('Add 1 contact');

    expect(await screen.findByText('1 contact added')).toBeOnTheScreen();
  });

  it("deletes the app's copy of the file when it is done", async () => {
    const { device } = await openImport();
    await pressControl('Choose a file');
    await pressControl('Add 1 contact');

    await pressControl('Done');

    expect([...device.csvFiles.temporaryFileNames]).toEqual([]);
  });

  it('refuses a file over 5 MB without uploading it', async () => {
    const { server, device } = await openImport();
    device.csvFiles.selection = { name: 'clients.csv', sizeBytes: 5_000_001 };

    await pressControl('Choose a file');

    expect(await screen.findByText(/This file is too big/)).toBeOnTheScreen();
    expect(server.listRequests('previewContactImport')).toEqual([]);
  });

  it.each([
    ['import_not_utf8', /Save the file as "CSV UTF-8"/],
    ['import_malformed', /A quotation mark in this file is never closed/],
    ['import_name_column_missing', /needs a header row with a "Name" column/],
    ['import_too_many_rows', /parts of up to 20,000 contacts or 5 MB/],
  ] as const)('says what to do about %s', async (code, expectedText) => {
    const { server } = await openImport();
    server.refuseWith('previewContactImport', code);

    await pressControl('Choose a file');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
