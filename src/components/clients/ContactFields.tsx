import type { ReactElement } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import type { ClientName } from '@/api/generated';
import { FormTextField } from '@/components/form/TextField';
import { Avatar } from '@/components/shared/Avatar';
import { ListItem } from '@/components/shared/ListItem';
import { ErrorNotice } from '@/components/shared/Notice';
import { Panel } from '@/components/shared/Panel';
import type { ContactForm } from './useContactForm';

interface ContactFieldsProps {
  form: ContactForm;
  onSelectDuplicate: (contact: ClientName) => void;
}

/** A contact's name and phone number, their errors, and the contact who already has that number. */
export function ContactFields({ form, onSelectDuplicate }: ContactFieldsProps): ReactElement {
  const { control, submit, duplicateContact, error } = form;
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="First and last name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => KeyboardController.setFocusTo('next')}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone (optional)"
        inputMode="tel"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      {duplicateContact && (
        <Panel>
          <ListItem
            title={duplicateContact.name}
            subtitle="Use this contact instead"
            subtitleColor="accent"
            leading={<Avatar name={duplicateContact.name} />}
            onPress={() =>
              onSelectDuplicate({ ...duplicateContact, kind: 'contact', photoUrl: null })
            }
          />
        </Panel>
      )}
      <ErrorNotice error={error} />
    </>
  );
}
