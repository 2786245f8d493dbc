import type { ReactElement } from 'react';
import type { BusinessDetail } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { Notice } from '@/components/shared/Notice';
import { Sheet } from '@/components/shared/Sheet';
import { BookingFooter } from './BookingFooter';
import { hasShortMenu, ServiceMenu } from './ServiceMenu';
import { type ServiceSelection, useServiceSelection } from './useServiceSelection';

const TITLE = 'Choose services';

interface ServiceChoiceProps {
  business: Pick<BusinessDetail, 'name' | 'services'>;
  initialServiceIds: string[];
  onConfirm: (serviceIds: string[]) => void;
}

function renderFooter(
  selection: ServiceSelection,
  onConfirm: ServiceChoiceProps['onConfirm'],
): ReactElement {
  const serviceIds = selection.selectedServices.map(({ id }) => id);
  return (
    <BookingFooter
      selection={selection}
      actionLabel="Continue"
      isDisabled={serviceIds.length === 0}
      onBook={() => onConfirm(serviceIds)}
    />
  );
}

/** The step before the slot picker, for a link without services or with one that is no longer offered. */
export function ServiceStep({
  business,
  initialServiceIds,
  onConfirm,
}: ServiceChoiceProps): ReactElement {
  const selection = useServiceSelection({ services: business.services }, initialServiceIds);
  return (
    <Screen
      title={TITLE}
      subtitle={business.name}
      toolbar={
        initialServiceIds.length > 0 && (
          <Notice icon="information-outline" message="A service you chose is no longer offered." />
        )
      }
      isScrollable={hasShortMenu(selection)}
      isFooterBar
      footer={renderFooter(selection, onConfirm)}
    >
      <ServiceMenu selection={selection} />
    </Screen>
  );
}

export function ServiceChoiceSheet({
  business,
  initialServiceIds,
  onConfirm,
  onClose,
}: ServiceChoiceProps & { onClose: () => void }): ReactElement {
  const selection = useServiceSelection({ services: business.services }, initialServiceIds);
  return (
    <Sheet
      title={TITLE}
      isScrollable={hasShortMenu(selection)}
      onClose={onClose}
      footer={renderFooter(selection, onConfirm)}
    >
      <ServiceMenu selection={selection} />
    </Sheet>
  );
}
