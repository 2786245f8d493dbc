import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { type TeamMember, useListTeamQuery, useOrderTeamMutation } from '@/api/generated';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { goBack } from '@/components/navigation/goBack';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { ListItem } from '@/components/shared/ListItem';
import { ErrorNotice } from '@/components/shared/Notice';
import { PanelList } from '@/components/shared/Panel';
import { QueryView } from '@/components/shared/QueryView';
import { Row, Text } from '@/design-system';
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

  useEffect(() => {
    if (isSuccess) goBack();
  }, [isSuccess]);

  function moveMember(member: TeamMember, newIndex: number): void {
    const newOrder = members.filter(({ id }) => id !== member.id);
    newOrder.splice(newIndex, 0, member);
    setDraftOrder(newOrder);
    AccessibilityInfo.announceForAccessibility(
      `${member.displayName} is now number ${newIndex + 1}`,
    );
  }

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
                  <Row gap="xs">
                    <IconButton
                      icon="arrow-up"
                      label={`Move ${member.displayName} up`}
                      isDisabled={index === 0}
                      onPress={() => moveMember(member, index - 1)}
                    />
                    <IconButton
                      icon="arrow-down"
                      label={`Move ${member.displayName} down`}
                      isDisabled={index === members.length - 1}
                      onPress={() => moveMember(member, index + 1)}
                    />
                  </Row>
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
