import type { ReactElement } from 'react';
import { useListMyInvitesQuery } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { InviteItem } from '@/components/shared/InviteItem';
import { MessageView } from '@/components/shared/MessageView';
import { Notice } from '@/components/shared/Notice';
import { QueryList } from '@/components/shared/QueryList';
import { useQueryContent } from '@/hooks/useQueryContent';
import { formatCount } from '@/utils/text';
import { InviteBanner } from './InviteBanner';

export function InvitesScreen(): ReactElement {
  const invitesQuery = useListMyInvitesQuery();
  const usedCount = useQueryContent(invitesQuery).data?.usedCount ?? 0;

  const header = (
    <>
      <InviteBanner
        title="Tenora is invite-only"
        message="Each code lets one friend in, and you get a new one when it's used."
      />
      {usedCount > 0 && (
        <Notice
          tone="success"
          icon="account-heart"
          message={`${formatCount(usedCount, 'friend')} joined with your codes.`}
        />
      )}
    </>
  );

  return (
    <Screen title="Invite friends" isScrollable={false}>
      <QueryList
        query={invitesQuery}
        header={header}
        getKey={(invite) => invite.code}
        renderItem={(invite) => (
          <InviteItem
            code={invite.code}
            invitation="Join me on Tenora, where ten visits earn a free service."
          />
        )}
        empty={
          <MessageView
            icon="ticket-confirmation-outline"
            title="All your codes are used"
            message="You'll get new ones at the start of next month."
          />
        }
      />
    </Screen>
  );
}
