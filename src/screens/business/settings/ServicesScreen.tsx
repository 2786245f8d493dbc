import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { getErrorMessage } from '@/api/errorMessages';
import { LIMITS, type SettingsService } from '@/api/generated';
import { ServiceSuggestions } from '@/components/business-form/ServiceSuggestions';
import { useServiceDraft } from '@/components/business-form/useServiceDraft';
import { SearchField } from '@/components/form/SearchField';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { ListItem } from '@/components/shared/ListItem';
import { MessageView } from '@/components/shared/MessageView';
import { Notice } from '@/components/shared/Notice';
import { Pill } from '@/components/shared/Pill';
import { OfflineNotice } from '@/components/shared/QueryView';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { VirtualPanelList } from '@/components/shared/VirtualPanelList';
import { CATEGORY_STYLES } from '@/design-system';
import { describeService } from '@/utils/describeService';
import { matchesSearchText } from '@/utils/text';
import { SavedServiceSheet } from './SavedServiceSheet';
import { type SettingsEditorProps, SettingsLoader } from './SettingsLoader';

/** A shorter menu fits the screen. */
const MIN_SEARCHABLE_SERVICE_COUNT = 8;

function ServicesEditor({ title, settings, query }: SettingsEditorProps): ReactElement {
  const { draft, isOpen, startAdding, startEditing, closeSheet, clearDraft } = useServiceDraft();
  const [searchText, setSearchText] = useState('');
  const { services, category } = settings;
  const activeServices = services.filter(({ active }) => active);
  const inactiveServices = services.filter(({ active }) => !active);
  const matchingServices = [...activeServices, ...inactiveServices].filter(({ name }) =>
    matchesSearchText(name, searchText),
  );
  const isSearching = searchText !== '';
  const canAdd = services.length < LIMITS.servicesPerBusiness;
  const categoryIcon = CATEGORY_STYLES[category].icon;

  function renderService(service: SettingsService): ReactElement {
    return (
      <ListItem
        title={service.name}
        subtitle={describeService(service)}
        titleColor={service.active ? 'text' : 'textSecondary'}
        leading={<TintedIcon name={categoryIcon} tone={service.active ? 'accent' : 'neutral'} />}
        detail={service.active ? undefined : <Pill tone="neutral" label="Hidden" />}
        onPress={() => startEditing(service)}
      />
    );
  }

  const toolbar = (
    <>
      {services.length >= MIN_SEARCHABLE_SERVICE_COUNT && (
        <SearchField
          placeholder="Search services"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <OfflineNotice query={query} />
    </>
  );
  const reorderButton = activeServices.length > 1 && (
    <IconButton
      icon="swap-vertical"
      label="Change menu order"
      onPress={() => router.push('/business/settings/service-order')}
    />
  );
  const footer = canAdd ? (
    <Button label="Add a service" icon="plus" onPress={() => startAdding()} />
  ) : (
    <Notice
      icon="information-outline"
      message={getErrorMessage({ code: 'service_limit_reached' })}
    />
  );
  const empty = isSearching ? (
    <MessageView
      icon="magnify"
      title="No services found"
      message="Check the spelling, or try another word."
    />
  ) : (
    <MessageView
      icon={categoryIcon}
      title="Your menu is empty"
      message="Add a service so that clients can book."
    />
  );

  return (
    <Screen
      title={title}
      subtitle={`${activeServices.length} on the menu`}
      actions={reorderButton}
      toolbar={toolbar}
      footer={footer}
      isFooterBar
      isScrollable={false}
    >
      <VirtualPanelList
        items={matchingServices}
        renderItem={renderService}
        empty={empty}
        footer={
          canAdd &&
          !isSearching && (
            <ServiceSuggestions category={category} services={services} onSelect={startAdding} />
          )
        }
        onRefresh={query.refetch}
      />
      {draft && (
        <SavedServiceSheet
          key={draft.id}
          settings={settings}
          draft={draft}
          isOpen={isOpen}
          onClose={closeSheet}
          onSaved={clearDraft}
        />
      )}
    </Screen>
  );
}

export function ServicesScreen(): ReactElement {
  return <SettingsLoader title="Services" Editor={ServicesEditor} />;
}
