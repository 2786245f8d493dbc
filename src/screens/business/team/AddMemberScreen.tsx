import { Redirect, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useAddTeamMemberMutation } from '@/api/generated';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { Field } from '@/components/form/Field';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { ListItem } from '@/components/shared/ListItem';
import { ErrorNotice } from '@/components/shared/Notice';
import { PanelList } from '@/components/shared/Panel';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { useHasPermission, useMembership } from '@/hooks/useAccount';
import { createId } from '@/utils/ids';
import { MemberNameField, useMemberNameForm } from './MemberNameField';

function AddMemberForm(): ReactElement {
  const { businessId } = useMembership();
  const [id] = useState(createId);
  const [withInvite, setWithInvite] = useState(false);
  const [addMember, { isLoading, error }] = useAddTeamMemberMutation();
  const { control, handleSubmit, formState } = useMemberNameForm();

  const submit = handleSubmit(async ({ displayName }) => {
    const { data: member } = await addMember({ businessId, body: { id, displayName, withInvite } });
    if (member) router.replace(`/business/team/${member.id}`);
  });

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={withInvite ? 'Add and get a code' : 'Add to team'}
        isLoading={isLoading}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen title="New team member" footer={footer}>
      <MemberNameField control={control} />
      <Field label="Will they use Tenora?" hint="You can invite them to the app later too.">
        <PanelList>
          <ListItem
            role="radio"
            title="Without the app"
            subtitle="You manage their bookings"
            leading={<TintedIcon name="account-outline" />}
            isChecked={!withInvite}
            onPress={() => setWithInvite(false)}
          />
          <ListItem
            role="radio"
            title="With the app"
            subtitle="They join with a team code"
            leading={<TintedIcon name="cellphone-check" />}
            isChecked={withInvite}
            onPress={() => setWithInvite(true)}
          />
        </PanelList>
      </Field>
      <DiscardGuard hasUnsavedChanges={formState.isDirty} />
    </Screen>
  );
}

export function AddMemberScreen(): ReactElement {
  return useHasPermission('team') ? <AddMemberForm /> : <Redirect href="/business/more" />;
}
