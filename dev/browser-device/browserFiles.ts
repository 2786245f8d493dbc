import type { CsvFiles } from '@/device/device';

/** Opens the browser's file dialog. Returns null when it is cancelled. */
export function chooseFile(acceptedTypes: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: acceptedTypes,
  });
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const browserCsvFiles: CsvFiles = {
  pickFile: async () => {
    const file = await chooseFile('');
    return file && { name: file.name, sizeBytes: file.size, file, deleteCopy: () => undefined };
  },
  shareFile: async (fileName, bytes) => {
    const href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
  deleteTemporaryFiles: () => undefined,
};
