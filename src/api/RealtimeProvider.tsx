import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { useDependencies } from '@/config/dependencies';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectToken } from '@/store/sessionSlice';
import { toastShown } from '@/store/toastSlice';
import { addTagTypes, api, type RealtimeEvents } from './generated';
import type { RealtimeSocket } from './transport';

const RECONNECT_DELAY_MS = 2000;

type Tag = (typeof addTagTypes)[number];

const INVALIDATED_TAGS: Record<Exclude<keyof RealtimeEvents, 'push'>, Tag[]> = {
  'charge:paid': ['charges', 'sales', 'clients'],
  'charge:changed': ['charges', 'sales', 'clients'],
  'booking:changed': ['bookings', 'clients'],
  'schedule:changed': ['schedules', 'bookings'],
  'notification:created': ['notifications', 'bookings', 'cards'],
};

/** The socket while it is connected, otherwise null. */
const ConnectedSocketContext = createContext<RealtimeSocket | null>(null);

export function RealtimeProvider({ children }: { children: ReactNode }): ReactElement {
  const { transport } = useDependencies();
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const [connectedSocket, setConnectedSocket] = useState<RealtimeSocket | null>(null);

  useEffect(() => {
    if (!token) return;
    const socket = transport.createSocket(token);
    let hasMissedEvents = false;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    function handleConnectionLoss(): void {
      hasMissedEvents = true;
      setConnectedSocket(null);
      if (!socket.active) reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    }

    socket.on('connect', () => {
      setConnectedSocket(socket);
      if (hasMissedEvents) dispatch(api.util.invalidateTags([...addTagTypes]));
    });
    socket.on('connect_error', handleConnectionLoss);
    socket.on('disconnect', (reason: string) => {
      handleConnectionLoss();
      // The server disconnects a socket when its session or one of its memberships changes.
      if (reason === 'io server disconnect') dispatch(api.util.invalidateTags(['account']));
    });
    socket.on('push', ({ title, body }: RealtimeEvents['push']) =>
      dispatch(toastShown({ kind: 'info', title, message: body })),
    );
    for (const [eventName, tags] of Object.entries(INVALIDATED_TAGS)) {
      socket.on(eventName, () => dispatch(api.util.invalidateTags(tags)));
    }
    return () => {
      socket.disconnect();
      clearTimeout(reconnectTimer);
    };
  }, [dispatch, token, transport]);

  return <ConnectedSocketContext value={connectedSocket}>{children}</ConnectedSocketContext>;
}

/**
 * Stays in `room` while mounted, and returns whether its events are arriving. `onJoin` runs after
 * each join, so the caller can fetch what happened before it.
 */
export function useRealtimeRoom(
  room: `${'business' | 'charges' | 'charge'}:${string}` | null,
  onJoin?: () => void,
): boolean {
  const socket = use(ConnectedSocketContext);
  const [isJoined, setIsJoined] = useState(false);
  const handleJoin = useEffectEvent(() => onJoin?.());

  useEffect(() => {
    if (!socket || !room) return;
    let isCurrent = true;
    socket.emit('room:join', room, ({ errorCode }) => {
      if (!isCurrent || errorCode !== null) return;
      setIsJoined(true);
      handleJoin();
    });
    return () => {
      isCurrent = false;
      setIsJoined(false);
      socket.emit('room:leave', room);
    };
  }, [room, socket]);

  return isJoined;
}
