import { useState } from 'react';
import { getErrorMessage } from '@/api/errorMessages';
import { LIMITS } from '@/api/generated';

interface InviteForm {
  fieldProps: {
    format: 'invite';
    value: string;
    errorMessage?: string;
    onChange: (code: string) => void;
    onSubmitEditing: () => void;
  };
  submit: () => void;
}

/** The state of an invite code field. `sendCode` resolves to the request's error, if any. */
export function useInviteForm(sendCode: (code: string) => Promise<unknown>): InviteForm {
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleChange(newCode: string): void {
    setCode(newCode);
    setErrorMessage(undefined);
  }

  async function submit(): Promise<void> {
    if (code.length < LIMITS.inviteCodeLength)
      return setErrorMessage(`Enter all ${LIMITS.inviteCodeLength} characters of your code.`);
    const error = await sendCode(code);
    setErrorMessage(error ? getErrorMessage(error) : undefined);
  }

  return {
    fieldProps: {
      format: 'invite',
      value: code,
      errorMessage,
      onChange: handleChange,
      onSubmitEditing: submit,
    },
    submit,
  };
}
