import { createUniqueEmail, signInAs, type TestUser } from './api';

type Business = { id: string; owner: TestUser };

export async function inviteMember(business: Business, displayName: string) {
  const { id, pendingInvite } = await business.owner.call(
    'POST',
    `/businesses/${business.id}/staff`,
    { displayName, withInvite: true },
  );
  return { staffId: id as string, code: pendingInvite.code as string };
}

/** Gives `user`, or a new user, a membership without permissions. */
export async function joinTeam(business: Business, user?: TestUser) {
  const member =
    user ?? (await signInAs({ target: createUniqueEmail(), name: 'Dana Reyes', role: 'staff' }));
  const { staffId, code } = await inviteMember(business, 'Dana');
  await member.call('POST', '/me/memberships', { code });
  return { ...member, staffId };
}
