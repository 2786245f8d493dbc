import type { ReactElement } from 'react';
import { createStyles, radius, Row, sizes, spacing, Text, Touchable } from '@/design-system';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="labelStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { padding: spacing.xs, borderRadius: radius.md, backgroundColor: colors.surfaceMuted },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    minWidth: 56,
    borderRadius: radius.sm,
  },
  selectedSegment: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 1px 3px rgba(22, 23, 46, 0.16)',
  },
}));
