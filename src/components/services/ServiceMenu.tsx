import { type ReactElement, useState } from 'react';
import type { Service } from '@/api/generated';
import { MessageView } from '@/components/shared/MessageView';
import { PanelList } from '@/components/shared/Panel';
import { ServiceItem } from './ServiceItem';
import { ServiceSearchList } from './ServiceSearchList';
import type { ServiceSelection } from './useServiceSelection';

export const MAX_SHORT_MENU_LENGTH = 12;

export function hasShortMenu({ offeredServices }: ServiceSelection): boolean {
  return offeredServices.length <= MAX_SHORT_MENU_LENGTH;
}

interface ServiceMenuProps {
  selection: ServiceSelection;
}

export function ServicePanel({
  services,
  selection,
}: ServiceMenuProps & { services: Service[] }): ReactElement {
  return (
    <PanelList>
      {services.map((service) => (
        <ServiceItem key={service.id} service={service} selection={selection} />
      ))}
    </PanelList>
  );
}

function LongServiceMenu({ selection }: ServiceMenuProps): ReactElement {
  const { offeredServices, selectedServices } = selection;
  // The services that were selected on opening come first, so that the selection is in view.
  const [firstIds] = useState(selectedServices.map(({ id }) => id));
  return (
    <ServiceSearchList
      services={[
        ...offeredServices.filter(({ id }) => firstIds.includes(id)),
        ...offeredServices.filter(({ id }) => !firstIds.includes(id)),
      ]}
      renderService={(service) => <ServiceItem service={service} selection={selection} />}
      empty={
        <MessageView icon="magnify" tone="neutral" title="No matches" message="Try another word." />
      }
    />
  );
}

/** A long menu scrolls itself, so its `Screen` or `Sheet` has `isScrollable={hasShortMenu(selection)}`. */
export function ServiceMenu({ selection }: ServiceMenuProps): ReactElement {
  return hasShortMenu(selection) ? (
    <ServicePanel services={selection.offeredServices} selection={selection} />
  ) : (
    <LongServiceMenu selection={selection} />
  );
}
