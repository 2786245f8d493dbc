import type { ReactElement } from 'react';
import type { TeamMember } from '@/api/generated';
import { Avatar } from '@/components/shared/Avatar';

interface MemberAvatarProps {
  member: TeamMember;
  /** In saved team order, which gives the member the colour of their agenda column. */
  team: TeamMember[];
  size?: number;
}

export function MemberAvatar({ member, team, size }: MemberAvatarProps): ReactElement {
  const colorIndex = team.findIndex(({ id }) => id === member.id);
  return (
    <Avatar
      name={member.displayName}
      photoUrl={member.photoUrl}
      size={size}
      colorIndex={colorIndex}
    />
  );
}
