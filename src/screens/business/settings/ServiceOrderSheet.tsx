import { type ReactElement, useState } from 'react';
import { type Service, useReorderServicesMutation } from '@/api/generated';
import { MoveButtons } from '@/components/form/MoveButtons';
import { Button } from '@/components/shared/Button';
import { ListItem } from '@/components/shared/ListItem';
import { ErrorNotice } from '@/components/shared/Notice';
import { PanelList } from '@/components/shared/Panel';
import { Sheet } from '@/components/shared/Sheet';
import { useMembership } from '@/hooks/useAccount';

interface ServiceOrderSheetProps {
  services: Service[];
  onClose: () => void;
}

export function ServiceOrderSheet({ services, onClose }: ServiceOrderSheetProps): ReactElement {
  const { businessId } = useMembership();
  const [orderedServices, setOrderedServices] = useState(services);
  const [reorderServices, { isLoading, error }] = useReorderServicesMutation();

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
          <ListItem
            key={id}
            title={name}
            trailing={
              <MoveButtons
                name={name}
                index={index}
                items={orderedServices}
                onChange={setOrderedServices}
              />
            }
          />
        ))}
      </PanelList>
    </Sheet>
  );
}
