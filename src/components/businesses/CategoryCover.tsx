import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Category } from '@/api/generated';
import { GradientFill } from '@/components/shared/GradientFill';
import { CATEGORY_STYLES, Column, Icon } from '@/design-system';

interface CategoryCoverProps {
  category: Category;
  iconSize: number;
}

/** Fills its parent. It is the cover of a business without a photo, and of one whose photo is loading. */
export function CategoryCover({ category, iconSize }: CategoryCoverProps): ReactElement {
  const { gradient, icon } = CATEGORY_STYLES[category];
  return (
    <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
      <GradientFill gradient={gradient} />
      <Column>
        <Icon name={icon} size={iconSize} color="onGradientSecondary" />
      </Column>
    </Column>
  );
}
