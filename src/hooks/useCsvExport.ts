import { useEffect, useState } from 'react';
import { useDevice } from '@/config/dependencies';

interface DownloadRequest {
  unwrap: () => Promise<Uint8Array<ArrayBuffer>>;
  abort: () => void;
  reset: () => void;
}

interface CsvExport {
  shareDownload: (fileName: string, request: DownloadRequest) => Promise<void>;
  isExporting: boolean;
  error: unknown;
}

/**
 * Hands a download to the share sheet, then calls `onShared`. A calling `Sheet` stays open until
 * then, because iOS cannot present the share sheet while a modal is closing.
 */
export function useCsvExport(onShared: () => void): CsvExport {
  const { csvFiles } = useDevice();
  const [activeRequest, setActiveRequest] = useState<DownloadRequest>();
  const [error, setError] = useState<unknown>();

  // Closing the sheet cancels the download. `reset` removes the file's bytes from the store.
  useEffect(
    () => () => {
      activeRequest?.abort();
      activeRequest?.reset();
    },
    [activeRequest],
  );

  async function shareDownload(fileName: string, request: DownloadRequest): Promise<void> {
    setActiveRequest(request);
    setError(undefined);
    try {
      await csvFiles.shareFile(fileName, await request.unwrap());
      onShared();
    } catch (exportError) {
      setError(exportError);
    }
    setActiveRequest(undefined);
  }

  return { shareDownload, isExporting: activeRequest !== undefined, error };
}
