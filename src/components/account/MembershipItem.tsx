import type { ReactElement } from 'react';
import type { Membership } from '@/api/generated';
import { ListItem } from '@/components/shared/ListItem';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { CATEGORY_STYLES } from '@/design-system';
import { useSideSwitch } from '@/hooks/useSideSwitch';

export function getRoleLabel({ isOwner }: Membership): string {
  return isOwner ? 'Owner' : 'Team member';
}

/** A row that switches to the membership's business. */
export function MembershipItem({ membership }: { membership: Membership }): ReactElement {
  const { openBusiness } = useSideSwitch();
  return (
    <ListItem
      title={membership.businessName}
      subtitle={getRoleLabel(membership)}
      leading={<TintedIcon name={CATEGORY_STYLES[membership.category].icon} />}
      onPress={() => openBusiness(membership.businessId)}
    />
  );
}
