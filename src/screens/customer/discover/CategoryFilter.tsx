import { memo, type ReactElement } from 'react';
import type { Category } from '@/api/generated';
import { Chip, ScrollRow } from '@/components/shared/Chip';
import { CATEGORIES, CATEGORY_STYLES, useTheme } from '@/design-system';

interface CategoryFilterProps {
  /** Undefined selects every category. */
  value?: Category;
  onChange: (category?: Category) => void;
}

export const CategoryFilter = memo(function CategoryFilter({
  value,
  onChange,
}: CategoryFilterProps): ReactElement {
  const { isDark } = useTheme();
  return (
    <ScrollRow>
      <Chip label="All" isSelected={!value} onPress={() => onChange(undefined)} />
      {CATEGORIES.map((category) => {
        const { pluralLabel, icon, gradient } = CATEGORY_STYLES[category];
        return (
          <Chip
            key={category}
            label={pluralLabel}
            icon={icon}
            // The gradient colours lack contrast on a dark surface.
            iconTintColor={isDark ? undefined : gradient[0]}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        );
      })}
    </ScrollRow>
  );
});
