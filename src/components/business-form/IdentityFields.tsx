import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Category } from '@/api/generated';
import { Field } from '@/components/form/Field';
import { FormTextField } from '@/components/form/TextField';
import { GradientFill } from '@/components/shared/GradientFill';
import { ListItem } from '@/components/shared/ListItem';
import { Panel } from '@/components/shared/Panel';
import { TintedIcon } from '@/components/shared/TintedIcon';
import {
  CATEGORIES,
  CATEGORY_STYLES,
  createStyles,
  Icon,
  radius,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
  useHasLargeText,
  useTheme,
} from '@/design-system';
import type { DetailsControl } from './detailsSchema';

const CATEGORY_HINTS: Partial<Record<Category, string>> = {
  other_frequent: 'Any other service that clients come back for every few weeks.',
  other_occasional: 'Any other service that clients need once or twice a year.',
};
const LOCK_HINT = 'You can change this until your first visit is recorded.';

interface CategoryOptionProps {
  category: Category;
  isSelected: boolean;
  onPress: () => void;
}

function CategoryOption({ category, isSelected, onPress }: CategoryOptionProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const hasLargeText = useHasLargeText();
  const { label, icon, gradient } = CATEGORY_STYLES[category];
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, hasLargeText && styles.fullWidth, isSelected && styles.selectedOption]}
    >
      {isSelected && <GradientFill gradient={gradient} />}
      <Icon
        name={icon}
        color={isSelected ? 'onGradient' : 'accent'}
        tintColor={isSelected || isDark ? undefined : gradient[0]}
      />
      <Text variant="bodyStrong" color={isSelected ? 'onGradient' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IdentityFieldsProps {
  control: DetailsControl;
  isCategoryLocked?: boolean;
}

/** The business's name and category. */
export function IdentityFields({ control, isCategoryLocked }: IdentityFieldsProps): ReactElement {
  const {
    field: { value: category, onChange },
    fieldState,
  } = useController({ control, name: 'category' });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Business name"
        placeholder="Name on your door"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      {isCategoryLocked && category ? (
        <Field
          label="Category"
          hint="Locked since your first visit, because your clients' card expiry and reviews depend on it."
        >
          <Panel>
            <ListItem
              title={CATEGORY_STYLES[category].label}
              leading={<TintedIcon name={CATEGORY_STYLES[category].icon} />}
              trailing={<Icon name="lock-outline" color="textSecondary" />}
            />
          </Panel>
        </Field>
      ) : (
        <Field label="Category" hint={(category && CATEGORY_HINTS[category]) ?? LOCK_HINT}>
          {/* Above the options, because their end is off the screen on a small phone. */}
          {fieldState.error && <Field errorMessage={fieldState.error.message} />}
          <Row role="radiogroup" aria-label="Category" wrap gap="sm" align="stretch">
            {CATEGORIES.map((option) => (
              <CategoryOption
                key={option}
                category={option}
                isSelected={option === category}
                onPress={() => onChange(option)}
              />
            ))}
          </Row>
        </Field>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: sizes.field + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fullWidth: { flexBasis: '100%' },
  selectedOption: { borderColor: colors.transparent, backgroundColor: colors.ink },
  label: { flex: 1 },
}));
