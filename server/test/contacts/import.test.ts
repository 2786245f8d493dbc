import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import {
  buildContactsFile,
  getExportLines,
  listClientNames,
  requestContact,
  requestImport,
} from '../support/client-fixtures.js';
import {
  type BusinessFixture,
  createBusinessFixture,
  createMemberFixture,
} from '../support/fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const CLEAN_FILE = 'Name,Phone\nPepa Núñez,+12125550142\nWalter Reed,\n';
const TWO_PHONES_FILE = 'Name,Home Phone,Mobile\nAva,212 555 0100,212 555 0142';

function requestPreview(business: BusinessFixture, file: string | Buffer) {
  const url = `/businesses/${business.id}/contacts/import/preview?regionCode=US`;
  return business.owner.api.uploadFile('POST', url, file);
}

async function previewFile(file: string | Buffer) {
  return requestPreview(await createBusinessFixture(server), file);
}

describe('reading a file', () => {
  it.each([
    ['commas', CLEAN_FILE],
    ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
    ['tabs and empty cells', 'City\tName\tPhone\n\tPepa Núñez\t2125550142\n\tWalter Reed\t\n'],
    ['a byte order mark', `\uFEFF${CLEAN_FILE}`],
    ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
    ['other header spellings', CLEAN_FILE.replace('Name,Phone', ' FULL_NAME ,mobile no.')],
    ['title rows', `Clients\n"Northside", Brooklyn; 2027\n${CLEAN_FILE}`],
    ['empty rows', `\n${CLEAN_FILE.replaceAll('\n', '\n,\n\n')}`],
    ['a repeated header', CLEAN_FILE.replace('Walter', 'Name,Phone\nWalter')],
    ['first and last names', 'Last name,First name,Tel\nNúñez,Pepa,2125550142\nReed,Walter'],
    ['name and surname', 'Name,Surname,Phone\nPepa,Núñez,2125550142\nWalter,Reed,'],
    ['a national number', CLEAN_FILE.replace('+12125550142', '(212) 555-0142')],
    ['a number with decimals', CLEAN_FILE.replace('+12125550142', '2125550142.00')],
    ['a number with thousands separators', CLEAN_FILE.replace('+12125550142', '"2,125,550,142"')],
    ['a total row', `${CLEAN_FILE}Total,2`],
    ['a placeholder for no number', CLEAN_FILE.replace('Reed,', 'Reed,n/a')],
    [
      'several phone columns',
      'Name,Home Phone,Mobile\nPepa Núñez,2125550100,2125550142\nWalter Reed,,',
    ],
    [
      'Google Contacts columns',
      'First Name,Last Name,Phone 1 - Label,Phone 1 - Value\nPepa,Núñez,Mobile,+1 212-555-0142 ::: +1 212-555-0100\nWalter,Reed,,',
    ],
  ])('reads the same contacts from %s', async (_description, file) => {
    expect((await previewFile(file)).body.rows).toMatchObject([
      { status: 'added', name: 'Pepa Núñez', phone: '+12125550142' },
      { status: 'added', name: 'Walter Reed', phone: null },
    ]);
  });

  it('keeps an unquoted comma in a file of one column', async () => {
    expect((await previewFile('Name\nReed, Walter')).body.rows).toMatchObject([
      { name: 'Reed, Walter' },
    ]);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const { body } = await previewFile('Title\n\nName,Notes\nAva,"two\nlines"\n\nBen,');

    expect(body.rows.map((row) => row.rowNumber)).toEqual([4, 6]);
  });

  it('names the columns that it leaves out', async () => {
    const { body } = await previewFile('Name,Email,Birthday,\nAva,ava@example.com,3 May,');

    expect(body.ignoredColumns).toEqual(['Email', 'Birthday']);
  });

  it.each([
    ['name_missing', ',2125550142,'],
    ['name_missing', '-----,,'],
    ['name_too_long', `${'a'.repeat(101)},,`],
    ['notes_too_long', `Ava,,${'a'.repeat(2001)}`],
    ['phone_invalid', 'Ava,555,'],
    ['phone_invalid', 'Ava,ask her mother,'],
    ['phone_rounded', 'Ava,2.13E+09,'],
    ['cells_misaligned', 'Reed, Walter,2125550142,Pays cash'],
    ['cells_misaligned', '"Ava,,\nEli,,\nIvy",,'],
  ])('refuses a row as %s and keeps the next one', async (refusalReason, line) => {
    expect((await previewFile(`Name,Phone,Notes\n${line}\nBen,,`)).body.rows).toMatchObject([
      { rowNumber: 2, status: 'refused', refusalReason },
      { rowNumber: 3, status: 'added', name: 'Ben' },
    ]);
  });

  it.each([
    ['Windows-1252 text', Buffer.from(CLEAN_FILE, 'latin1'), 'import_not_utf8'],
    ['UTF-16 text', Buffer.from('Name\nAva', 'utf16le'), 'import_not_utf8'],
    ['an unclosed quotation mark', 'Name,Phone\n"Ava,\nBen,', 'import_malformed'],
    ['no header', 'Ava,2125550142', 'import_name_column_missing'],
    ['an empty file', '', 'import_name_column_missing'],
    ['20,001 rows', buildContactsFile(20_001), 'import_too_many_rows'],
    ['more than 5 MB', 'a'.repeat(5_000_001), 'payload_too_large'],
  ])('refuses %s', async (_description, file, expectedCode) => {
    expect((await previewFile(file)).body.code).toBe(expectedCode);
  });
});

