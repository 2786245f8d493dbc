import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useUpdateAccountMutation } from '@/api/generated';
import { useAccount } from '@/hooks/useAccount';
import { createNameSchema } from '@/utils/formSchemas';

const formSchema = z.object({ name: createNameSchema('Enter your name.') });

export interface NameForm {
  control: Control<z.infer<typeof formSchema>>;
  isDirty: boolean;
  isSaving: boolean;
  isSaved: boolean;
  error: unknown;
  submit: () => void;
}

/** The name form that sign-up and Edit profile share. */
export function useNameForm(): NameForm {
  const { name } = useAccount();
  const [updateAccount, { isLoading, isSuccess, error }] = useUpdateAccountMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: name ?? '' },
  });

  return {
    control,
    isDirty: formState.isDirty,
    isSaving: isLoading,
    isSaved: isSuccess,
    error,
    submit: () => void handleSubmit((body) => updateAccount({ body }))(),
  };
}
