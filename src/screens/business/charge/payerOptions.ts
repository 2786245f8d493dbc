import type { RedeemableReward } from '@/api/generated';
import { formatCents, formatPrice } from '@/utils/money';
import { type Payer, SCANNER } from './chargeDraft';
import type { ChargeOption } from './OptionPanel';

interface PayerActions {
  setPayer: (payer: Payer) => void;
  pickReward: () => void;
  pickContact: () => void;
}

function createAppliedRewardOption(
  { customer, capCents }: RedeemableReward,
  onPress: () => void,
  onRemove: () => void,
): ChargeOption {
  return {
    icon: 'gift',
    iconColor: 'rewardText',
    tint: 'rewardTint',
    title: `Treat for ${customer.name}`,
    shortTitle: `Treat: ${customer.name}`,
    subtitle: `Takes up to ${formatCents(capCents)} off this amount`,
    onPress,
    removal: { label: 'Remove the Treat', onPress: onRemove },
  };
}

/** A reward and a client without the app exclude each other, so an applied one hides the other. */
export function listCounterOptions(
  payer: Payer,
  { setPayer, pickReward, pickContact }: PayerActions,
): ChargeOption[] {
  const resetPayer = (): void => setPayer(SCANNER);
  if (payer.kind === 'rewardHolder')
    return [createAppliedRewardOption(payer.reward, pickReward, resetPayer)];

  if (payer.kind === 'scanner') {
    return [
      {
        icon: 'gift-outline',
        iconColor: 'rewardText',
        title: 'Redeem a Treat',
        shortTitle: 'Treat',
        onPress: pickReward,
      },
      {
        icon: 'account-outline',
        iconColor: 'accent',
        title: 'Client without the app',
        shortTitle: 'No app',
        onPress: pickContact,
      },
    ];
  }

  const name = payer.kind === 'contact' ? payer.contact.name : 'Walk-in';
  return [
    {
      icon: 'account',
      iconColor: 'accent',
      tint: 'accentTint',
      title: name,
      shortTitle: name,
      subtitle: 'Pays without a code',
      onPress: pickContact,
      removal: { label: 'Remove the client', onPress: resetPayer },
    },
  ];
}

/** A booking fixes the client, so the only choice is whether to use one of their `rewards`. */
export function listCheckoutOptions(
  payer: Payer,
  rewards: RedeemableReward[],
  { setPayer, pickReward }: PayerActions,
): ChargeOption[] {
  if (payer.kind === 'rewardHolder')
    return [createAppliedRewardOption(payer.reward, pickReward, () => setPayer(SCANNER))];

  const [reward] = rewards;
  if (!reward) return [];
  const isOnlyReward = rewards.length === 1;
  return [
    {
      icon: 'gift-outline',
      iconColor: 'rewardText',
      title: 'Redeem their Treat',
      shortTitle: isOnlyReward ? `Use ${formatPrice(reward.capCents)} Treat` : 'Use a Treat',
      subtitle: isOnlyReward
        ? `Free service up to ${formatCents(reward.capCents)}`
        : `${rewards.length} Treats ready`,
      onPress: isOnlyReward ? () => setPayer({ kind: 'rewardHolder', reward }) : pickReward,
    },
  ];
}
