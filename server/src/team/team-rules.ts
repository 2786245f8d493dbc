import type { Permission } from '../access/permissions.js';
import type { Member } from '../access/principals.js';
import { ProblemError } from '../http/problem.js';

type Manager = Pick<Member, 'staffId' | 'isOwner' | 'permissions'>;

interface ManagedMember {
  id: string;
  isOwner: boolean;
}

/** The owner edits anyone. Another holder of `team` edits neither the owner nor themselves. */
export function canEditMember(manager: Manager, target: ManagedMember): boolean {
  return manager.isOwner || (!target.isOwner && target.id !== manager.staffId);
}

export function holdsPermissions(manager: Manager, permissions: Permission[]): boolean {
  return permissions.every((permission) => manager.permissions.includes(permission));
}

export function assertCanEditMember(manager: Manager, target: ManagedMember): void {
  if (!canEditMember(manager, target)) {
    throw new ProblemError(
      'permission_denied',
      `staffId ${target.id} is the owner or the caller, which only the owner can edit`,
    );
  }
}

/** The owner is always active and always holds every permission. */
export function assertNotOwner(target: ManagedMember): void {
  if (target.isOwner) {
    throw new ProblemError(
      'permission_denied',
      `staffId ${target.id} is the owner, whose access cannot change`,
    );
  }
}

export function assertCanGrant(manager: Manager, permissions: Permission[]): void {
  if (!holdsPermissions(manager, permissions)) {
    throw new ProblemError(
      'permission_denied',
      `staffId ${manager.staffId} must hold [${permissions.join(', ')}] to grant them`,
    );
  }
}
