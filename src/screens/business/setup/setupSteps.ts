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
    message: 'Four short steps, and clients can book you.',
    fieldNames: ['name', 'category'],
  },
  {
    name: 'location',
    title: 'Where are you?',
    message: 'Customers see the nearest businesses first.',
    fieldNames: ['address', 'pin'],
  },
  {
    name: 'hours',
    title: 'When are you open?',
    message: 'Set one day and copy it. Tap + to add a break.',
    fieldNames: [],
  },
  {
    name: 'services',
    title: 'What do you offer?',
    message: 'Start with one or two. You can add more later.',
    fieldNames: [],
  },
];
