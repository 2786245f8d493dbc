import { type ReactElement, useState } from 'react';
import { type TeamMember, useListTeamQuery, useOrderTeamMutation } from '@/api/generated';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { MoveButtons } from '@/components/form/MoveButtons';
import { Screen } from '@/components/navigation/Screen';
import { useGoBackWhen } from '@/components/navigation/useGoBackWhen';
import { Button } from '@/components/shared/Button';
import { ListItem } from '@/components/shared/ListItem';
import { ErrorNotice } from '@/components/shared/Notice';
import { PanelList } from '@/components/shared/Panel';
import { QueryView } from '@/components/shared/QueryView';
import { Text } from '@/design-system';
import { useMembership } from '@/hooks/useAccount';
import { MemberAvatar } from './MemberAvatar';

export function TeamOrderScreen(): ReactElement {
  const { businessId } = useMembership();
  const teamQuery = useListTeamQuery({ businessId });
  const [orderTeam, { isLoading, isSuccess, error }] = useOrderTeamMutation();
  const [draftOrder, setDraftOrder] = useState<TeamMember[]>();
  const savedOrder = teamQuery.currentData?.items.filter(({ active }) => active) ?? [];
  const members = draftOrder ?? savedOrder;
  const isDirty = members.some(({ id }, index) => id !== savedOrder[index]?.id);

  useGoBackWhen(isSuccess);

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label="Save order"
        isDisabled={!draftOrder}
        isLoading={isLoading}
        onPress={() => orderTeam({ businessId, body: { staffIds: members.map(({ id }) => id) } })}
      />
    </>
  );

  return (
    <Screen title="Team order" footer={footer}>
      <Text color="textSecondary">
        The agenda shows its columns in this order, and “Anyone available” goes to the first person
        who is free.
      </Text>
      <QueryView query={teamQuery}>
        {() => (
          <PanelList>
            {members.map((member, index) => (
              <ListItem
                key={member.id}
                title={member.displayName}
                leading={<MemberAvatar member={member} team={savedOrder} />}
                trailing={
                  <MoveButtons
                    name={member.displayName}
                    index={index}
                    items={members}
                    onChange={setDraftOrder}
                  />
                }
              />
            ))}
          </PanelList>
        )}
      </QueryView>
      <DiscardGuard hasUnsavedChanges={isDirty && !isSuccess} />
    </Screen>
  );
}
