import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '@/components/form/TextField';
import { createNameSchema } from '@/utils/formSchemas';

const formSchema = z.object({ displayName: createNameSchema('Enter their name.') });
type FormValues = z.infer<typeof formSchema>;

export function useMemberNameForm(displayName = ''): UseFormReturn<FormValues> {
  return useForm({ resolver: zodResolver(formSchema), defaultValues: { displayName } });
}

interface MemberNameFieldProps {
  control: Control<FormValues>;
  onSubmit?: () => void;
}

export function MemberNameField({ control, onSubmit }: MemberNameFieldProps): ReactElement {
  return (
    <FormTextField
      control={control}
      name="displayName"
      label="Name"
      hint="Clients see it when they book."
      autoFocus
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={() => onSubmit?.()}
    />
  );
}
