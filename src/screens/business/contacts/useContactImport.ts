import { useEffect, useState } from 'react';
import { type ApiError, hasErrorCode } from '@/api/apiError';
import {
  type ContactImport,
  type ImportContactsApiArg,
  LIMITS,
  useImportContactsMutation,
  usePreviewContactImportMutation,
} from '@/api/generated';
import { useDevice } from '@/config/dependencies';
import { getRegionCode } from '@/config/region';
import type { PickedFile } from '@/device/device';
import { useMembership } from '@/hooks/useAccount';

const FILE_TOO_LARGE_ERROR: ApiError = { code: 'payload_too_large' };

export interface ContactImportFlow {
  fileName?: string;
  preview?: ContactImport;
  result?: ContactImport;
  error: unknown;
  isLoading: boolean;
  chooseFile: () => Promise<void>;
  confirmImport: () => Promise<void>;
}

/** Picks a file, previews it and imports it. The app's copy of the file is deleted on unmount. */
export function useContactImport(): ContactImportFlow {
  const { businessId } = useMembership();
  const { csvFiles } = useDevice();
  const [pickedFile, setPickedFile] = useState<PickedFile>();
  const [pickError, setPickError] = useState<unknown>();
  const [hasLostResponse, setHasLostResponse] = useState(false);
  const [previewImport, previewState] = usePreviewContactImportMutation();
  const [importContacts, importState] = useImportContactsMutation();

  useEffect(() => pickedFile?.deleteCopy, [pickedFile]);

  function createRequest({ file }: PickedFile): ImportContactsApiArg {
    return { businessId, regionCode: getRegionCode(), body: { file } };
  }

  async function previewFile(file: PickedFile | null): Promise<void> {
    if (!file) return;
    previewState.reset();
    importState.reset();
    setHasLostResponse(false);
    setPickedFile(file);
    // A server that refuses an upload midway can look like a lost connection.
    const isTooLarge = file.sizeBytes > LIMITS.contactImportBytes;
    setPickError(isTooLarge ? FILE_TOO_LARGE_ERROR : undefined);
    if (!isTooLarge) await previewImport(createRequest(file));
  }

  async function confirmImport(): Promise<void> {
    if (!pickedFile) return;
    const { error } = await importContacts(createRequest(pickedFile));
    if (hasErrorCode(error, 'no_connection')) setHasLostResponse(true);
  }

  // After a lost response, the retry reports the rows that the first attempt added as duplicates.
  const wasImportedEarlier = hasLostResponse && importState.data?.addedCount === 0;
  return {
    fileName: pickedFile?.name,
    preview: previewState.data,
    result: wasImportedEarlier ? previewState.data : importState.data,
    error: pickError ?? previewState.error ?? importState.error,
    isLoading: previewState.isLoading || importState.isLoading,
    chooseFile: () => csvFiles.pickFile().then(previewFile, setPickError),
    confirmImport,
  };
}
