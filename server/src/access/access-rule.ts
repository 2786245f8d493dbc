import { Reflector } from '@nestjs/core';
import { createNotFoundError, ProblemError } from '../http/problem.js';
import type { Permission } from './permissions.js';
import type { Member } from './principals.js';

/** What an active member of a business needs: nothing more, ownership, or permissions. */
export type MemberRule =
  'member' | 'owner' | Permission | { anyOf: Permission[] } | { allOf: Permission[] };

/**
 * A `MemberRule` applies to the route's `:businessId`. A route that finds its business through
 * another id declares `user`, and its service calls `MembershipsService.authorizeMember`.
 */
export type AccessRule = 'public' | 'user' | MemberRule;

export const Access = Reflector.createDecorator<AccessRule>();

export function satisfiesRule(
  member: { isOwner: boolean; permissions: Permission[] },
  rule: MemberRule,
): boolean {
  const hasPermission = (permission: Permission): boolean =>
    member.permissions.includes(permission);
  if (rule === 'member') return true;
  if (rule === 'owner') return member.isOwner;
  if (typeof rule === 'string') return hasPermission(rule);
  return 'anyOf' in rule ? rule.anyOf.some(hasPermission) : rule.allOf.every(hasPermission);
}

/** Throws 404 for a user who is not an active member, and 403 for a member who fails `rule`. */
export function requireMember(
  member: Member | null | undefined,
  businessId: string,
  rule: MemberRule,
): Member {
  if (!member) throw createNotFoundError('businessId', businessId);
  if (!satisfiesRule(member, rule)) {
    throw new ProblemError(
      'permission_denied',
      `staffId ${member.staffId} requires ${JSON.stringify(rule)}`,
    );
  }
  return member;
}
