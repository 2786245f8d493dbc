import type { ReactElement } from 'react';
import { FormTextField } from '@/components/form/TextField';
import { ErrorNotice } from '@/components/shared/Notice';
import type { NameForm } from './useNameForm';

export function NameFields({ form }: { form: NameForm }): ReactElement {
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Your name"
        placeholder="First and last name"
        hint="Businesses you visit see only your name and photo."
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <ErrorNotice error={form.error} />
    </>
  );
}
