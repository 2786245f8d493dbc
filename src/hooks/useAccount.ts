import { createContext, use } from 'react';
import type { Account, Membership, Permission } from '@/api/generated';

export const AccountContext = createContext<Account | null>(null);
export const MembershipContext = createContext<Membership | null>(null);

/** The signed-in user. Available on every route under `app/(app)`. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount must be called under app/(app)');
  return account;
}

/** The user's membership of the selected business. Available on every route under `/business`. */
export function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('useMembership must be called under app/(app)/business');
  return membership;
}

export function useHasPermission(permission: Permission): boolean {
  return useMembership().permissions.includes(permission);
}
