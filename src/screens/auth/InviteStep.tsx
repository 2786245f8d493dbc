import type { ReactElement } from 'react';
import { CodeField } from '@/components/form/CodeField';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { StepHeading } from '@/components/shared/StepHeading';
import { useInviteForm } from '@/hooks/useInviteForm';

interface InviteStepProps {
  message: string;
  isLoading: boolean;
  /** Resolves to the request's error, if any. */
  onSubmit: (inviteCode: string) => Promise<unknown>;
}

/** Asks for an invite after the one-time code, when the verified target has no account. */
export function InviteStep({ message, isLoading, onSubmit }: InviteStepProps): ReactElement {
  const { fieldProps, submit } = useInviteForm(onSubmit);
  return (
    <Screen footer={<Button label="Join Tenora" isLoading={isLoading} onPress={submit} />}>
      <StepHeading title="Tenora is invite-only" message={message} />
      <CodeField autoFocus {...fieldProps} />
      <Notice
        icon="ticket-confirmation-outline"
        message="No code? Ask a business that uses Tenora, or a friend who is a member."
      />
    </Screen>
  );
}
