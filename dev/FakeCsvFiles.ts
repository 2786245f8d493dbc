import type { CsvFiles, PickedFile } from '@/device/device';

export class FakeCsvFiles implements CsvFiles {
  /** What the user picks. Null cancels the picker. */
  selection: { name: string; sizeBytes: number } | null = { name: 'clients.csv', sizeBytes: 100 };
  readonly sharedFiles: { fileName: string; bytes: number[] }[] = [];
  /** The names of the picked and shared files that are still on the phone. */
  readonly temporaryFileNames = new Set<string>();

  pickFile = async (): Promise<PickedFile | null> => {
    if (!this.selection) return null;
    const { name, sizeBytes } = this.selection;
    this.temporaryFileNames.add(name);
    const deleteCopy = (): void => void this.temporaryFileNames.delete(name);
    return { name, sizeBytes, file: new Blob(['Name']), deleteCopy };
  };

  shareFile = async (fileName: string, bytes: Uint8Array): Promise<void> => {
    this.temporaryFileNames.add(fileName);
    this.sharedFiles.push({ fileName, bytes: [...bytes] });
  };

  deleteTemporaryFiles = (): void => this.temporaryFileNames.clear();
}
