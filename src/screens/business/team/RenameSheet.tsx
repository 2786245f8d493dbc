import type { ReactElement } from 'react';
import { useUpdateTeamMemberMutation } from '@/api/generated';
import { Button } from '@/components/shared/Button';
import { ErrorNotice } from '@/components/shared/Notice';
import { Sheet } from '@/components/shared/Sheet';
import { MemberNameField, useMemberNameForm } from './MemberNameField';
import { useMemberRoute } from './useMemberRoute';

export function RenameSheet({
  displayName,
  onClose,
}: {
  displayName: string;
  onClose: () => void;
}): ReactElement {
  const memberIds = useMemberRoute();
  const [updateMember, { isLoading, error }] = useUpdateTeamMemberMutation();
  const { control, handleSubmit } = useMemberNameForm(displayName);

  const submit = handleSubmit(async (body) => {
    const { data } = await updateMember({ ...memberIds, body });
    if (data) onClose();
  });

  return (
    <Sheet
      title="Change name"
      onClose={onClose}
      footer={<Button label="Save name" isLoading={isLoading} onPress={submit} />}
    >
      <MemberNameField control={control} onSubmit={submit} />
      <ErrorNotice error={error} />
    </Sheet>
  );
}
