import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import {
  useDeleteClientNoteMutation,
  useListClientNotesPagesInfiniteQuery,
  useSetContactNotesMutation,
  useUpdateClientNoteMutation,
} from '@/api/generated';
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

  const generalText = notesQuery.currentData?.pages[0]?.contactNotes;
  if (noteId === GENERAL_NOTE_ID && generalText) {
    const saveText = (text: string): Promise<{ error?: unknown }> =>
      setContactNotes({ businessId, contactId: clientId, body: { text } });
    return (
      <NoteEditor
        title="General notes"
        initialText={generalText}
        onSave={saveText}
        onDelete={() => saveText('')}
      />
    );
  }

  const note = getListItems(notesQuery.currentData).find(({ id }) => id === noteId);
  if (note) {
    return (
      <NoteEditor
        title="Edit note"
        initialText={note.text}
        onSave={(text) => updateNote({ businessId, noteId, body: { text } })}
        onDelete={() => deleteNote({ businessId, noteId })}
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
