import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** The error with which the base query declines a request. It never reaches a screen. */
export const DEFERRED_ERROR = { code: 'deferred' } as const;

interface EndpointSubscriber {
  endpointName: string;
  isFocused: () => boolean;
}

export interface DeferrableQuery {
  error?: unknown;
  requestId?: string;
  isError: boolean;
  isFetching: boolean;
  refetch: (options?: { refetchCachedPages: boolean }) => unknown;
}

const subscribers = new Set<EndpointSubscriber>();

/** Whether `endpointName` is in use, and only by hidden tabs or covered screens. */
export function isEndpointHidden(endpointName: string): boolean {
  const matches = [...subscribers].filter((subscriber) => subscriber.endpointName === endpointName);
  return matches.length > 0 && !matches.some(({ isFocused }) => isFocused());
}

/** Records that the calling screen uses `endpointName`. */
export function useEndpointSubscriber(endpointName: string): void {
  const navigation = useNavigation();
  useEffect(() => {
    const subscriber = { endpointName, isFocused: () => navigation.isFocused() };
    subscribers.add(subscriber);
    return () => void subscribers.delete(subscriber);
  }, [endpointName, navigation]);
}

/** Reports a declined request as still fetching, and sends it once the screen is focused. */
export function useDeferredRequest<Query extends DeferrableQuery>(query: Query): Query {
  const navigation = useNavigation();
  const isDeferred = query.error === DEFERRED_ERROR;
  const deferredRequestId = isDeferred && !query.isFetching ? query.requestId : undefined;
  // A list keeps all of its pages, and so its scroll position.
  const sendRequest = useEffectEvent(() => void query.refetch({ refetchCachedPages: true }));

  useEffect(() => {
    if (!deferredRequestId) return;
    if (navigation.isFocused()) sendRequest();
    else return navigation.addListener('focus', () => sendRequest());
  }, [deferredRequestId, navigation]);

  return isDeferred ? { ...query, error: undefined, isError: false, isFetching: true } : query;
}
