import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { nativeCsvFiles } from './nativeFiles';

const CSV_BYTES = new Uint8Array([0xef, 0xbb, 0xbf, 0x41]);

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createPickedCopy() {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  directory.create({ intermediates: true });
  const copy = new File(directory, 'copy.csv');
  copy.create();
  copy.write(CSV_BYTES);
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: copy.uri, name: 'Clients.csv', lastModified: 0 }],
  });
  return copy;
}

async function shareCsvFile() {
  await nativeCsvFiles.shareFile('sales.csv', CSV_BYTES);
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

afterEach(() => nativeCsvFiles.deleteTemporaryFiles());

describe('pickFile', () => {
  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await nativeCsvFiles.pickFile()).toBeNull();
  });

  it("returns the original's name and the copy's size", async () => {
    createPickedCopy();

    expect(await nativeCsvFiles.pickFile()).toMatchObject({ name: 'Clients.csv', sizeBytes: 4 });
  });

  it('deletes the copy on request', async () => {
    const copy = createPickedCopy();
    const pickedFile = await nativeCsvFiles.pickFile();

    pickedFile?.deleteCopy();

    expect(copy.exists).toBe(false);
  });
});

describe('shareFile', () => {
  it('shares the bytes with their byte order mark', async () => {
    const file = await shareCsvFile();

    expect([...(await file.bytes())]).toEqual([0xef, 0xbb, 0xbf, 0x41]);
  });

  it('keeps the file after the share sheet closes only on Android', async () => {
    const file = await shareCsvFile();

    jest.advanceTimersByTime(0);

    expect(file.exists).toBe(Platform.OS === 'android');
  });

  it('deletes the file within five minutes', async () => {
    const file = await shareCsvFile();

    jest.advanceTimersByTime(300_000);

    expect(file.exists).toBe(false);
  });
});

it('deletes the files that picking and sharing left behind', async () => {
  const files = [createPickedCopy(), await shareCsvFile()];

  nativeCsvFiles.deleteTemporaryFiles();

  expect(files.map(({ exists }) => exists)).toEqual([false, false]);
});
