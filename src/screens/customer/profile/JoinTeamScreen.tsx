import type { ReactElement } from 'react';
import { api, type JoinedTeam, useJoinTeamMutation } from '@/api/generated';
import { CodeField } from '@/components/form/CodeField';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { StepHeading } from '@/components/shared/StepHeading';
import { useInviteForm } from '@/hooks/useInviteForm';
import { useSideSwitch } from '@/hooks/useSideSwitch';
import { useToast } from '@/hooks/useToast';
import { useAppDispatch } from '@/store/hooks';

export function JoinTeamScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { openBusiness } = useSideSwitch();
  const [joinTeam, { isLoading }] = useJoinTeamMutation();

  function openJoinedBusiness({ businessId, user }: JoinedTeam): void {
    // The business layout needs the new membership before the account's refetch arrives.
    dispatch(
      api.util.updateQueryData('getAccount', undefined, (account) => ({ ...account, ...user })),
    );
    toast.showSuccess('Welcome to the team');
    openBusiness(businessId);
  }

  const { fieldProps, submit } = useInviteForm(async (code) => {
    const { data, error } = await joinTeam({ body: { code } });
    if (data) openJoinedBusiness(data);
    return error;
  });

  return (
    <Screen footer={<Button label="Join team" isLoading={isLoading} onPress={submit} />}>
      <StepHeading
        title="Join a team"
        message="Enter the team code from the business where you work."
      />
      <CodeField autoFocus {...fieldProps} />
      <Notice
        icon="swap-horizontal"
        message="You keep your cards and bookings, and can switch between work and your own side at any time."
      />
    </Screen>
  );
}
