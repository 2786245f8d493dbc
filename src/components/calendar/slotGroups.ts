import type { Slot } from '@/api/generated';
import { toWallClock } from '@/utils/dates';

const DAY_PARTS = [
  { title: 'After midnight', startHour: 0, endHour: 5 },
  { title: 'Morning', startHour: 5, endHour: 12 },
  { title: 'Afternoon', startHour: 12, endHour: 17 },
  { title: 'Evening', startHour: 17, endHour: 24 },
];

interface SlotGroup {
  title: string;
  slots: Slot[];
}

/** Groups one day's slots by the business's wall clock, and omits empty groups. */
export function groupSlotsByDayPart(slots: Slot[]): SlotGroup[] {
  return DAY_PARTS.map(({ title, startHour, endHour }) => ({
    title,
    slots: slots.filter(({ start }) => {
      const hour = toWallClock(start).hour();
      return startHour <= hour && hour < endHour;
    }),
  })).filter((group) => group.slots.length > 0);
}
