import type { ReactElement } from 'react';
import { getRoleLabel } from '@/components/account/MembershipItem';
import { GradientFill } from '@/components/shared/GradientFill';
import { CATEGORY_STYLES, Column, createStyles, Icon, radius, Row, Text } from '@/design-system';
import { useAccount, useMembership } from '@/hooks/useAccount';
import { joinDetails } from '@/utils/text';

export function BusinessHeader(): ReactElement {
  const styles = useStyles();
  const { name } = useAccount();
  const membership = useMembership();
  const { icon, gradient } = CATEGORY_STYLES[membership.category];

  return (
    <Row gap="lg" padding="xl" style={styles.header}>
      <GradientFill gradient={gradient} />
      <Column align="center" justify="center" style={styles.icon}>
        <Icon name={icon} size={26} tintColor={gradient[0]} />
      </Column>
      <Column flex={1} gap="xxs">
        <Text role="heading" variant="heading" color="onGradient" numberOfLines={2}>
          {membership.businessName}
        </Text>
        <Text variant="label" color="onGradientSecondary" numberOfLines={2}>
          {joinDetails(getRoleLabel(membership), name)}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { borderRadius: radius.xl, overflow: 'hidden' },
  icon: { width: 52, height: 52, borderRadius: radius.full, backgroundColor: colors.paper },
}));
