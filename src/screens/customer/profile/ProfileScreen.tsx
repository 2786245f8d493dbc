import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SignOutItem } from '@/components/account/SignOutItem';
import { Screen } from '@/components/navigation/Screen';
import { Avatar } from '@/components/shared/Avatar';
import { ListItem } from '@/components/shared/ListItem';
import { PanelList } from '@/components/shared/Panel';
import { Section } from '@/components/shared/Section';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { CATEGORY_STYLES } from '@/design-system';
import { useAccount } from '@/hooks/useAccount';
import { useSideSwitch } from '@/hooks/useSideSwitch';

export function ProfileScreen(): ReactElement {
  const { name, photoUrl, email, phone, memberships } = useAccount();
  const { openBusiness } = useSideSwitch();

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
      <PanelList>
        <ListItem
          title="Invite friends"
          subtitle="Share one of your codes"
          leading={<TintedIcon name="ticket-confirmation-outline" tone="reward" />}
          onPress={() => router.push('/invites')}
        />
      </PanelList>
      <Section title="For businesses">
        <PanelList>
          {memberships.map(({ businessId, businessName, category, isOwner }) => (
            <ListItem
              key={businessId}
              title={businessName}
              subtitle={isOwner ? 'Owner' : 'Team member'}
              leading={<TintedIcon name={CATEGORY_STYLES[category].icon} />}
              onPress={() => openBusiness(businessId)}
            />
          ))}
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
        </PanelList>
      </Section>
    </Screen>
  );
}
