import type { ReactElement } from 'react';
import { MembershipItem } from '@/components/account/MembershipItem';
import { SignOutItem } from '@/components/account/SignOutItem';
import { Screen } from '@/components/navigation/Screen';
import { Avatar } from '@/components/shared/Avatar';
import { ListItem } from '@/components/shared/ListItem';
import { PanelList } from '@/components/shared/Panel';
import { Section } from '@/components/shared/Section';
import { useAccount, useMembership } from '@/hooks/useAccount';
import { useSideSwitch } from '@/hooks/useSideSwitch';
import { BusinessHeader } from './BusinessHeader';
import { LeaveTeamItem } from './LeaveTeamItem';
import { MenuGrid } from './MenuGrid';

export function MoreScreen(): ReactElement {
  const { name, photoUrl, memberships } = useAccount();
  const { businessId, isOwner } = useMembership();
  const { openCustomerSide } = useSideSwitch();
  const otherMemberships = memberships.filter((other) => other.businessId !== businessId);

  return (
    <Screen title="More">
      <BusinessHeader />
      <MenuGrid />
      <Section title="Switch to">
        <PanelList>
          <ListItem
            title="Customer side"
            subtitle="Your own cards, bookings and profile"
            leading={<Avatar name={name ?? ''} photoUrl={photoUrl} />}
            onPress={openCustomerSide}
          />
          {otherMemberships.map((membership) => (
            <MembershipItem key={membership.businessId} membership={membership} />
          ))}
        </PanelList>
      </Section>
      <Section title="Account">
        <PanelList>
          <SignOutItem />
          {!isOwner && <LeaveTeamItem />}
        </PanelList>
      </Section>
    </Screen>
  );
}
