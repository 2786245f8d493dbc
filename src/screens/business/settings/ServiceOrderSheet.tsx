import { type ReactElement, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { type Service, useReorderServicesMutation } from '@/api/generated';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { ErrorNotice } from '@/components/shared/Notice';
import { PanelList } from '@/components/shared/Panel';
import { Sheet } from '@/components/shared/Sheet';
import { Column, Row, spacing, Text } from '@/design-system';
import { useMembership } from '@/hooks/useAccount';
import { moveItem } from '@/utils/moveItem';

interface ServiceOrderSheetProps {
  services: Service[];
  onClose: () => void;
}

export function ServiceOrderSheet({ services, onClose }: ServiceOrderSheetProps): ReactElement {
  const { businessId } = useMembership();
  const [orderedServices, setOrderedServices] = useState(services);
  const [reorderServices, { isLoading, error }] = useReorderServicesMutation();

  function moveService(fromIndex: number, toIndex: number): void {
    setOrderedServices(moveItem(orderedServices, fromIndex, toIndex));
    AccessibilityInfo.announceForAccessibility(`${toIndex + 1} of ${orderedServices.length}`);
  }

  async function saveOrder(): Promise<void> {
    const serviceIds = orderedServices.map(({ id }) => id);
    const { data } = await reorderServices({ businessId, body: { serviceIds } });
    if (data) onClose();
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button label="Save order" isLoading={isLoading} onPress={saveOrder} />
    </>
  );
  return (
    <Sheet title="Menu order" footer={footer} onClose={onClose}>
      <PanelList>
        {orderedServices.map(({ id, name }, index) => (
          <Row key={id} padding="xs">
            <Column flex={1} style={{ paddingLeft: spacing.md }}>
              <Text variant="bodyStrong" numberOfLines={2}>
                {name}
              </Text>
            </Column>
            <IconButton
              icon="arrow-up"
              label={`Move ${name} up`}
              variant="plain"
              color="accent"
              isDisabled={index === 0}
              onPress={() => moveService(index, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={`Move ${name} down`}
              variant="plain"
              color="accent"
              isDisabled={index === orderedServices.length - 1}
              onPress={() => moveService(index, index + 1)}
            />
          </Row>
        ))}
      </PanelList>
    </Sheet>
  );
}
