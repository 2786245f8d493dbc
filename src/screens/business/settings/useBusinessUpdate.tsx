import type { ReactElement } from 'react';
import { type UpdateBusinessApiArg, useUpdateBusinessMutation } from '@/api/generated';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { useGoBackWhen } from '@/components/navigation/useGoBackWhen';
import { Button } from '@/components/shared/Button';
import { ErrorNotice } from '@/components/shared/Notice';
import { useMembership } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';

interface BusinessUpdate {
  saveChanges: (body: UpdateBusinessApiArg['body']) => Promise<void>;
  isSaving: boolean;
  isSaved: boolean;
  error: unknown;
}

/** Saves changes to the business, then returns to the previous screen. */
export function useBusinessUpdate(successMessage: string): BusinessUpdate {
  const { businessId } = useMembership();
  const toast = useToast();
  const [updateBusiness, { isLoading, isSuccess, error }] = useUpdateBusinessMutation();

  useGoBackWhen(isSuccess);

  async function saveChanges(body: UpdateBusinessApiArg['body']): Promise<void> {
    const { data } = await updateBusiness({ businessId, body });
    if (data) toast.showSuccess(successMessage);
  }
  return { saveChanges, isSaving: isLoading, isSaved: isSuccess, error };
}

interface SaveFooterProps {
  update: BusinessUpdate;
  hasChanges: boolean;
  onSave: () => void;
}

export function SaveFooter({ update, hasChanges, onSave }: SaveFooterProps): ReactElement {
  return (
    <>
      <ErrorNotice error={update.error} />
      <Button label="Save" isDisabled={!hasChanges} isLoading={update.isSaving} onPress={onSave} />
      <DiscardGuard hasUnsavedChanges={hasChanges && !update.isSaved} />
    </>
  );
}
