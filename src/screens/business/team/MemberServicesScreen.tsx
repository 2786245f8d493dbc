import { type ReactElement, useState } from 'react';
import type { MemberSchedule } from '@/api/generated';
import { SwitchItem } from '@/components/form/SwitchItem';
import { ListItem } from '@/components/shared/ListItem';
import { Notice } from '@/components/shared/Notice';
import { PanelList } from '@/components/shared/Panel';
import { VirtualPanelList } from '@/components/shared/VirtualPanelList';
import { describeService } from '@/utils/describeService';
import { type ScheduleChanges, ScheduleForm } from './ScheduleForm';

interface MemberServiceListProps {
  schedule: MemberSchedule;
  onChange: (serviceIds: string[] | null) => void;
}

function MemberServiceList({
  schedule: { serviceIds, services, canEdit },
  onChange,
}: MemberServiceListProps): ReactElement {
  const allIds = services.map(({ id }) => id);
  const selectedIds = serviceIds ?? allIds;
  const listedServices = services.filter(({ id }) => canEdit || selectedIds.includes(id));

  function toggleService(serviceId: string): void {
    const otherIds = selectedIds.filter((id) => id !== serviceId);
    onChange(selectedIds.includes(serviceId) ? otherIds : [...otherIds, serviceId]);
  }

  const header = (
    <PanelList>
      <SwitchItem
        title="All services"
        subtitle="Includes the ones you add later"
        value={serviceIds === null}
        isDisabled={!canEdit}
        onChange={(isAll) => onChange(isAll ? null : allIds)}
      />
    </PanelList>
  );
  const hasSelection = allIds.some((id) => selectedIds.includes(id));

  return (
    <VirtualPanelList
      items={listedServices}
      header={header}
      renderItem={(service) => (
        <ListItem
          role="checkbox"
          title={service.name}
          subtitle={describeService(service)}
          isChecked={selectedIds.includes(service.id)}
          onPress={canEdit ? () => toggleService(service.id) : undefined}
        />
      )}
      footer={
        !hasSelection && (
          <Notice
            icon="information-outline"
            message="Without a service, clients can't book them."
          />
        )
      }
    />
  );
}

export function MemberServicesScreen(): ReactElement {
  const [changes, setChanges] = useState<ScheduleChanges>();
  return (
    <ScheduleForm title="Services" changes={changes} isScrollable={false}>
      {(schedule) => (
        <MemberServiceList
          schedule={schedule}
          onChange={(serviceIds) => setChanges({ serviceIds })}
        />
      )}
    </ScheduleForm>
  );
}
