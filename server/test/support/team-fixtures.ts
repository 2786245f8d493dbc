import { requireBody } from '../../dev/api-client.js';
import type { DevAccount } from '../../dev/dev-accounts.js';
import type { BusinessFixture } from './fixtures.js';

export function getStaffUrl(business: BusinessFixture, path = '') {
  return `/businesses/${business.id}/staff${path && `/${path}`}`;
}

export async function listTeam(business: BusinessFixture, caller = business.owner) {
  return (await requireBody(caller.api.get(getStaffUrl(business)))).items;
}

export async function getTeamMember(
  business: BusinessFixture,
  staffId: string,
  caller = business.owner,
) {
  return (await listTeam(business, caller)).find((member) => member.id === staffId);
}

export async function issueTeamInvite(
  business: BusinessFixture,
  staffId: string,
  issuer = business.owner,
): Promise<string> {
  const member = await requireBody(issuer.api.post(getStaffUrl(business, `${staffId}/invite`)));
  return member.pendingInvite.code;
}

export function setPermissions(business: BusinessFixture, staffId: string, permissions: string[]) {
  return requireBody(business.owner.api.patch(getStaffUrl(business, staffId), { permissions }));
}

export function requestDeactivation(business: BusinessFixture, staffId: string) {
  return business.owner.api.post(getStaffUrl(business, `${staffId}/deactivate`));
}

export function requestJoin(user: DevAccount, code: string) {
  return user.api.post('/me/memberships', { code });
}
