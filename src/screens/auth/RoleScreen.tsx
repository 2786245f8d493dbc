import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { type Role, useUpdateAccountMutation } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { GradientFill } from '@/components/shared/GradientFill';
import { ErrorNotice } from '@/components/shared/Notice';
import { StepHeading } from '@/components/shared/StepHeading';
import {
  BRAND_GRADIENT,
  CATEGORY_STYLES,
  Column,
  createStyles,
  type Gradient,
  Icon,
  type IconName,
  radius,
  Row,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '@/design-system';
import { useAccount } from '@/hooks/useAccount';

const ROLE_OPTIONS: {
  role: Role;
  title: string;
  description: string;
  icon: IconName;
  gradient: Gradient;
}[] = [
  {
    role: 'customer',
    title: "I'm a customer",
    description: 'Book, collect visits and earn Treats.',
    icon: 'gift',
    gradient: BRAND_GRADIENT,
  },
  {
    role: 'owner',
    title: 'I run a business',
    description: 'Fill your agenda and keep clients coming back.',
    icon: 'storefront',
    gradient: CATEGORY_STYLES.spa.gradient,
  },
];

export function RoleScreen(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { name } = useAccount();
  const [updateAccount, { isLoading, originalArgs, error }] = useUpdateAccountMutation();

  return (
    <Screen leadingButton="none">
      <StepHeading
        title={`Welcome, ${name?.split(' ')[0]}`}
        message="How will you use Tenora? You can do both later."
      />
      <ErrorNotice error={error} />
      {ROLE_OPTIONS.map(({ role, title, description, icon, gradient }) => (
        <Touchable
          key={role}
          role="button"
          disabled={isLoading}
          onPress={() => updateAccount({ body: { role } })}
          style={styles.option}
        >
          <GradientFill gradient={gradient} />
          <Column align="center" justify="center" style={styles.icon}>
            <Icon name={icon} size={24} tintColor={gradient[0]} />
          </Column>
          <Row gap="md" align="flex-end">
            <Column flex={1} gap="xs">
              <Text variant="title" color="onGradient">
                {title}
              </Text>
              <Text color="onGradientSecondary">{description}</Text>
            </Column>
            {isLoading && originalArgs?.body.role === role ? (
              <ActivityIndicator color={colors.onGradient} />
            ) : (
              <Icon name="arrow-right" color="onGradient" />
            )}
          </Row>
        </Touchable>
      ))}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
  icon: { width: 44, height: 44, borderRadius: radius.full, backgroundColor: colors.paper },
}));
