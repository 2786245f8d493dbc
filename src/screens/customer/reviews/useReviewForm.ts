import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';
import { type ApiError, hasErrorCode } from '@/api/apiError';
import { type BusinessDetail, LIMITS, useSaveReviewMutation } from '@/api/generated';
import { createTextSchema } from '@/utils/formSchemas';

const reviewSchema = z.object({
  stars: z.number().min(1, 'Choose from 1 to 5 stars.'),
  text: createTextSchema(LIMITS.reviewLength),
});

export type ReviewValues = z.infer<typeof reviewSchema>;

interface ReviewFormState {
  control: Control<ReviewValues>;
  isDirty: boolean;
  isSaving: boolean;
  error: unknown;
  /** The review of another business that the server asked to confirm replacing. */
  conflict: ApiError['conflict'];
  /** Confirms the replacement if `conflict` is defined. */
  submit: () => void;
  cancelReplacement: () => void;
}

export function useReviewForm(
  { id: businessId, ownReview }: BusinessDetail,
  onSaved: () => void,
): ReviewFormState {
  const [saveReview, { isLoading, error, reset }] = useSaveReviewMutation();
  const [conflict, setConflict] = useState<ApiError['conflict']>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reviewSchema),
    defaultValues: { stars: ownReview?.stars ?? 0, text: ownReview?.text ?? '' },
  });

  async function submitReview(values: ReviewValues): Promise<void> {
    const result = await saveReview({
      businessId,
      body: { ...values, replacesReviewId: conflict?.id },
    });
    if (!result.error) {
      setConflict(undefined);
      onSaved();
    } else if (hasErrorCode(result.error, 'review_replacement_unconfirmed')) {
      setConflict(result.error.conflict);
    }
  }

  return {
    control,
    isDirty: formState.isDirty,
    isSaving: isLoading,
    error: hasErrorCode(error, 'review_replacement_unconfirmed') ? undefined : error,
    conflict,
    submit: () => void handleSubmit(submitReview)(),
    cancelReplacement: () => {
      setConflict(undefined);
      reset();
    },
  };
}
