import { type ReactElement, useState } from 'react';
import { SwitchItem } from '@/components/form/SwitchItem';
import { HoursEditor } from '@/components/hours/HoursEditor';
import { HoursTable } from '@/components/hours/HoursTable';
import { PanelList } from '@/components/shared/Panel';
import { Text } from '@/design-system';
import { useMembership } from '@/hooks/useAccount';
import { type ScheduleChanges, ScheduleForm } from './ScheduleForm';

export function MemberHoursScreen(): ReactElement {
  const { timeZone } = useMembership();
  const [changes, setChanges] = useState<ScheduleChanges>();

  return (
    <ScheduleForm title="Weekly hours" changes={changes}>
      {({ hours, businessHours, canEdit }) => (
        <>
          <PanelList>
            <SwitchItem
              title="Same as the business"
              subtitle="Follows your opening hours when they change"
              value={hours === null}
              isDisabled={!canEdit}
              onChange={(isSame) => setChanges({ hours: isSame ? null : businessHours })}
            />
          </PanelList>
          {hours !== null && canEdit ? (
            <>
              <HoursEditor
                value={hours}
                closedLabel="Day off"
                onChange={(newHours) => setChanges({ hours: newHours })}
              />
              <Text variant="label" color="textSecondary">
                Clients can book them only while the business is open too.
              </Text>
            </>
          ) : (
            <HoursTable hours={hours ?? businessHours} timeZone={timeZone} />
          )}
        </>
      )}
    </ScheduleForm>
  );
}
