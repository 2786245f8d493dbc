import { type ReactElement, useState } from 'react';
import type { BusinessDetail, Service } from '@/api/generated';
import { ServiceChoiceSheet } from '@/components/services/ServiceChoice';
import { ListItem } from '@/components/shared/ListItem';
import { Panel } from '@/components/shared/Panel';
import { Text } from '@/design-system';
import { joinNames } from '@/utils/text';

interface ChosenServicesPanelProps {
  business: BusinessDetail;
  services: Service[];
  onChange: (serviceIds: string[]) => void;
}

export function ChosenServicesPanel({
  business,
  services,
  onChange,
}: ChosenServicesPanelProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function confirmServices(serviceIds: string[]): void {
    onChange(serviceIds);
    setIsSheetOpen(false);
  }

  return (
    <Panel>
      <ListItem
        title={joinNames(services)}
        detail={
          <Text variant="labelStrong" color="accent">
            Change
          </Text>
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ServiceChoiceSheet
          business={business}
          initialServiceIds={services.map(({ id }) => id)}
          onConfirm={confirmServices}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Panel>
  );
}
