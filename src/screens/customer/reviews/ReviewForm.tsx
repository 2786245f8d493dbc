import { type ReactElement, useState } from 'react';
import { type Control, Controller, useWatch } from 'react-hook-form';
import { type BusinessDetail, LIMITS } from '@/api/generated';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { FormTextField } from '@/components/form/TextField';
import { Screen } from '@/components/navigation/Screen';
import { useGoBackWhen } from '@/components/navigation/useGoBackWhen';
import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { ErrorNotice, Notice } from '@/components/shared/Notice';
import { Panel } from '@/components/shared/Panel';
import { Text } from '@/design-system';
import { useToast } from '@/hooks/useToast';
import { DeleteReviewButton } from './DeleteReviewButton';
import { StarInput } from './Stars';
import { type ReviewValues, useReviewForm } from './useReviewForm';

function CommentField({ control }: { control: Control<ReviewValues> }): ReactElement {
  const text = useWatch({ control, name: 'text' });
  return (
    <FormTextField
      control={control}
      name="text"
      label="Comment (optional)"
      placeholder="What should others know?"
      hint={`${text.length} of ${LIMITS.reviewLength} characters`}
      multiline
    />
  );
}

export function ReviewForm({ business }: { business: BusinessDetail }): ReactElement {
  const { showSuccess } = useToast();
  const [isFinished, setIsFinished] = useState(false);
  const form = useReviewForm(business, () => finishEditing('Review saved'));

  function finishEditing(message: string): void {
    showSuccess(message);
    setIsFinished(true);
  }

  useGoBackWhen(isFinished);

  return (
    <Screen
      title="Your review"
      subtitle={business.name}
      actions={
        <DeleteReviewButton business={business} onDeleted={() => finishEditing('Review deleted')} />
      }
      footer={
        <>
          {!form.conflict && <ErrorNotice error={form.error} />}
          <Button
            label={business.ownReview ? 'Save changes' : 'Post review'}
            isLoading={form.isSaving}
            onPress={form.submit}
          />
        </>
      }
    >
      <Panel gap="sm" paddingX="md" paddingY="xl">
        <Text variant="heading" align="center">
          How was your visit?
        </Text>
        <Controller
          control={form.control}
          name="stars"
          render={({ field, fieldState }) => (
            <StarInput
              value={field.value}
              onChange={field.onChange}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
      </Panel>
      <CommentField control={form.control} />
      {business.reviewToReplace && (
        <Notice
          icon="swap-horizontal"
          message={`You have one review per category, so this will replace your review of ${business.reviewToReplace.businessName}.`}
        />
      )}
      <Notice
        tone="neutral"
        icon={business.isReviewAnonymous ? 'eye-off-outline' : 'eye-outline'}
        message={
          business.isReviewAnonymous
            ? 'Reviews here are shown without your name or photo.'
            : 'Your review is shown with your first name, last initial and photo.'
        }
      />
      {form.conflict && (
        <ConfirmSheet
          title={`Replace your review of ${form.conflict.name}?`}
          message={`You have one review per category. Posting this one for ${business.name} deletes the one you wrote for ${form.conflict.name}.`}
          confirmLabel="Replace review"
          cancelLabel="Keep old review"
          isDestructive
          isLoading={form.isSaving}
          error={form.error}
          onConfirm={form.submit}
          onClose={form.cancelReplacement}
        />
      )}
      <DiscardGuard hasUnsavedChanges={form.isDirty && !isFinished} />
    </Screen>
  );
}
