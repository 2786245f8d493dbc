import type { ReactElement } from 'react';
import { ListItem } from '@/components/shared/ListItem';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { Column, radius, useTheme } from '@/design-system';
import { formatCents } from '@/utils/money';

interface RewardBannerProps {
  title: string;
  capCents: number;
  onPress?: () => void;
}

export function RewardBanner({ title, capCents, onPress }: RewardBannerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Column paddingY="xs" style={{ borderRadius: radius.lg, backgroundColor: colors.rewardTint }}>
      <ListItem
        title={title}
        subtitle={`Free service up to ${formatCents(capCents)}`}
        subtitleColor="rewardText"
        leading={<TintedIcon name="gift" tone="rewardSolid" />}
        onPress={onPress}
      />
    </Column>
  );
}
