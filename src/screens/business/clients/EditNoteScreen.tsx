import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import {
  useDeleteClientNoteMutation,
  useListClientNotesPagesInfiniteQuery,
  useSetContactNotesMutation,
  useUpdateClientNoteMutation,
} from '@/api/generated';
import { isRecordDeleted, type MutationResult } from '@/api/mutationResult';
import { goBack } from '@/components/navigation/goBack';
import { Screen } from '@/components/navigation/Screen';
import { MessageView } from '@/components/shared/MessageView';
import { getListItems } from '@/components/shared/QueryList';
import { QueryView } from '@/components/shared/QueryView';
import { Skeleton } from '@/components/shared/Skeleton';
import { useMembership } from '@/hooks/useAccount';
import { GENERAL_NOTE_ID } from './ClientNotes';
import { NoteEditor } from './NoteEditor';

export function EditNoteScreen(): ReactElement {
  const { businessId } = useMembership();
  const { clientId, noteId } = useLocalSearchParams<{ clientId: string; noteId: string }>();
  const notesQuery = useListClientNotesPagesInfiniteQuery(
    { businessId, clientId },
    { refetchOnMountOrArgChange: false },
  );
  const [updateNote] = useUpdateClientNoteMutation();
  const [deleteNote] = useDeleteClientNoteMutation();
  const [setContactNotes] = useSetContactNotesMutation();

  const isGeneralNote = noteId === GENERAL_NOTE_ID;
  const storedText = isGeneralNote
    ? notesQuery.currentData?.pages[0]?.contactNotes
    : getListItems(notesQuery.currentData).find(({ id }) => id === noteId)?.text;
  // Kept once loaded: a refetch after a deletion must not unmount the editor before it goes back.
  const [initialText, setInitialText] = useState(storedText);
  if (storedText && !initialText) setInitialText(storedText);

  function saveNote(text: string): Promise<MutationResult> {
    return isGeneralNote
      ? setContactNotes({ businessId, contactId: clientId, body: { text } })
      : updateNote({ businessId, noteId, body: { text } });
  }

  async function removeNote(): Promise<MutationResult> {
    const result = await (isGeneralNote ? saveNote('') : deleteNote({ businessId, noteId }));
    return isRecordDeleted(result) ? {} : result;
  }

  if (initialText) {
    return (
      <NoteEditor
        title={isGeneralNote ? 'General notes' : 'Edit note'}
        clientId={clientId}
        initialText={initialText}
        onSave={saveNote}
        onDelete={removeNote}
      />
    );
  }

  return (
    <Screen title="Note">
      <QueryView query={notesQuery} skeleton={<Skeleton height={140} />}>
        {() => (
          <MessageView
            icon="note-remove-outline"
            tone="neutral"
            title="This note was deleted"
            action={{ label: 'Back to the client', variant: 'tinted', onPress: goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
