import { type ReactElement, useState } from 'react';
import { type BusinessDetail, useDeleteReviewMutation } from '@/api/generated';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { IconButton } from '@/components/shared/IconButton';

interface DeleteReviewButtonProps {
  business: BusinessDetail;
  onDeleted: () => void;
}

export function DeleteReviewButton({ business, onDeleted }: DeleteReviewButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteReview, { isLoading, error, reset }] = useDeleteReviewMutation();

  function closeSheet(): void {
    setIsConfirming(false);
    reset();
  }

  async function confirmDeletion(): Promise<void> {
    if ((await deleteReview({ businessId: business.id })).error) return;
    closeSheet();
    onDeleted();
  }

  return (
    <>
      {business.ownReview && (
        <IconButton
          icon="trash-can-outline"
          label="Delete your review"
          color="danger"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title="Delete your review?"
          message={`Your stars and comment will be removed from ${business.name}.`}
          confirmLabel="Delete review"
          cancelLabel="Keep review"
          isDestructive
          isLoading={isLoading}
          error={error}
          onConfirm={confirmDeletion}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
