import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MembershipItem } from '@/components/account/MembershipItem';
import { SignOutItem } from '@/components/account/SignOutItem';
import { Screen } from '@/components/navigation/Screen';
import { Avatar } from '@/components/shared/Avatar';
import { ListItem } from '@/components/shared/ListItem';
import { PanelList } from '@/components/shared/Panel';
import { Section } from '@/components/shared/Section';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { Icon, Touchable } from '@/design-system';
import { useAccount } from '@/hooks/useAccount';
import { InviteBanner } from './InviteBanner';
import { RemindersItem } from './RemindersItem';

export function ProfileScreen(): ReactElement {
  const { name, photoUrl, email, phone, memberships } = useAccount();

  return (
    <Screen title="Profile">
      <PanelList>
        <ListItem
          title={name ?? ''}
          subtitle={email ?? phone ?? undefined}
          leading={<Avatar name={name ?? ''} photoUrl={photoUrl} size={60} />}
          onPress={() => router.push('/edit-profile')}
        />
      </PanelList>
      <Touchable role="button" onPress={() => router.push('/invites')}>
        <InviteBanner
          title="Invite friends"
          message="Share one of your codes"
          trailing={<Icon name="chevron-right" color="onGradient" />}
        />
      </Touchable>
      <PanelList>
        <ListItem
          title="Favourites"
          subtitle="The places you saved"
          leading={<TintedIcon name="heart-outline" />}
          onPress={() => router.push('/favourites')}
        />
        <RemindersItem />
      </PanelList>
      <Section title="For businesses">
        <PanelList>
          {memberships.map((membership) => (
            <MembershipItem key={membership.businessId} membership={membership} />
          ))}
          <ListItem
            title="Join a team"
            leading={<TintedIcon name="account-multiple-plus-outline" />}
            onPress={() => router.push('/join-team')}
          />
          <ListItem
            title="Set up a business"
            leading={<TintedIcon name="storefront-plus-outline" />}
            onPress={() => router.push('/business-setup')}
          />
        </PanelList>
      </Section>
      <Section title="Account">
        <PanelList>
          <SignOutItem />
          <ListItem
            title="Delete account"
            titleColor="danger"
            leading={<TintedIcon name="trash-can-outline" tone="danger" />}
            onPress={() => router.push('/delete-account')}
          />
        </PanelList>
      </Section>
    </Screen>
  );
}
