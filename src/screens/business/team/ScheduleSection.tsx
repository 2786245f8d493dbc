import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useGetMemberScheduleQuery } from '@/api/generated';
import { SwitchItem } from '@/components/form/SwitchItem';
import { ListItem } from '@/components/shared/ListItem';
import { PanelList } from '@/components/shared/Panel';
import { Section } from '@/components/shared/Section';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { describeHours, describeServices } from './teamText';
import { useMemberRoute } from './useMemberRoute';

interface ScheduleSectionProps {
  acceptsBookings: boolean;
  canEdit: boolean;
  onChange: (acceptsBookings: boolean) => void;
}

export function ScheduleSection({
  acceptsBookings,
  canEdit,
  onChange,
}: ScheduleSectionProps): ReactElement {
  const { businessId, staffId } = useMemberRoute();
  const { currentData: schedule } = useGetMemberScheduleQuery({ businessId, staffId });

  return (
    <Section title="Bookings">
      <PanelList>
        <SwitchItem
          title="Takes bookings"
          subtitle="Clients can book them"
          leading={
            <TintedIcon name="calendar-check" tone={acceptsBookings ? 'accent' : 'neutral'} />
          }
          value={acceptsBookings}
          isDisabled={!canEdit}
          onChange={onChange}
        />
        <ListItem
          title="Weekly hours"
          subtitle={schedule ? describeHours(schedule) : 'When they work'}
          leading={<TintedIcon name="clock-outline" />}
          onPress={() => router.push(`/business/team/${staffId}/hours`)}
        />
        <ListItem
          title="Services"
          subtitle={schedule ? describeServices(schedule) : 'What they offer'}
          leading={<TintedIcon name="format-list-checks" />}
          onPress={() => router.push(`/business/team/${staffId}/services`)}
        />
        <ListItem
          title="Time off"
          subtitle="Holidays and breaks"
          leading={<TintedIcon name="beach" />}
          onPress={() => router.push({ pathname: '/business/time-off', params: { staffId } })}
        />
      </PanelList>
    </Section>
  );
}
