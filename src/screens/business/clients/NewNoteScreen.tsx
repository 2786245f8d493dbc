import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { hasErrorCode } from '@/api/apiError';
import { useCreateClientNoteMutation, useUpdateClientNoteMutation } from '@/api/generated';
import type { MutationResult } from '@/api/mutationResult';
import { useHasPermission, useMembership } from '@/hooks/useAccount';
import { createId } from '@/utils/ids';
import { NoteEditor } from './NoteEditor';

function NewNoteEditor(): ReactElement {
  const { businessId } = useMembership();
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  const [id] = useState(createId);
  const [createNote] = useCreateClientNoteMutation();
  const [updateNote] = useUpdateClientNoteMutation();

  async function saveNote(text: string): Promise<MutationResult> {
    const result = await createNote({ businessId, clientId, body: { id, text } });
    // An attempt whose response was lost has stored the note, and the text has changed since.
    if (hasErrorCode(result.error, 'id_conflict'))
      return updateNote({ businessId, noteId: id, body: { text } });
    return result;
  }

  return <NoteEditor title="New note" clientId={clientId} initialText="" onSave={saveNote} />;
}

export function NewNoteScreen(): ReactElement {
  return useHasPermission('notes') ? <NewNoteEditor /> : <Redirect href="/business/agenda" />;
}
