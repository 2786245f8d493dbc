import type { ReactElement } from 'react';
import { useReactivateTeamMemberMutation } from '@/api/generated';
import { Button } from '@/components/shared/Button';
import { ErrorNotice } from '@/components/shared/Notice';
import { useMemberRoute } from './useMemberRoute';

export function ReactivationFooter(): ReactElement {
  const memberIds = useMemberRoute();
  const [reactivateMember, { isLoading, error }] = useReactivateTeamMemberMutation();
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label="Reactivate"
        icon="account-reactivate-outline"
        isLoading={isLoading}
        onPress={() => reactivateMember(memberIds)}
      />
    </>
  );
}
