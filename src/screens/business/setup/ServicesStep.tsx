import type { ReactElement } from 'react';
import { type Category, LIMITS, type Service } from '@/api/generated';
import { ServiceSheet } from '@/components/business-form/ServiceSheet';
import { ServiceSuggestions } from '@/components/business-form/ServiceSuggestions';
import { useServiceDraft } from '@/components/business-form/useServiceDraft';
import { Field } from '@/components/form/Field';
import { Button } from '@/components/shared/Button';
import { ListItem } from '@/components/shared/ListItem';
import { PanelList } from '@/components/shared/Panel';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { CATEGORY_STYLES } from '@/design-system';
import { describeService } from '@/utils/describeService';

interface ServicesStepProps {
  category: Category;
  services: Service[];
  errorMessage?: string;
  onChange: (services: Service[]) => void;
}

export function ServicesStep({
  category,
  services,
  errorMessage,
  onChange,
}: ServicesStepProps): ReactElement {
  const { draft, isOpen, startAdding, startEditing, closeSheet, clearDraft } = useServiceDraft();
  const canAdd = services.length < LIMITS.servicesPerBusiness;

  function saveService(savedService: Service): void {
    onChange(
      services.some(({ id }) => id === savedService.id)
        ? services.map((service) => (service.id === savedService.id ? savedService : service))
        : [...services, savedService],
    );
    clearDraft();
  }

  function removeService(serviceId: string): void {
    onChange(services.filter(({ id }) => id !== serviceId));
    clearDraft();
  }

  return (
    <>
      <Field errorMessage={errorMessage}>
        <PanelList>
          {services.map((service) => (
            <ListItem
              key={service.id}
              title={service.name}
              subtitle={describeService(service)}
              leading={<TintedIcon name={CATEGORY_STYLES[category].icon} />}
              onPress={() => startEditing(service)}
            />
          ))}
          {canAdd && (
            <ListItem
              title="Add a service"
              titleColor="accent"
              leading={<TintedIcon name="plus" />}
              onPress={() => startAdding()}
            />
          )}
        </PanelList>
      </Field>
      {canAdd && (
        <ServiceSuggestions category={category} services={services} onSelect={startAdding} />
      )}
      {draft && (
        <ServiceSheet
          key={draft.id}
          draft={draft}
          isOpen={isOpen}
          onSave={saveService}
          onClose={closeSheet}
        >
          {!draft.isNew && (
            <Button
              label="Remove service"
              variant="danger"
              isCompact
              onPress={() => removeService(draft.id)}
            />
          )}
        </ServiceSheet>
      )}
    </>
  );
}
