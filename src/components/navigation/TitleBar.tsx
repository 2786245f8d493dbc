import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '@/components/shared/IconButton';
import { Column, MAX_PINNED_FONT_SCALE, Row, sizes, Text, useHasLargeText } from '@/design-system';
import { goBack } from './goBack';

export interface TitleBarProps {
  title?: string;
  /** Text, or an element in the `label` variant. */
  subtitle?: ReactNode;
  /** Tabs have none, and a larger title. */
  leadingButton?: 'back' | 'close' | 'none';
  onLeadingPress?: () => void;
  /** `IconButton`s at the trailing edge. */
  actions?: ReactNode;
}

const LEADING_BUTTONS = {
  back: { icon: 'chevron-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

export function TitleBar({
  title,
  subtitle,
  leadingButton = 'back',
  onLeadingPress = goBack,
  actions,
}: TitleBarProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md" style={{ minHeight: sizes.touchTarget }}>
      {leadingButton !== 'none' && (
        <IconButton {...LEADING_BUTTONS[leadingButton]} onPress={onLeadingPress} />
      )}
      <Column flex={1}>
        {title ? (
          <Text
            role="heading"
            variant={leadingButton === 'none' ? 'display' : 'title'}
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : null}
        {typeof subtitle === 'string' ? (
          <Text
            variant="label"
            color="textSecondary"
            numberOfLines={hasLargeText ? 2 : 1}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Column>
      {actions && <Row gap="sm">{actions}</Row>}
    </Row>
  );
}
