import type { ReactElement, ReactNode } from 'react';
import { GradientFill } from '@/components/shared/GradientFill';
import {
  BRAND_GRADIENT,
  Column,
  createStyles,
  Icon,
  radius,
  Row,
  Text,
  useHasLargeText,
} from '@/design-system';

interface InviteBannerProps {
  title: string;
  message: string;
  trailing?: ReactNode;
}

export function InviteBanner({ title, message, trailing }: InviteBannerProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md" paddingX="lg" paddingY="xl" style={styles.banner}>
      <GradientFill gradient={BRAND_GRADIENT} />
      {!hasLargeText && (
        <Column align="center" justify="center" style={styles.icon}>
          <Icon name="ticket-confirmation" size={24} tintColor={BRAND_GRADIENT[0]} />
        </Column>
      )}
      <Column flex={1} gap="xxs">
        <Text variant="heading" color="onGradient">
          {title}
        </Text>
        <Text variant="label" color="onGradientSecondary">
          {message}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: { borderRadius: radius.xl, overflow: 'hidden' },
  icon: { width: 44, height: 44, borderRadius: radius.full, backgroundColor: colors.paper },
}));
