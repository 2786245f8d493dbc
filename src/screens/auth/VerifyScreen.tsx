import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { hasErrorCode } from '@/api/apiError';
import { getErrorMessage } from '@/api/errorMessages';
import { LIMITS, useRequestCodeMutation, useVerifyCodeMutation } from '@/api/generated';
import { CodeField } from '@/components/form/CodeField';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { StepHeading } from '@/components/shared/StepHeading';
import { useToast } from '@/hooks/useToast';
import { useAppDispatch } from '@/store/hooks';
import { businessSelected } from '@/store/preferencesSlice';
import { sessionStarted } from '@/store/sessionSlice';
import { InviteStep } from './InviteStep';
import { ResendButton } from './ResendButton';

type VerifyParams = {
  method: 'email' | 'phone';
  target: string;
  inviteCode?: string;
  teamName?: string;
};

export function VerifyScreen(): ReactElement {
  const { method, target, inviteCode, teamName } = useLocalSearchParams<VerifyParams>();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [verifyCode, verification] = useVerifyCodeMutation();
  const [requestCode, resending] = useRequestCodeMutation();
  const [code, setCode] = useState('');
  const [sentCodeCount, setSentCodeCount] = useState(1);
  const [isInviteNeeded, setIsInviteNeeded] = useState(false);

  async function signIn(body: { code: string; inviteCode?: string }): Promise<unknown> {
    const { data: session, error } = await verifyCode({ body: { target, ...body } });
    const joinedTeam = session?.user.memberships.find(
      ({ businessName }) => businessName === teamName,
    );
    if (joinedTeam) dispatch(businessSelected(joinedTeam.businessId));
    if (session) dispatch(sessionStarted(session.token));
    if (hasErrorCode(error, 'invite_required', 'invite_invalid')) setIsInviteNeeded(true);
    if (hasErrorCode(error, 'code_expired')) setIsInviteNeeded(false);
    return error;
  }

  function handleCodeChange(newCode: string): void {
    if (newCode === code || verification.isLoading) return;
    setCode(newCode);
    verification.reset();
    if (newCode.length === LIMITS.oneTimeCodeLength) void signIn({ code: newCode, inviteCode });
  }

  async function resendCode(): Promise<void> {
    const { error } = await requestCode({ body: { [method]: target } });
    if (error) return toast.showError(error);
    handleCodeChange('');
    setSentCodeCount(sentCodeCount + 1);
    toast.showSuccess('We sent you a new code');
  }

  if (isInviteNeeded) {
    const reason = inviteCode
      ? 'Your invite code was just used by someone else.'
      : `There's no account for ${target} yet.`;
    return (
      <InviteStep
        message={`${reason} Enter an invite code to join.`}
        isLoading={verification.isLoading}
        onSubmit={(newInviteCode) => signIn({ code, inviteCode: newInviteCode })}
      />
    );
  }

  const isComplete = code.length === LIMITS.oneTimeCodeLength;
  return (
    <Screen
      footer={
        <Button
          label="Continue"
          isDisabled={!isComplete}
          isLoading={verification.isLoading}
          onPress={() => void signIn({ code, inviteCode })}
        />
      }
    >
      <StepHeading
        title={method === 'email' ? 'Check your e-mail' : 'Check your messages'}
        message={`Enter the ${LIMITS.oneTimeCodeLength}-digit code we sent to ${target}.`}
      />
      <CodeField
        format="oneTime"
        autoFocus
        value={code}
        errorMessage={verification.error && getErrorMessage(verification.error)}
        onChange={handleCodeChange}
      />
      <ResendButton key={sentCodeCount} isLoading={resending.isLoading} onPress={resendCode} />
    </Screen>
  );
}
