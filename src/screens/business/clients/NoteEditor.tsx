import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { LIMITS, useGetClientQuery } from '@/api/generated';
import type { MutationResult } from '@/api/mutationResult';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { FormTextField } from '@/components/form/TextField';
import { Screen } from '@/components/navigation/Screen';
import { useGoBackWhen } from '@/components/navigation/useGoBackWhen';
import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { IconButton } from '@/components/shared/IconButton';
import { ErrorNotice, Notice } from '@/components/shared/Notice';
import { useMembership } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';
import { createTextSchema } from '@/utils/formSchemas';

const formSchema = z.object({
  text: createTextSchema(LIMITS.noteLength).min(1, 'Write your note first.'),
});

interface NoteEditorProps {
  title: string;
  clientId: string;
  initialText: string;
  onSave: (text: string) => Promise<MutationResult>;
  /** Omitted for a note that is not saved yet. */
  onDelete?: () => Promise<MutationResult>;
}

/** A whole screen, which goes back once the note is saved or deleted. */
export function NoteEditor({
  title,
  clientId,
  initialText,
  onSave,
  onDelete,
}: NoteEditorProps): ReactElement {
  const { businessId } = useMembership();
  const { data: client } = useGetClientQuery(
    { businessId, clientId },
    { refetchOnMountOrArgChange: false },
  );
  const toast = useToast();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: initialText },
  });
  const [status, setStatus] = useState<'idle' | 'pending' | 'finished'>('idle');
  const [error, setError] = useState<unknown>();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  useGoBackWhen(status === 'finished');

  async function trackMutation(
    mutation: Promise<MutationResult>,
    successMessage: string,
  ): Promise<void> {
    setStatus('pending');
    const result = await mutation;
    setError(result.error);
    setStatus(result.error ? 'idle' : 'finished');
    if (!result.error) toast.showSuccess(successMessage);
  }

  const submit = handleSubmit(({ text }) => trackMutation(onSave(text), 'Note saved'));

  return (
    <Screen
      title={title}
      subtitle={client?.name}
      actions={
        onDelete && (
          <IconButton
            icon="trash-can-outline"
            label="Delete note"
            color="danger"
            onPress={() => setIsDeleteOpen(true)}
          />
        )
      }
      footer={
        <>
          {!isDeleteOpen && <ErrorNotice error={error} />}
          <Button label="Save note" isLoading={status !== 'idle'} onPress={() => submit()} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="text"
        label="Note"
        placeholder="How they like it, allergies, what to ask next time"
        multiline
        autoFocus={!onDelete}
      />
      <Notice
        icon="lock-outline"
        message="Only team members with the Notes permission can read this. The client never sees it."
      />
      {onDelete && isDeleteOpen && status !== 'finished' && (
        <ConfirmSheet
          title="Delete this note?"
          message="It's removed for the whole team and can't be brought back."
          confirmLabel="Delete note"
          cancelLabel="Keep note"
          isDestructive
          isLoading={status === 'pending'}
          error={error}
          onConfirm={() => trackMutation(onDelete(), 'Note deleted')}
          onClose={() => setIsDeleteOpen(false)}
        />
      )}
      <DiscardGuard hasUnsavedChanges={formState.isDirty && status !== 'finished'} />
    </Screen>
  );
}
