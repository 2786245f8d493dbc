import { useSignOutMutation } from '@/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { sessionEnded } from '@/store/sessionSlice';

/** Erases the phone's session even when the server cannot be reached to revoke it. */
export function useSignOut(): { signOut: () => Promise<void>; isSigningOut: boolean } {
  const dispatch = useAppDispatch();
  const [revokeSession, { isLoading }] = useSignOutMutation();

  async function signOut(): Promise<void> {
    await revokeSession();
    dispatch(sessionEnded());
  }
  return { signOut, isSigningOut: isLoading };
}
