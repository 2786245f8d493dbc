import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import {
  type Card,
  useListCardHistoryPagesInfiniteQuery,
  useListCardsQuery,
} from '@/api/generated';
import { LoyaltyCard, LoyaltyCardSkeleton } from '@/components/loyalty/LoyaltyCard';
import { RewardBanner } from '@/components/loyalty/RewardBanner';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { MessageView } from '@/components/shared/MessageView';
import { getListItems, QueryList } from '@/components/shared/QueryList';
import { Section } from '@/components/shared/Section';
import { ListSkeleton } from '@/components/shared/Skeleton';
import { Text } from '@/design-system';
import { useQueryContent } from '@/hooks/useQueryContent';
import { getBookAgainLink } from '@/utils/bookAgainLink';
import { CardHistoryItem } from './CardHistoryItem';

function CardSummary({ card }: { card: Card }): ReactElement {
  return (
    <>
      <LoyaltyCard card={card} />
      {card.rewards.map((reward) => (
        <RewardBanner
          key={reward.id}
          title="Ask for your Treat at the counter"
          capCents={reward.capCents}
        />
      ))}
      <Text variant="label" color="textSecondary">
        One visit of $3 or more counts each day, and every visit extends your card. A Treat is worth
        up to the average of the ten visits that earned it.
      </Text>
      <Section title="History" />
    </>
  );
}

export function CardDetailScreen(): ReactElement {
  const { businessId } = useLocalSearchParams<{ businessId: string }>();
  const card = useQueryContent(useListCardsQuery()).data?.items.find(
    (item) => item.businessId === businessId,
  );
  const historyQuery = useListCardHistoryPagesInfiniteQuery({ businessId });
  const lastServicedVisit = getListItems(useQueryContent(historyQuery).data).find(
    ({ services }) => services.length > 0,
  );

  return (
    <Screen
      title="Your card"
      isScrollable={false}
      actions={
        card && (
          <IconButton
            icon="storefront-outline"
            label={`Open ${card.business.name}`}
            onPress={() => router.push(`/businesses/${businessId}`)}
          />
        )
      }
      isFooterBar
      footer={
        card && (
          <Button
            label="Book again"
            onPress={() => router.push(getBookAgainLink(businessId, lastServicedVisit))}
          />
        )
      }
    >
      <QueryList
        query={historyQuery}
        header={card && <CardSummary card={card} />}
        getKey={(entry) => entry.chargeId}
        renderItem={(entry) => <CardHistoryItem entry={entry} />}
        skeleton={
          <>
            {!card && <LoyaltyCardSkeleton />}
            <ListSkeleton rowCount={3} />
          </>
        }
        empty={
          <MessageView
            icon="history"
            tone="neutral"
            title="No visits yet"
            message="Visits appear here after you scan."
            action={{
              label: 'Scan a code',
              icon: 'qrcode-scan',
              onPress: () => router.dismissTo('/scan'),
            }}
          />
        }
      />
    </Screen>
  );
}
