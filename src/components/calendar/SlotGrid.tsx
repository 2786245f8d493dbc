import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Slot } from '@/api/generated';
import { Skeleton } from '@/components/shared/Skeleton';
import {
  Column,
  createStyles,
  radius,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
} from '@/design-system';
import { formatTime } from '@/utils/dates';
import { groupSlotsByDayPart } from './slotGroups';

const MIN_SLOT_WIDTH = 76;
const MAX_FONT_SCALE = 2;
const SKELETON_GROUP_SIZES = [6, 8];

/** Fills the screen's width between its gutters with as many columns as the text size allows. */
function useSlotWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * spacing.gutter + spacing.sm;
  const minStride = MIN_SLOT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) + spacing.sm;
  return Math.floor(gridWidth / Math.floor(gridWidth / minStride)) - spacing.sm;
}

interface SlotGridProps {
  slots: Slot[];
  selectedStart?: string;
  onSelect: (start: string) => void;
}

export function SlotGrid({ slots, selectedStart, onSelect }: SlotGridProps): ReactElement {
  const styles = useStyles();
  const width = useSlotWidth();

  function renderSlot({ start }: Slot): ReactElement {
    const isSelected = start === selectedStart;
    return (
      <Touchable
        key={start}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(start)}
        style={[styles.slot, { width }, isSelected && styles.selectedSlot]}
      >
        <Text variant="labelStrong" color={isSelected ? 'onAccent' : 'text'}>
          {formatTime(start)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column gap="lg">
      {groupSlotsByDayPart(slots).map((group) => (
        <Column key={group.title} gap="sm">
          <Text role="heading" variant="label" color="textSecondary">
            {group.title}
          </Text>
          <Row gap="sm" wrap>
            {group.slots.map(renderSlot)}
          </Row>
        </Column>
      ))}
    </Column>
  );
}

export function SlotGridSkeleton(): ReactElement {
  const width = useSlotWidth();
  return (
    <>
      {SKELETON_GROUP_SIZES.map((slotCount) => (
        <Column key={slotCount} gap="sm">
          <Skeleton height={18} width={72} />
          <Row gap="sm" wrap>
            {Array.from({ length: slotCount }, (_, index) => (
              <Skeleton key={index} height={sizes.touchTarget} width={width} rounding="md" />
            ))}
          </Row>
        </Column>
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slot: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedSlot: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
