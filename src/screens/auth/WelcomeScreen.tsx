import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useRedeemInviteMutation } from '@/api/generated';
import { CodeField } from '@/components/form/CodeField';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { StepHeading } from '@/components/shared/StepHeading';
import { sizes, Text, Touchable } from '@/design-system';
import { useInviteForm } from '@/hooks/useInviteForm';
import { useAppSelector } from '@/store/hooks';
import { selectPendingChargeId } from '@/store/pendingChargeSlice';
import { WelcomeHero } from './WelcomeHero';

export function WelcomeScreen(): ReactElement {
  const hasPendingCharge = useAppSelector(selectPendingChargeId) !== null;
  const [redeemInvite, { isLoading }] = useRedeemInviteMutation();
  const { fieldProps, submit } = useInviteForm(async (code) => {
    const { data: invite, error } = await redeemInvite({ body: { code } });
    if (invite)
      router.push({
        pathname: '/sign-in',
        params: {
          inviteCode: invite.code,
          [invite.isTeamInvite ? 'teamName' : 'businessName']: invite.businessName ?? undefined,
        },
      });
    return error;
  });

  const footer = (
    <>
      <Button label="Continue" isLoading={isLoading} onPress={submit} />
      <Touchable
        role="button"
        onPress={() => router.push('/sign-in')}
        style={{ minHeight: sizes.touchTarget, justifyContent: 'center' }}
      >
        <Text variant="label" color="textSecondary" align="center">
          Already a member?{' '}
          <Text variant="labelStrong" color="accent">
            Sign in
          </Text>
        </Text>
      </Touchable>
    </>
  );

  return (
    <Screen hero={<WelcomeHero />} footer={footer}>
      <StepHeading
        title={"Ten visits.\nThe next one's a Treat."}
        message={
          hasPendingCharge
            ? 'To add this visit, sign in or ask for an invite code at the counter.'
            : 'Enter the invite code from your barber, your salon or a friend.'
        }
      />
      <CodeField {...fieldProps} />
    </Screen>
  );
}
