import type { ReactElement } from 'react';
import { type Category, LIMITS, type Service } from '@/api/generated';
import { describeService } from '@/components/business-form/serviceSchema';
import { ServiceSheet } from '@/components/business-form/ServiceSheet';
import { ServiceSuggestions } from '@/components/business-form/ServiceSuggestions';
import { useServiceDraft } from '@/components/business-form/useServiceDraft';
import { Field } from '@/components/form/Field';
import { Button } from '@/components/shared/Button';
import { ListItem } from '@/components/shared/ListItem';
import { PanelList } from '@/components/shared/Panel';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { CATEGORY_STYLES } from '@/design-system';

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
  const { draft, isOpen, startAdding, startEditing, dismiss, finish } = useServiceDraft();
  const canAdd = services.length < LIMITS.servicesPerBusiness;

  function saveService(savedService: Service): void {
    onChange(
      services.some(({ id }) => id === savedService.id)
        ? services.map((service) => (service.id === savedService.id ? savedService : service))
        : [...services, savedService],
    );
    finish();
  }

  function removeService(serviceId: string): void {
    onChange(services.filter(({ id }) => id !== serviceId));
    finish();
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
          onClose={dismiss}
        >
          {!draft.isNew && (
            <Button
              label="Remove"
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
