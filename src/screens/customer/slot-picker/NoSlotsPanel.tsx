import type { ReactElement } from 'react';
import { Button } from '@/components/shared/Button';
import { Panel } from '@/components/shared/Panel';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { Column, Row, Text } from '@/design-system';
import { formatWeekdayDate } from '@/utils/dates';
import type { SlotSelection } from './useSlotSelection';

function describeEmptyDay({ availability, date, member }: SlotSelection): string {
  const status = availability?.items.find((day) => day.date === date)?.status;
  if (status === 'full') return member ? `${member.name} is fully booked` : 'Fully booked';
  if (status !== 'closed') return 'No free times';
  if (date === availability?.today) return 'No more times today';
  return member ? `${member.name} isn't working` : 'Closed';
}

interface NoSlotsPanelProps {
  selection: SlotSelection;
  /** The first free day after the selected one. */
  nextAvailableDate: string | null;
}

export function NoSlotsPanel({ selection, nextAvailableDate }: NoSlotsPanelProps): ReactElement {
  const { availability, date, member, teamQuery, selectDate, selectMember } = selection;
  const freeDate = nextAvailableDate ?? availability?.nextAvailableDate;
  const isAnotherMemberFree =
    member !== undefined &&
    teamQuery.currentData?.items.some((day) => day.date === date && day.isAvailable);

  return (
    <Panel padding="lg" gap="md">
      <Row gap="md">
        <TintedIcon name="calendar-remove-outline" tone="neutral" />
        <Column flex={1}>
          <Text role="heading" variant="heading" numberOfLines={3}>
            {describeEmptyDay(selection)}
          </Text>
          <Text variant="label" color="textSecondary">
            {freeDate
              ? `Nothing is free on ${formatWeekdayDate(date)}.`
              : 'Nothing is free in the coming months. Check again soon.'}
          </Text>
        </Column>
      </Row>
      {freeDate && (
        <Button
          label={`Go to ${formatWeekdayDate(freeDate)}`}
          accessibilityLabel={`Go to ${formatWeekdayDate(freeDate)}, the next free day`}
          icon="calendar-arrow-right"
          variant="tinted"
          onPress={() => selectDate(freeDate)}
        />
      )}
      {isAnotherMemberFree && (
        <Button label="See who else is free" variant="secondary" onPress={() => selectMember()} />
      )}
    </Panel>
  );
}
