import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { hasErrorCode } from '@/api/apiError';
import { useGetSignInMethodsQuery, useRequestCodeMutation } from '@/api/generated';
import { FormTextField } from '@/components/form/TextField';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { ErrorNotice, Notice } from '@/components/shared/Notice';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { StepHeading } from '@/components/shared/StepHeading';
import { getRegionCode } from '@/config/region';

const METHODS = {
  email: {
    invalidMessage: 'Enter an e-mail address like name@example.com.',
    fieldProps: {
      label: 'E-mail address',
      placeholder: 'name@example.com',
      keyboardType: 'email-address',
      autoComplete: 'email',
    },
  },
  phone: {
    invalidMessage: 'Enter your full number. From another country, start with + and its code.',
    fieldProps: {
      label: 'Phone number',
      placeholder: 'Your mobile number',
      keyboardType: 'phone-pad',
      autoComplete: 'tel',
    },
  },
} as const;

const METHOD_OPTIONS = [
  { value: 'email', label: 'E-mail' },
  { value: 'phone', label: 'Phone' },
] as const;

type Method = keyof typeof METHODS;

/** Only the server knows which addresses and numbers are valid, so this checks presence alone. */
function createFormSchema(
  method: Method,
): z.ZodType<Record<Method, string>, Record<Method, string>> {
  return z
    .object({ email: z.string(), phone: z.string() })
    .refine((values) => values[method].trim() !== '', {
      path: [method],
      message: METHODS[method].invalidMessage,
    });
}

/** `teamName` is the business of a team invite, and `businessName` that of a customer invite. */
type SignInParams = { inviteCode?: string; businessName?: string; teamName?: string };

function getTitle({ inviteCode, teamName }: SignInParams): string {
  if (teamName) return 'Join the team';
  return inviteCode ? 'Create your account' : 'Welcome back';
}

function describeInvite({ businessName, teamName }: SignInParams): string {
  if (teamName)
    return `This is a team invite from ${teamName}. It works with a new or an existing account.`;
  return businessName ? `${businessName} invited you.` : 'Your invite code is valid.';
}

export function SignInScreen(): ReactElement {
  const params = useLocalSearchParams<SignInParams>();
  const { inviteCode, teamName } = params;
  const { data: signInMethods } = useGetSignInMethodsQuery();
  const [requestCode, { isLoading, error }] = useRequestCodeMutation();
  const [method, setMethod] = useState<Method>('email');
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createFormSchema(method)),
    defaultValues: { email: '', phone: '' },
  });

  const submit = handleSubmit(async (values) => {
    const result = await requestCode({
      body: { [method]: values[method], regionCode: getRegionCode() },
    });
    if (result.data)
      router.push({
        pathname: '/verify',
        params: { method, target: result.data.target, inviteCode, teamName },
      });
    if (hasErrorCode(result.error, 'invalid_input'))
      setError(method, { message: METHODS[method].invalidMessage });
  });

  return (
    <Screen footer={<Button label="Send code" isLoading={isLoading} onPress={submit} />}>
      <StepHeading
        title={getTitle(params)}
        message="We'll send you a one-time code. There's no password to remember."
      />
      {inviteCode ? (
        <Notice tone="success" icon="check-circle" message={describeInvite(params)} />
      ) : null}
      {signInMethods?.isPhoneAvailable && (
        <SegmentedControl options={METHOD_OPTIONS} value={method} onChange={setMethod} />
      )}
      <FormTextField
        key={method}
        control={control}
        name={method}
        hint="Businesses never see your phone number or e-mail."
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
        {...METHODS[method].fieldProps}
      />
      {!hasErrorCode(error, 'invalid_input') && <ErrorNotice error={error} />}
    </Screen>
  );
}
