import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';
import { type ApiError, hasErrorCode } from '@/api/apiError';
import { getErrorMessage } from '@/api/errorMessages';
import type { MutationResult } from '@/api/mutationResult';
import { getRegionCode } from '@/config/region';
import { createNameSchema } from '@/utils/formSchemas';

const INVALID_PHONE_MESSAGE = 'Check the number. Start with + if it is from another country.';

const contactFormSchema = z.object({
  name: createNameSchema('Enter their name.'),
  phone: z.string().trim(),
});

type ContactFormValues = z.infer<typeof contactFormSchema>;

export interface ContactForm {
  control: Control<ContactFormValues>;
  submit: () => void;
  isDirty: boolean;
  isSaving: boolean;
  /** The contact who already has the typed phone number. */
  duplicateContact: ApiError['conflict'];
  /** A failure that belongs to no field. */
  error: unknown;
}

/** The form for creating or editing a contact. `saveContact` returns its mutation's result. */
export function useContactForm(
  defaultValues: ContactFormValues,
  saveContact: (body: ContactFormValues & { regionCode?: string }) => Promise<MutationResult>,
): ContactForm {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues,
  });
  const [saveError, setSaveError] = useState<unknown>();

  const submit = handleSubmit(async (values) => {
    setSaveError(undefined);
    const { error } = await saveContact({ ...values, regionCode: getRegionCode() });
    setSaveError(error);
    if (hasErrorCode(error, 'invalid_input')) setError('phone', { message: INVALID_PHONE_MESSAGE });
    else if (hasErrorCode(error, 'contact_duplicate'))
      setError('phone', { message: getErrorMessage(error) });
  });

  const isDuplicate = formState.errors.phone && hasErrorCode(saveError, 'contact_duplicate');
  return {
    control,
    submit: () => void submit(),
    isDirty: formState.isDirty,
    isSaving: formState.isSubmitting,
    duplicateContact: isDuplicate ? saveError.conflict : undefined,
    error: hasErrorCode(saveError, 'invalid_input', 'contact_duplicate') ? undefined : saveError,
  };
}
