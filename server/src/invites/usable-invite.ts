import { and, gt, isNull, or, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { inviteCodes } from '../database/tables/invites.js';

/**
 * The issuer knows the code and could redeem it with a second account, so a team invite works only
 * while its issuer could issue it again. That also covers permissions that change afterwards.
 */
const isTeamInviteAuthorized = sql`EXISTS (
  SELECT FROM staff_members invitee
  JOIN businesses employer ON employer.id = invitee.business_id AND employer.closed_at IS NULL
  JOIN staff_members issuer
    ON issuer.business_id = invitee.business_id AND issuer.user_id = invite_codes.issuer_user_id
  WHERE invitee.id = invite_codes.staff_id AND invitee.active AND invitee.user_id IS NULL
    AND issuer.active AND issuer.permissions @> array_append(invitee.permissions, 'team'))`;

export function isUsableInvite(now: Date | Placeholder): SQL | undefined {
  return and(
    isNull(inviteCodes.usedAt),
    or(isNull(inviteCodes.expiresAt), gt(inviteCodes.expiresAt, now)),
    or(isNull(inviteCodes.staffId), isTeamInviteAuthorized),
  );
}
