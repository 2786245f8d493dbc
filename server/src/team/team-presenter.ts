import { Injectable } from '@nestjs/common';
import type { Member } from '../access/principals.js';
import { PhotosService } from '../photos/photos.service.js';
import { formatZonedInstant } from '../time/zoned-time.js';
import { canEditMember, holdsPermissions } from './team-rules.js';
import type { TeamMemberRow } from './team.repository.js';
import type { TeamMember } from './team.schemas.js';

/** Whoever reads a code can redeem it, also after the member's permissions have outgrown theirs. */
function toPendingInvite(caller: Member, { invite }: TeamMemberRow): TeamMember['pendingInvite'] {
  if (!invite?.expiresAt) return null;
  const canReadCode = caller.isOwner || invite.issuerUserId === caller.userId;
  return {
    code: canReadCode ? invite.code : null,
    expiresAt: formatZonedInstant(invite.expiresAt, caller.timeZone),
  };
}

@Injectable()
export class TeamPresenter {
  constructor(private readonly photos: PhotosService) {}

  toTeamMember(caller: Member, row: TeamMemberRow): TeamMember {
    return {
      id: row.id,
      displayName: row.displayName,
      photoUrl: this.photos.getThumbnailUrl(row.photoId),
      isOwner: row.isOwner,
      hasApp: row.userId !== null,
      active: row.active,
      acceptsBookings: row.acceptsBookings,
      permissions: row.permissions,
      pendingInvite: toPendingInvite(caller, row),
      upcomingBookingCount: row.upcomingBookingCount,
      canEdit: canEditMember(caller, row),
      canInvite: row.active && row.userId === null && holdsPermissions(caller, row.permissions),
    };
  }
}
