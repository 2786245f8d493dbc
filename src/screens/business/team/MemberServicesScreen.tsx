import { type ReactElement, useState } from 'react';
import type { MemberSchedule } from '@/api/generated';
import { SwitchItem } from '@/components/form/SwitchItem';
import { ListItem } from '@/components/shared/ListItem';
import { Notice } from '@/components/shared/Notice';
import { PanelList } from '@/components/shared/Panel';
import { formatMinutes } from '@/utils/dates';
import { formatPrice } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { type ScheduleChanges, ScheduleForm } from './ScheduleForm';

interface ServiceChoiceProps {
  schedule: MemberSchedule;
  onChange: (serviceIds: string[] | null) => void;
}

function ServiceChoice({
  schedule: { serviceIds, services, canEdit },
  onChange,
}: ServiceChoiceProps): ReactElement {
  const allIds = services.map(({ id }) => id);
  const selectedIds = serviceIds ?? allIds;
  const listedServices = services.filter(({ id }) => canEdit || selectedIds.includes(id));

  function toggleService(serviceId: string): void {
    const otherIds = selectedIds.filter((id) => id !== serviceId);
    onChange(selectedIds.includes(serviceId) ? otherIds : [...otherIds, serviceId]);
  }

  return (
    <>
      <PanelList>
        <SwitchItem
          title="All services"
          subtitle="Includes the ones you add later"
          value={serviceIds === null}
          isDisabled={!canEdit}
          onChange={(isAll) => onChange(isAll ? null : allIds)}
        />
      </PanelList>
      {listedServices.length > 0 && (
        <PanelList>
          {listedServices.map(({ id, name, minutes, priceCents }) => (
            <ListItem
              key={id}
              role="checkbox"
              title={name}
              subtitle={joinDetails(formatMinutes(minutes), formatPrice(priceCents))}
              isChecked={selectedIds.includes(id)}
              onPress={canEdit ? () => toggleService(id) : undefined}
            />
          ))}
        </PanelList>
      )}
      {!allIds.some((id) => selectedIds.includes(id)) && (
        <Notice
          icon="information-outline"
          message="Without a service, customers can't book them."
        />
      )}
    </>
  );
}

export function MemberServicesScreen(): ReactElement {
  const [changes, setChanges] = useState<ScheduleChanges>();
  return (
    <ScheduleForm title="Services" changes={changes}>
      {(schedule) => (
        <ServiceChoice schedule={schedule} onChange={(serviceIds) => setChanges({ serviceIds })} />
      )}
    </ScheduleForm>
  );
}
