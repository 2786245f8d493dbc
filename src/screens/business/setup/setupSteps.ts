import type { DetailsValues } from '@/components/business-form/detailsSchema';

interface SetupStep {
  name: 'identity' | 'location' | 'hours' | 'services';
  title: string;
  message: string;
  /** Must be valid before the next step opens. */
  fieldNames: (keyof DetailsValues)[];
}

export const SETUP_STEPS: [SetupStep, ...SetupStep[]] = [
  {
    name: 'identity',
    title: 'Set up your business',
    message: 'Four short steps to take bookings.',
    fieldNames: ['name', 'category'],
  },
  {
    name: 'location',
    title: 'Where are you?',
    message: 'Clients see nearby places first.',
    fieldNames: ['address', 'pin'],
  },
  {
    name: 'hours',
    title: 'When are you open?',
    message: 'Set one day and copy it to the others. Tap + to add a break.',
    fieldNames: [],
  },
  {
    name: 'services',
    title: 'What do you offer?',
    message: 'One is enough. Add more later.',
    fieldNames: [],
  },
];
