import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { type Card, useListCardsQuery } from '@/api/generated';
import { describeCard, LoyaltyCard, LoyaltyCardSkeleton } from '@/components/loyalty/LoyaltyCard';
import { RewardBanner } from '@/components/loyalty/RewardBanner';
import { Screen } from '@/components/navigation/Screen';
import { MessageView } from '@/components/shared/MessageView';
import { QueryList } from '@/components/shared/QueryList';
import { Touchable } from '@/design-system';
import { useQueryContent } from '@/hooks/useQueryContent';

function openCard({ businessId }: Card): void {
  router.push(`/cards/${businessId}`);
}

function renderRewardBanner(card: Card): ReactElement {
  const { business, rewards } = card;
  const title = `${rewards.length === 1 ? 'A Treat' : `${rewards.length} Treats`} at ${business.name}`;
  const highestCapCents = Math.max(...rewards.map((reward) => reward.capCents));
  return (
    <RewardBanner
      key={business.id}
      title={title}
      capCents={highestCapCents}
      onPress={() => openCard(card)}
    />
  );
}

export function CardsScreen(): ReactElement {
  const cardsQuery = useListCardsQuery();
  const rewardCards =
    useQueryContent(cardsQuery).data?.items.filter((card) => card.rewards.length > 0) ?? [];

  return (
    <Screen title="Cards" isScrollable={false}>
      <QueryList
        query={cardsQuery}
        layout="cards"
        getKey={(card) => card.businessId}
        header={rewardCards.length > 0 && rewardCards.map(renderRewardBanner)}
        renderItem={(card) => (
          <Touchable role="button" aria-label={describeCard(card)} onPress={() => openCard(card)}>
            <LoyaltyCard card={card} />
          </Touchable>
        )}
        skeleton={[0, 1].map((index) => (
          <LoyaltyCardSkeleton key={index} />
        ))}
        empty={
          <MessageView
            icon="wallet-giftcard"
            title="No cards yet"
            message="Scan the code at the counter after you pay. Ten visits, and the next one's a Treat."
            action={{
              label: 'Scan a code',
              icon: 'qrcode-scan',
              onPress: () => router.navigate('/scan'),
            }}
          />
        }
      />
    </Screen>
  );
}
