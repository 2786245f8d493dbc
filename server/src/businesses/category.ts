import { z } from 'zod';

export const CATEGORIES = [
  'barber',
  'salon',
  'nails',
  'spa',
  'other_frequent',
  'doctor',
  'dentist',
  'other_occasional',
] as const;

export const categorySchema = z.enum(CATEGORIES).meta({ id: 'Category' });
export type Category = z.infer<typeof categorySchema>;
