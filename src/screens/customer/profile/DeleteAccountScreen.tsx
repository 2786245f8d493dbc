import { type ReactElement, useState } from 'react';
import {
  type AccountDeletionPreview,
  useDeleteAccountMutation,
  useGetAccountDeletionPreviewQuery,
} from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { QueryView } from '@/components/shared/QueryView';
import { ListSkeleton } from '@/components/shared/Skeleton';
import { useToast } from '@/hooks/useToast';
import { useAppDispatch } from '@/store/hooks';
import { sessionEnded } from '@/store/sessionSlice';
import { joinNames } from '@/utils/text';
import { DeletionSummary } from './DeletionSummary';

function describeConsequence({ closingBusinesses }: AccountDeletionPreview): string {
  const closure =
    closingBusinesses.length > 0 ? ` ${joinNames(closingBusinesses)} will close for good.` : '';
  return `Your profile, cards and Treats will be erased.${closure} This can't be undone.`;
}

export function DeleteAccountScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const previewQuery = useGetAccountDeletionPreviewQuery();
  const preview = previewQuery.currentData;
  const [requestDeletion, { isLoading, error, reset }] = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  /** After a lost response, the next request gets 401, which also ends the session. */
  async function deleteAccount(): Promise<void> {
    const result = await requestDeletion();
    if (result.error) return;
    dispatch(sessionEnded());
    toast.showSuccess('Your account was deleted');
  }

  function closeSheet(): void {
    setIsConfirming(false);
    reset();
  }

  return (
    <Screen
      title="Delete account"
      footer={
        preview && (
          <Button
            label="Delete my account"
            variant="danger"
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <QueryView query={previewQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {(loadedPreview) => <DeletionSummary preview={loadedPreview} />}
      </QueryView>
      {preview && isConfirming && (
        <ConfirmSheet
          title="Delete your account?"
          message={describeConsequence(preview)}
          confirmLabel="Delete account"
          cancelLabel="Keep account"
          isDestructive
          isLoading={isLoading}
          error={error}
          onConfirm={deleteAccount}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
