import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { hasErrorCode } from '@/api/apiError';
import {
  useGetClientQuery,
  useListClientNotesPagesInfiniteQuery,
  useListClientVisitsPagesInfiniteQuery,
} from '@/api/generated';
import { goBack } from '@/components/navigation/goBack';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { ListItem } from '@/components/shared/ListItem';
import { MessageView } from '@/components/shared/MessageView';
import { Panel } from '@/components/shared/Panel';
import { QueryList } from '@/components/shared/QueryList';
import { QueryFallback } from '@/components/shared/QueryView';
import { Section } from '@/components/shared/Section';
import { ListSkeleton, Skeleton } from '@/components/shared/Skeleton';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { Row } from '@/design-system';
import { useHasPermission, useMembership } from '@/hooks/useAccount';
import { useQueryContent } from '@/hooks/useQueryContent';
import { openNewBooking } from '../bookings/newBookingRoute';
import { ClientNotes } from './ClientNotes';
import { ClientOverview } from './ClientOverview';
import { ClientVisitItem } from './ClientVisitItem';

const DELETED_CLIENT = (
  <MessageView
    icon="account-off-outline"
    tone="neutral"
    title="This client is no longer here"
    message="Their details were deleted. Past sales and bookings stay in your records."
    action={{ label: 'Go back', variant: 'tinted', onPress: goBack }}
  />
);

const SKELETON = (
  <>
    <Row gap="lg">
      <Skeleton height={72} width={72} rounding="full" />
      <Skeleton height={22} width="50%" />
    </Row>
    <Skeleton height={68} />
    <Skeleton height={76} />
    <ListSkeleton rowCount={3} />
  </>
);

const NO_VISITS = (
  <Panel>
    <ListItem
      leading={<TintedIcon name="history" tone="neutral" />}
      title="No visits yet"
      subtitle="Each paid charge shows up here."
    />
  </Panel>
);

export function ClientDetailScreen(): ReactElement {
  const { businessId } = useMembership();
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  const canBook = useHasPermission('agenda');
  const canReadNotes = useHasPermission('notes');

  const clientKey = { businessId, clientId };
  const clientQuery = useGetClientQuery(clientKey);
  const visitsQuery = useListClientVisitsPagesInfiniteQuery(clientKey);
  const notesQuery = useListClientNotesPagesInfiniteQuery(clientKey, { skip: !canReadNotes });
  const { data: client } = useQueryContent(clientQuery);
  const refetch = (): Promise<unknown> =>
    Promise.all([
      clientQuery.refetch(),
      visitsQuery.refetch(),
      canReadNotes && notesQuery.refetch(),
    ]);

  if (!client) {
    return (
      <Screen title="Client">
        {hasErrorCode(clientQuery.error, 'not_found') ? (
          DELETED_CLIENT
        ) : (
          <QueryFallback query={{ ...clientQuery, refetch }} skeleton={SKELETON} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title="Client"
      isScrollable={false}
      actions={
        client.kind === 'contact' && (
          <IconButton
            icon="pencil-outline"
            label="Edit contact"
            onPress={() => router.push(`/business/contacts/${clientId}`)}
          />
        )
      }
      isFooterBar
      footer={
        canBook && (
          <Button label="Book" icon="calendar-plus" onPress={() => openNewBooking(client)} />
        )
      }
    >
      <QueryList
        query={{ ...visitsQuery, refetch }}
        header={
          <>
            <ClientOverview client={client} />
            {canReadNotes && <ClientNotes clientId={clientId} query={notesQuery} />}
            <Section title="Visit history" />
          </>
        }
        getKey={(visit) => visit.chargeId}
        renderItem={(visit) => <ClientVisitItem visit={visit} />}
        skeleton={<ListSkeleton rowCount={3} />}
        empty={NO_VISITS}
      />
    </Screen>
  );
}
