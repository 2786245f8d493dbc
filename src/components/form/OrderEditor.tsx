import { type ReactElement, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Screen } from '@/components/navigation/Screen';
import { useGoBackWhen } from '@/components/navigation/useGoBackWhen';
import { IconButton } from '@/components/shared/IconButton';
import { ListItem } from '@/components/shared/ListItem';
import { VirtualPanelList } from '@/components/shared/VirtualPanelList';
import { Row, Text, useHasLargeText } from '@/design-system';
import { moveItem } from '@/utils/moveItem';
import { SaveFooter, type SaveStatus } from './SaveFooter';

interface OrderedItem {
  id: string;
  name: string;
  leading?: ReactElement;
}

interface OrderEditorProps {
  title: string;
  description: string;
  savedItems: OrderedItem[];
  status: SaveStatus;
  onSave: (orderedIds: string[]) => void;
}

/** A screen that moves items up and down, and closes once their order is saved. */
export function OrderEditor({
  title,
  description,
  savedItems,
  status,
  onSave,
}: OrderEditorProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const [editedItems, setEditedItems] = useState<OrderedItem[]>();
  const items = editedItems ?? savedItems;
  useGoBackWhen(status.isSuccess);

  function renderItem({ name, leading }: OrderedItem, index: number): ReactElement {
    function moveToIndex(newIndex: number): void {
      setEditedItems(moveItem(items, index, newIndex));
      AccessibilityInfo.announceForAccessibility(`${name} is now number ${newIndex + 1}`);
    }

    const buttons = (
      <Row gap="xs">
        <IconButton
          icon="arrow-up"
          label={`Move ${name} up`}
          isDisabled={index === 0}
          onPress={() => moveToIndex(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${name} down`}
          isDisabled={index === items.length - 1}
          onPress={() => moveToIndex(index + 1)}
        />
      </Row>
    );
    return <ListItem title={name} leading={!hasLargeText && leading} trailing={buttons} />;
  }

  const footer = (
    <SaveFooter
      label="Save order"
      status={status}
      hasChanges={items.some(({ id }, index) => id !== savedItems[index]?.id)}
      onSave={() => onSave(items.map(({ id }) => id))}
    />
  );

  return (
    <Screen title={title} isScrollable={false} isFooterBar footer={footer}>
      <VirtualPanelList
        items={items}
        renderItem={renderItem}
        header={<Text color="textSecondary">{description}</Text>}
      />
    </Screen>
  );
}
