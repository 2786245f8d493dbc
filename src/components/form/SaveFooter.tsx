import type { ReactElement } from 'react';
import { Button } from '@/components/shared/Button';
import { ErrorNotice } from '@/components/shared/Notice';
import { DiscardGuard } from './DiscardGuard';

/** The part of a generated mutation hook's result that `SaveFooter` reads. */
export interface SaveStatus {
  isLoading: boolean;
  isSuccess: boolean;
  error?: unknown;
}

interface SaveFooterProps {
  label?: string;
  status: SaveStatus;
  hasChanges: boolean;
  onSave: () => void;
}

/** The footer of a screen that closes once it is saved. It guards the changes until then. */
export function SaveFooter({
  label = 'Save',
  status,
  hasChanges,
  onSave,
}: SaveFooterProps): ReactElement {
  return (
    <>
      <ErrorNotice error={status.error} />
      <Button
        label={label}
        isDisabled={!hasChanges}
        isLoading={status.isLoading}
        onPress={onSave}
      />
      <DiscardGuard hasUnsavedChanges={hasChanges && !status.isSuccess} />
    </>
  );
}
