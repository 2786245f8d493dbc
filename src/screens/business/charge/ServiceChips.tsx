import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { LIMITS, type Service } from '@/api/generated';
import { Chip, ScrollRow } from '@/components/shared/Chip';
import { IconButton } from '@/components/shared/IconButton';
import { addPrice } from './amountEntry';
import { type ChargeDraftForm, hasService } from './chargeDraft';
import { ServicePickerSheet } from './ServicePickerSheet';

const MAX_CHIP_COUNT = 8;
const LIMIT_MESSAGE = `A charge can have up to ${LIMITS.servicesPerCharge} services.`;

interface ServiceChipsProps {
  form: ChargeDraftForm;
  services: Service[];
}

/** The first services of the menu, and those selected from the rest of it, which is searchable. */
export function ServiceChips({ form, services }: ServiceChipsProps): ReactElement {
  const selectedServices = useWatch({ control: form.control, name: 'services' });
  const [isSearching, setIsSearching] = useState(false);
  const firstServices = services.slice(0, MAX_CHIP_COUNT);
  const chipServices = [
    ...selectedServices.filter((service) => !hasService(firstServices, service)),
    ...firstServices,
  ];
  const isFull = selectedServices.length >= LIMITS.servicesPerCharge;

  function toggleService(service: Service): void {
    const amount = form.getValues('amount');
    const selectedService = selectedServices.find(({ id }) => id === service.id);
    if (selectedService) {
      form.setValue(
        'services',
        selectedServices.filter(({ id }) => id !== service.id),
      );
      form.setValue('amount', addPrice(amount, -selectedService.priceCents));
    } else if (isFull) {
      form.setValue('amount', { ...amount, errorMessage: LIMIT_MESSAGE });
    } else {
      form.setValue('services', [...selectedServices, service]);
      form.setValue('amount', addPrice(amount, service.priceCents));
    }
  }

  return (
    <>
      <ScrollRow>
        {services.length > MAX_CHIP_COUNT && (
          <IconButton icon="magnify" label="All services" onPress={() => setIsSearching(true)} />
        )}
        {chipServices.map((service) => (
          <Chip
            key={service.id}
            role="checkbox"
            label={service.name}
            isSelected={hasService(selectedServices, service)}
            onPress={() => toggleService(service)}
          />
        ))}
      </ScrollRow>
      {isSearching && (
        <ServicePickerSheet
          services={services}
          selectedServices={selectedServices}
          limitMessage={isFull ? LIMIT_MESSAGE : undefined}
          onToggle={toggleService}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}