describe('importing', () => {
  it('changes nothing in a preview', async () => {
    const business = await createBusinessFixture(server);

    await requireBody(requestPreview(business, CLEAN_FILE));

    expect(await listClientNames(business)).toEqual([]);
  });

  it('adds only the rows that it reports as added', async () => {
    const business = await createBusinessFixture(server);

    const { body } = await requestImport(business, `${CLEAN_FILE}Ava,555\nPepa,2125550142`);

    expect(body).toMatchObject({ addedCount: 2, duplicateCount: 1, refusedCount: 1 });
    expect(await listClientNames(business)).toEqual(['Pepa Núñez', 'Walter Reed']);
  });

  it('adds nothing the second time, also for rows without a phone number', async () => {
    const business = await createBusinessFixture(server);
    await requireBody(requestImport(business, CLEAN_FILE));

    expect((await requestImport(business, CLEAN_FILE)).body).toMatchObject({
      addedCount: 0,
      duplicateCount: 2,
    });
  });

  it('adds each row once when the file is sent twice at the same time', async () => {
    const business = await createBusinessFixture(server);

    await Promise.all([requestImport(business, CLEAN_FILE), requestImport(business, CLEAN_FILE)]);

    expect(await listClientNames(business)).toEqual(['Pepa Núñez', 'Walter Reed']);
  });

  it('names the existing contact that a row duplicates', async () => {
    const business = await createBusinessFixture(server);
    await requireBody(requestContact(business, { name: 'Josefa', phone: '(212) 555-0142' }));

    const { body } = await requestPreview(business, CLEAN_FILE);

    expect(body.rows[0].duplicateOf).toEqual({ name: 'Josefa', rowNumber: null });
  });

  it.each([
    ['preview', requestPreview],
    ['import', requestImport],
  ])(
    'names the earlier row of a duplicate in another batch of the %s',
    async (_description, sendFile) => {
      const file = `${buildContactsFile(600)}\nCLIENT 0`;

      const { body } = await sendFile(await createBusinessFixture(server), file);

      expect(body.rows.at(-1).duplicateOf).toEqual({ name: 'Client 0', rowNumber: 2 });
    },
  );

  it('adds two people of the same name with different numbers', async () => {
    const { body } = await previewFile('Name,Phone\nSam,2125550142\nSam,2125550143');

    expect(body.addedCount).toBe(2);
  });

  it('stores notes for a holder of notes', async () => {
    const business = await createBusinessFixture(server);

    await requestImport(business, 'Name,Notes\nAva,Pays cash');

    expect((await getExportLines(business))[1]).toBe('Ava,,Pays cash,');
  });

  it('keeps a second phone number in the notes', async () => {
    const business = await createBusinessFixture(server);

    await requestImport(business, TWO_PHONES_FILE);

    expect((await getExportLines(business))[1]).toBe("Ava,'+12125550142,Home Phone: 212 555 0100,");
  });

  it("keeps a phone number's extension in the notes", async () => {
    const business = await createBusinessFixture(server);

    await requestImport(business, 'Name,Phone\nAva,212 555 0142 ext. 12');

    expect((await getExportLines(business))[1]).toBe(
      "Ava,'+12125550142,Phone: 212 555 0142 ext. 12,",
    );
  });

  it('names the column of a second phone number for a member without notes', async () => {
    const business = await createBusinessFixture(server);
    const member = await createMemberFixture(server, business, ['clients']);

    const { body } = await requestImport(business, TWO_PHONES_FILE, member);

    expect(body.ignoredColumns).toEqual(['Home Phone']);
  });

  it('stores nothing from a file that is malformed after its first batch', async () => {
    const business = await createBusinessFixture(server);

    await requestImport(business, `${buildContactsFile(2000)}\n"Ava`);

    expect(await listClientNames(business)).toEqual([]);
  });

  it('leaves notes out, and says so, for a member without notes', async () => {
    const business = await createBusinessFixture(server);
    const member = await createMemberFixture(server, business, ['clients']);

    const { body } = await requestImport(business, 'Name,Notes\nAva,Pays cash', member);

    expect(body.ignoredColumns).toEqual(['Notes']);
    expect((await getExportLines(business))[1]).toBe('Ava,,,');
  });
});
