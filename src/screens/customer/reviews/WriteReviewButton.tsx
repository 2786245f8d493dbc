import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { BusinessDetail } from '@/api/generated';
import { Button, type ButtonProps } from '@/components/shared/Button';

/** An author who has lost `canReview`, such as after a voided visit, can still delete their review. */
export function canOpenReviewForm({ canReview, ownReview }: BusinessDetail): boolean {
  return canReview || ownReview !== null;
}

interface WriteReviewButtonProps extends Pick<ButtonProps, 'variant'> {
  business: BusinessDetail;
}

export function WriteReviewButton({
  business,
  variant,
}: WriteReviewButtonProps): ReactElement | null {
  if (!canOpenReviewForm(business)) return null;
  return (
    <Button
      label={business.ownReview ? 'Edit your review' : 'Write a review'}
      icon="pencil-outline"
      variant={variant}
      onPress={() => router.push(`/businesses/${business.id}/review`)}
    />
  );
}
