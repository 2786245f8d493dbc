import { type ReactElement, useState } from 'react';
import { type BusinessDetail, LIMITS, type Service } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { ListItem } from '@/components/shared/ListItem';
import { Notice } from '@/components/shared/Notice';
import { PanelList } from '@/components/shared/Panel';
import { Sheet } from '@/components/shared/Sheet';
import { formatMinutes } from '@/utils/dates';
import { formatPrice } from '@/utils/money';
import { formatCount, joinDetails } from '@/utils/text';
import { SummaryBar } from './SummaryBar';

const TITLE = 'Choose services';

interface ServiceChoiceProps {
  business: Pick<BusinessDetail, 'name' | 'services'>;
  initialServices: Service[];
  onConfirm: (serviceIds: string[]) => void;
}

function useServiceChoice({ business, initialServices, onConfirm }: ServiceChoiceProps): {
  checklist: ReactElement;
  footer: ReactElement;
} {
  const [draftIds, setDraftIds] = useState(initialServices.map(({ id }) => id));
  const services = business.services.filter(({ id }) => draftIds.includes(id));
  const isOverLimit = services.length > LIMITS.servicesPerBooking;

  function toggleService(serviceId: string): void {
    setDraftIds((ids) =>
      ids.includes(serviceId) ? ids.filter((id) => id !== serviceId) : [...ids, serviceId],
    );
  }

  const checklist = (
    <PanelList>
      {business.services.map(({ id, name, minutes, priceCents }) => (
        <ListItem
          key={id}
          role="checkbox"
          isChecked={draftIds.includes(id)}
          title={name}
          subtitle={joinDetails(formatMinutes(minutes), formatPrice(priceCents))}
          onPress={() => toggleService(id)}
        />
      ))}
    </PanelList>
  );
  const footer = (
    <>
      {isOverLimit && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={`One booking can have up to ${LIMITS.servicesPerBooking} services.`}
        />
      )}
      <SummaryBar
        title={services.length > 0 ? formatCount(services.length, 'service') : 'Pick one or more'}
        services={services}
        action={{
          label: 'Continue',
          isDisabled: services.length === 0 || isOverLimit,
          onPress: () => onConfirm(services.map(({ id }) => id)),
        }}
      />
    </>
  );
  return { checklist, footer };
}

/** The step before the slot picker, for a link without services or with one that is no longer offered. */
export function ServiceStep({
  hasWithdrawnService,
  ...props
}: ServiceChoiceProps & { hasWithdrawnService: boolean }): ReactElement {
  const { checklist, footer } = useServiceChoice(props);
  return (
    <Screen title={TITLE} subtitle={props.business.name} isFooterBar footer={footer}>
      {hasWithdrawnService && (
        <Notice
          icon="information-outline"
          message="A service you chose is no longer offered. Here is today's menu."
        />
      )}
      {checklist}
    </Screen>
  );
}

export function ServiceSheet({
  onClose,
  ...props
}: ServiceChoiceProps & { onClose: () => void }): ReactElement {
  const { checklist, footer } = useServiceChoice(props);
  return (
    <Sheet title={TITLE} onClose={onClose} footer={footer}>
      {checklist}
    </Sheet>
  );
}
