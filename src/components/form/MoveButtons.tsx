import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { IconButton } from '@/components/shared/IconButton';
import { Row } from '@/design-system';
import { moveItem } from '@/utils/moveItem';

interface MoveButtonsProps<Item> {
  name: string;
  index: number;
  items: Item[];
  onChange: (items: Item[]) => void;
}

/** Moves the item at `index` up or down a list. */
export function MoveButtons<Item>({
  name,
  index,
  items,
  onChange,
}: MoveButtonsProps<Item>): ReactElement {
  function moveTo(newIndex: number): void {
    onChange(moveItem(items, index, newIndex));
    AccessibilityInfo.announceForAccessibility(`${name} is now number ${newIndex + 1}`);
  }

  return (
    <Row gap="xs">
      <IconButton
        icon="arrow-up"
        label={`Move ${name} up`}
        isDisabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${name} down`}
        isDisabled={index === items.length - 1}
        onPress={() => moveTo(index + 1)}
      />
    </Row>
  );
}
