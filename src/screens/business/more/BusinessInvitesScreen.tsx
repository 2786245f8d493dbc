import { type ReactElement, useState } from 'react';
import { useCreateBusinessInviteMutation, useListBusinessInvitesQuery } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { formatInviteCode, InviteItem } from '@/components/shared/InviteItem';
import { MessageView } from '@/components/shared/MessageView';
import { Notice } from '@/components/shared/Notice';
import { QueryList } from '@/components/shared/QueryList';
import { Text } from '@/design-system';
import { useMembership } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';
import { createId } from '@/utils/ids';
import { formatCount } from '@/utils/text';

export function BusinessInvitesScreen(): ReactElement {
  const toast = useToast();
  const { businessId, businessName } = useMembership();
  const invitesQuery = useListBusinessInvitesQuery({ businessId });
  const [createInvite, { isLoading }] = useCreateBusinessInviteMutation();
  const [id, setId] = useState(createId);
  const usedCount = invitesQuery.currentData?.usedCount ?? 0;

  async function createCode(): Promise<void> {
    const { data: invite, error } = await createInvite({ businessId, id });
    if (!invite) return toast.showError(error);
    setId(createId());
    toast.showSuccess(`${formatInviteCode(invite.code)} is ready to share`);
  }

  const header = (
    <>
      <Text color="textSecondary">
        Each code lets one client join Tenora, book with you and collect visits.
      </Text>
      {usedCount > 0 && (
        <Notice
          tone="success"
          icon="account-heart"
          message={`${formatCount(usedCount, 'client')} joined with your codes.`}
        />
      )}
    </>
  );

  return (
    <Screen
      title="Invite clients"
      isScrollable={false}
      isFooterBar
      footer={
        <Button label="Create a code" icon="plus" isLoading={isLoading} onPress={createCode} />
      }
    >
      <QueryList
        query={invitesQuery}
        header={header}
        getKey={({ code }) => code}
        renderItem={({ code }) => (
          <InviteItem
            code={code}
            invitation={`${businessName} invites you to Tenora, where ten visits earn a free service.`}
          />
        )}
        empty={
          <MessageView
            icon="ticket-confirmation-outline"
            title="No codes to share"
            message="Create one for the next client who asks."
          />
        }
      />
    </Screen>
  );
}
