import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useUpdateAccountMutation } from '@/api/generated';
import { FormTextField } from '@/components/form/TextField';
import { ErrorNotice } from '@/components/shared/Notice';
import { useAccount } from '@/hooks/useAccount';
import { createNameSchema } from '@/utils/formSchemas';

const formSchema = z.object({ name: createNameSchema('Enter your name.') });

interface NameForm {
  fields: ReactElement;
  submit: () => void;
  isDirty: boolean;
  isSaving: boolean;
  isSaved: boolean;
}

/** The name form that sign-up and Edit profile share. */
export function useNameForm(): NameForm {
  const { name } = useAccount();
  const [updateAccount, { isLoading, isSuccess, error }] = useUpdateAccountMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: name ?? '' },
  });
  const submit = handleSubmit((body) => updateAccount({ body }));

  const fields = (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Your name"
        placeholder="First and last name"
        hint="Businesses you visit see only your name and photo."
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={error} />
    </>
  );
  return { fields, submit, isDirty: formState.isDirty, isSaving: isLoading, isSaved: isSuccess };
}
