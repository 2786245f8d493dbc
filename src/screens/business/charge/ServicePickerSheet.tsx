import type { ReactElement } from 'react';
import type { Service } from '@/api/generated';
import { ServiceSearchList } from '@/components/services/ServiceSearchList';
import { Button } from '@/components/shared/Button';
import { ListItem } from '@/components/shared/ListItem';
import { MessageView } from '@/components/shared/MessageView';
import { Notice } from '@/components/shared/Notice';
import { Sheet } from '@/components/shared/Sheet';
import { formatPrice } from '@/utils/money';
import { hasService } from './chargeDraft';

interface ServicePickerSheetProps {
  services: Service[];
  selectedServices: Service[];
  /** Set while no further service can be selected. */
  limitMessage?: string;
  onToggle: (service: Service) => void;
  onClose: () => void;
}

export function ServicePickerSheet({
  services,
  selectedServices,
  limitMessage,
  onToggle,
  onClose,
}: ServicePickerSheetProps): ReactElement {
  const footer = (
    <>
      {limitMessage && <Notice icon="information-outline" message={limitMessage} />}
      <Button label="Done" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Services" isScrollable={false} footer={footer} onClose={onClose}>
      <ServiceSearchList
        services={services}
        renderService={(service) => (
          <ListItem
            role="checkbox"
            title={service.name}
            subtitle={formatPrice(service.priceCents)}
            isChecked={hasService(selectedServices, service)}
            onPress={() => onToggle(service)}
          />
        )}
        empty={
          <MessageView
            icon="magnify"
            title="No service by that name"
            message="You can also type the amount without one."
          />
        }
      />
    </Sheet>
  );
}
