import { type ReactElement, useState } from 'react';
import type { ProfileStaffMember, TimeOff } from '@/api/generated';
import { Avatar } from '@/components/shared/Avatar';
import { IconButton } from '@/components/shared/IconButton';
import { ListItem } from '@/components/shared/ListItem';
import { type ListQuery, QueryList } from '@/components/shared/QueryList';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { RemoveTimeOffSheet } from '@/components/time-off/RemoveTimeOffSheet';
import { formatTimeOffPeriod, getTimeOffTitle } from '@/components/time-off/timeOffText';
import { joinDetails } from '@/utils/text';

interface TimeOffListProps {
  query: ListQuery<TimeOff>;
  members?: ProfileStaffMember[];
  canRemove: boolean;
  empty: ReactElement;
}

export function TimeOffList({
  query,
  members = [],
  canRemove,
  empty,
}: TimeOffListProps): ReactElement {
  const [selectedTimeOff, setSelectedTimeOff] = useState<TimeOff>();

  function renderTimeOff(timeOff: TimeOff): ReactElement {
    const memberIndex = members.findIndex(({ id }) => id === timeOff.staffId);
    const member = members[memberIndex];
    const title = joinDetails(member?.displayName, getTimeOffTitle(timeOff));
    const period = formatTimeOffPeriod(timeOff);
    return (
      <ListItem
        title={title}
        subtitle={period}
        leading={
          member ? (
            <Avatar name={member.displayName} photoUrl={member.photoUrl} colorIndex={memberIndex} />
          ) : (
            <TintedIcon name={timeOff.staffId ? 'coffee-outline' : 'store-off-outline'} />
          )
        }
        trailing={
          canRemove && (
            <IconButton
              icon="trash-can-outline"
              label={`Remove ${joinDetails(title, period)}`}
              variant="plain"
              color="textSecondary"
              onPress={() => setSelectedTimeOff(timeOff)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <QueryList query={query} getKey={({ id }) => id} renderItem={renderTimeOff} empty={empty} />
      {selectedTimeOff && (
        <RemoveTimeOffSheet
          timeOff={selectedTimeOff}
          onClose={() => setSelectedTimeOff(undefined)}
        />
      )}
    </>
  );
}
