import type { Category } from '@/api/generated';
import type { IconName } from './Icon';

export type Gradient = readonly [string, string];

export const BRAND_GRADIENT: Gradient = ['#3B32A8', '#221C6B'];

interface CategoryStyle {
  label: string;
  pluralLabel: string;
  icon: IconName;
  gradient: Gradient;
}

export const CATEGORY_STYLES: Record<Category, CategoryStyle> = {
  barber: {
    label: 'Barber',
    pluralLabel: 'Barbers',
    icon: 'content-cut',
    gradient: BRAND_GRADIENT,
  },
  salon: {
    label: 'Salon',
    pluralLabel: 'Salons',
    icon: 'hair-dryer',
    gradient: ['#B4306E', '#701A45'],
  },
  nails: {
    label: 'Nails',
    pluralLabel: 'Nails',
    icon: 'hand-back-right',
    gradient: ['#C2501B', '#7F2E0C'],
  },
  spa: { label: 'Spa', pluralLabel: 'Spas', icon: 'spa', gradient: ['#0F7B72', '#084B47'] },
  other_frequent: {
    label: 'Personal care',
    pluralLabel: 'Personal care',
    icon: 'star-four-points',
    gradient: ['#7B3BB5', '#491F73'],
  },
  doctor: {
    label: 'Doctor',
    pluralLabel: 'Doctors',
    icon: 'stethoscope',
    gradient: ['#1D66B3', '#103C6E'],
  },
  dentist: {
    label: 'Dentist',
    pluralLabel: 'Dentists',
    icon: 'tooth',
    gradient: ['#0B7194', '#07435A'],
  },
  other_occasional: {
    label: 'Specialist',
    pluralLabel: 'Specialists',
    icon: 'storefront',
    gradient: ['#535B7E', '#2C314B'],
  },
};

export const CATEGORIES = Object.keys(CATEGORY_STYLES) as Category[];
