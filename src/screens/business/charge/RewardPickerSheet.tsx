import type { ReactElement } from 'react';
import { type RedeemableReward, useListRedeemableRewardsPagesInfiniteQuery } from '@/api/generated';
import { SearchField } from '@/components/form/SearchField';
import { Avatar } from '@/components/shared/Avatar';
import { ListItem } from '@/components/shared/ListItem';
import { MessageView } from '@/components/shared/MessageView';
import { QueryList } from '@/components/shared/QueryList';
import { Sheet } from '@/components/shared/Sheet';
import { Column } from '@/design-system';
import { useMembership } from '@/hooks/useAccount';
import { useSearchText } from '@/hooks/useSearchText';
import { formatCents } from '@/utils/money';

interface RewardPickerSheetProps {
  /** Lists only this customer's rewards. */
  customerId?: string;
  onSelect: (reward: RedeemableReward) => void;
  /** Called after `onSelect` too. */
  onClose: () => void;
}

export function RewardPickerSheet({
  customerId,
  onSelect,
  onClose,
}: RewardPickerSheetProps): ReactElement {
  const { businessId } = useMembership();
  const { inputText, setInputText, searchText } = useSearchText();
  const query = useListRedeemableRewardsPagesInfiniteQuery({ businessId, customerId, searchText });

  return (
    <Sheet title="Redeem a Treat" isScrollable={false} onClose={onClose}>
      {!customerId && (
        <Column paddingX="gutter">
          <SearchField placeholder="Search by name" value={inputText} onChangeText={setInputText} />
        </Column>
      )}
      <QueryList
        query={query}
        getKey={({ id }) => id}
        renderItem={(reward) => (
          <ListItem
            title={reward.customer.name}
            subtitle={`Free service up to ${formatCents(reward.capCents)}`}
            subtitleColor="rewardText"
            leading={<Avatar name={reward.customer.name} photoUrl={reward.customer.photoUrl} />}
            onPress={() => {
              onSelect(reward);
              onClose();
            }}
          />
        )}
        empty={
          <MessageView
            icon="gift-outline"
            tone="reward"
            title={searchText ? 'No Treat under that name' : 'No Treats to redeem'}
            message="Clients appear here after their tenth visit."
            action={{ label: 'Back to the charge', variant: 'tinted', onPress: onClose }}
          />
        }
      />
    </Sheet>
  );
}
