import { useLocalSearchParams } from 'expo-router';
import { useMembership } from '@/hooks/useAccount';

/** The ids of the member that the current `/business/team/[staffId]` route shows. */
export function useMemberRoute(): { businessId: string; staffId: string } {
  const { businessId } = useMembership();
  const { staffId } = useLocalSearchParams<{ staffId: string }>();
  return { businessId, staffId };
}
