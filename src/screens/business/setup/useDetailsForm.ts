import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import {
  type DetailsForm,
  detailsSchema,
  type DetailsValues,
} from '@/components/business-form/detailsSchema';

const EMPTY_DETAILS: DetailsValues = {
  name: '',
  category: null,
  address: '',
  pin: '',
  chosenTimeZone: null,
};

/** The details of a new business, which are validated one step at a time. */
export function useDetailsForm(): DetailsForm {
  const form = useForm({ resolver: zodResolver(detailsSchema), defaultValues: EMPTY_DETAILS });
  const { subscribe, getFieldState, trigger } = form;

  // react-hook-form revalidates a corrected field only after a submit, and a step is not one.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type }) => {
          const fieldName = name as keyof DetailsValues;
          if (type === 'change' && getFieldState(fieldName).invalid) void trigger(fieldName);
        },
      }),
    [subscribe, getFieldState, trigger],
  );
  return form;
}
