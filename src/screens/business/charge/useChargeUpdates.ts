import { api } from '@/api/generated';
import { useRealtimeRoom } from '@/api/RealtimeProvider';
import { useAppDispatch } from '@/store/hooks';

const POLLING_INTERVAL_MS = 3000;

/**
 * Keeps the cached charge current: by socket events while its room is joined, otherwise by
 * polling. Returns a function that refetches it.
 */
export function useChargeUpdates(chargeId: string): () => void {
  const dispatch = useAppDispatch();
  // Unlike `refetch`, an invalidation is not dropped while an older request is in flight.
  const refetchCharge = (): void => void dispatch(api.util.invalidateTags(['charges']));
  const isLive = useRealtimeRoom(`charge:${chargeId}`, refetchCharge);
  api.endpoints.getCharge.useQuerySubscription(
    { chargeId },
    { pollingInterval: isLive ? 0 : POLLING_INTERVAL_MS, refetchOnMountOrArgChange: false },
  );
  return refetchCharge;
}
