import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createId } from '@/utils/ids';
import type { CsvFiles } from './device';
import { toUploadFile } from './nativeUpload';

const CSV_MIME_TYPE = 'text/csv';
const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker puts its copies. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
/** On Android `shareAsync` can resolve before the receiving app has read the file. */
const EXPORT_RETENTION_MS = Platform.OS === 'android' ? 5 * 60_000 : 0;

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativeCsvFiles: CsvFiles = {
  async pickFile() {
    // No type filter: mail and cloud apps label CSV files with many different MIME types.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: copy.size,
      file: toUploadFile(asset.uri, 'import.csv', CSV_MIME_TYPE),
      deleteCopy: () => deleteEntry(copy),
    };
  },

  async shareFile(fileName, bytes) {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, createId());
    directory.create({ intermediates: true });
    try {
      const file = new File(directory, fileName);
      file.create();
      file.write(bytes);
      await shareAsync(file.uri, { mimeType: CSV_MIME_TYPE });
    } finally {
      setTimeout(() => deleteEntry(directory), EXPORT_RETENTION_MS);
    }
  },

  deleteTemporaryFiles() {
    deleteEntry(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
    deleteEntry(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
  },
};
