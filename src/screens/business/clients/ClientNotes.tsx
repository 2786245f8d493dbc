import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { ListClientNotesApiResponse } from '@/api/generated';
import { ExpandablePanelList } from '@/components/shared/ExpandablePanelList';
import { ListItem } from '@/components/shared/ListItem';
import { Notice } from '@/components/shared/Notice';
import { Panel } from '@/components/shared/Panel';
import { getListItems, type ListQuery } from '@/components/shared/QueryList';
import { Section } from '@/components/shared/Section';
import { ListSkeleton, SkeletonGroup } from '@/components/shared/Skeleton';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { Column, Icon, Row, Text, Touchable } from '@/design-system';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

/** The `noteId` route parameter of a contact's general notes, which have no id or author. */
export const GENERAL_NOTE_ID = 'general';
const COLLAPSED_NOTE_COUNT = 3;

type NotesQuery = ListQuery<unknown> & { currentData?: { pages: ListClientNotesApiResponse[] } };

interface NoteItemProps {
  text: string;
  caption: string;
  onPress: () => void;
}

function NoteItem({ text, caption, onPress }: NoteItemProps): ReactElement {
  return (
    <Touchable role="button" accessibilityHint="Edits the note" onPress={onPress}>
      <Column gap="xs" paddingX="lg" paddingY="md">
        <Text numberOfLines={8}>{text}</Text>
        <Row gap="md" justify="space-between">
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {caption}
          </Text>
          <Icon name="pencil-outline" size={16} color="textSecondary" />
        </Row>
      </Column>
    </Touchable>
  );
}

interface ClientNotesProps {
  clientId: string;
  query: NotesQuery;
}

function openNote(clientId: string, noteId: string): void {
  router.push(`/business/clients/${clientId}/notes/${noteId}`);
}

function NoteList({ clientId, query }: ClientNotesProps): ReactElement {
  const pages: ListClientNotesApiResponse[] | undefined = query.currentData?.pages;
  if (!pages) {
    return query.isFetching ? (
      <SkeletonGroup>
        <ListSkeleton rowCount={1} />
      </SkeletonGroup>
    ) : (
      <Notice
        tone="neutral"
        icon="cloud-off-outline"
        message="We couldn't load the notes."
        action={{ label: 'Retry', onPress: () => void query.refetch() }}
      />
    );
  }

  const noteItems = getListItems({ pages }).map(({ id, text, authorName, createdAt, editedAt }) => (
    <NoteItem
      key={id}
      text={text}
      caption={joinDetails(authorName, formatDate(createdAt), editedAt && 'Edited')}
      onPress={() => openNote(clientId, id)}
    />
  ));
  const generalText = pages[0]?.contactNotes;
  const items = generalText
    ? [
        <NoteItem
          key={GENERAL_NOTE_ID}
          text={generalText}
          caption="General notes"
          onPress={() => openNote(clientId, GENERAL_NOTE_ID)}
        />,
        ...noteItems,
      ]
    : noteItems;

  if (items.length === 0) {
    return (
      <Panel>
        <ListItem
          leading={<TintedIcon name="note-edit-outline" />}
          title="No notes yet"
          subtitle="Keep what matters for next time."
          onPress={() => openNote(clientId, 'new')}
        />
      </Panel>
    );
  }
  return (
    <ExpandablePanelList itemsLabel="notes" collapsedCount={COLLAPSED_NOTE_COUNT} query={query}>
      {items}
    </ExpandablePanelList>
  );
}

export function ClientNotes({ clientId, query }: ClientNotesProps): ReactElement {
  return (
    <Section
      title="Private notes"
      action={{ label: 'Add note', onPress: () => openNote(clientId, 'new') }}
    >
      <NoteList clientId={clientId} query={query} />
    </Section>
  );
}
