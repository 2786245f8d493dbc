import { type ReactElement, useState } from 'react';
import { getErrorMessage } from '@/api/errorMessages';
import { LIMITS, type SettingsService } from '@/api/generated';
import { describeService } from '@/components/business-form/serviceSchema';
import { ServiceSuggestions } from '@/components/business-form/ServiceSuggestions';
import { useServiceDraft } from '@/components/business-form/useServiceDraft';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { ListItem } from '@/components/shared/ListItem';
import { MessageView } from '@/components/shared/MessageView';
import { Notice } from '@/components/shared/Notice';
import { PanelList } from '@/components/shared/Panel';
import { OfflineNotice } from '@/components/shared/QueryView';
import { Section } from '@/components/shared/Section';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { CATEGORY_STYLES } from '@/design-system';
import { SavedServiceSheet } from './SavedServiceSheet';
import { ServiceOrderSheet } from './ServiceOrderSheet';
import { type SettingsEditorProps, SettingsLoader } from './SettingsLoader';

function ServicesEditor({ title, settings, query }: SettingsEditorProps): ReactElement {
  const { draft, isOpen, startAdding, startEditing, dismiss, finish } = useServiceDraft();
  const [isReordering, setIsReordering] = useState(false);
  const { services, category } = settings;
  const activeServices = services.filter(({ active }) => active);
  const inactiveServices = services.filter(({ active }) => !active);
  const canAdd = services.length < LIMITS.servicesPerBusiness;
  const categoryIcon = CATEGORY_STYLES[category].icon;

  function renderService(service: SettingsService): ReactElement {
    return (
      <ListItem
        key={service.id}
        title={service.name}
        subtitle={describeService(service)}
        leading={
          service.active ? (
            <TintedIcon name={categoryIcon} />
          ) : (
            <TintedIcon name="eye-off-outline" tone="neutral" />
          )
        }
        onPress={() => startEditing(service)}
      />
    );
  }

  return (
    <Screen
      title={title}
      subtitle={`${activeServices.length} on the menu`}
      actions={
        activeServices.length > 1 && (
          <IconButton icon="swap-vertical" label="Reorder" onPress={() => setIsReordering(true)} />
        )
      }
      onRefresh={query.refetch}
      footer={
        canAdd ? (
          <Button label="Add a service" icon="plus" onPress={() => startAdding()} />
        ) : (
          <Notice
            icon="information-outline"
            message={getErrorMessage({ code: 'service_limit_reached' })}
          />
        )
      }
    >
      <OfflineNotice query={query} />
      {activeServices.length > 0 ? (
        <PanelList>{activeServices.map(renderService)}</PanelList>
      ) : (
        <MessageView
          icon={categoryIcon}
          title="Your menu is empty"
          message="Add a service so that clients can book."
        />
      )}
      {inactiveServices.length > 0 && (
        <Section title="Off the menu" description="Hidden from clients. Open one to bring it back.">
          <PanelList>{inactiveServices.map(renderService)}</PanelList>
        </Section>
      )}
      {canAdd && (
        <ServiceSuggestions category={category} services={services} onSelect={startAdding} />
      )}
      {draft && (
        <SavedServiceSheet
          key={draft.id}
          settings={settings}
          draft={draft}
          isOpen={isOpen}
          onClose={dismiss}
          onSaved={finish}
        />
      )}
      {isReordering && (
        <ServiceOrderSheet services={activeServices} onClose={() => setIsReordering(false)} />
      )}
    </Screen>
  );
}

export function ServicesScreen(): ReactElement {
  return <SettingsLoader title="Services" Editor={ServicesEditor} />;
}
