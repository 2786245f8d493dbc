const UNUSED_INVITE_COUNT = 5;
const MONTHLY_REPLACEMENT_LIMIT = 20;

/** Returns how many codes to add to a user's `invites`, which are ordered oldest first. */
export function countInvitesToIssue(
  invites: { createdAt: Date; usedAt: Date | null }[],
  now: Date,
): number {
  if (invites.length === 0) return UNUSED_INVITE_COUNT;

  const monthStartMs = Date.UTC(now.getUTCFullYear(), now.getUTCMonth());
  const unusedCount = invites.filter((invite) => invite.usedAt === null).length;
  const replacementsThisMonth = invites
    .slice(UNUSED_INVITE_COUNT)
    .filter((invite) => invite.createdAt.getTime() >= monthStartMs);
  return Math.min(
    UNUSED_INVITE_COUNT - unusedCount,
    MONTHLY_REPLACEMENT_LIMIT - replacementsThisMonth.length,
  );
}
