import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** The error with which the base query declines a request. It never reaches a screen. */
export const DEFERRED_ERROR = { code: 'deferred' } as const;

interface QuerySubscriber {
  endpointName: string;
  isFocused: () => boolean;
}

interface QueryHookResult {
  error?: unknown;
  requestId?: string;
  isFetching: boolean;
  refetch: (options?: { refetchCachedPages: boolean }) => unknown;
}

const subscribers = new Set<QuerySubscriber>();

/** Whether `endpointName` is in use, and only by hidden tabs or covered screens. */
export function isEndpointHidden(endpointName: string): boolean {
  const matches = [...subscribers].filter((subscriber) => subscriber.endpointName === endpointName);
  return matches.length > 0 && !matches.some(({ isFocused }) => isFocused());
}

/**
 * Wraps a query hook so that a hidden screen keeps its data and sends no request. If a request was
 * declined meanwhile, the hook sends it when the screen is focused again.
 */
export function deferWhileHidden<Hook extends (...args: never[]) => unknown>(
  endpointName: string,
  useQuery: Hook,
): Hook {
  return function useDeferredQuery(...args) {
    const navigation = useNavigation();

    // This effect precedes those of `useQuery`, which send the first request.
    useEffect(() => {
      const subscriber = { endpointName, isFocused: () => navigation.isFocused() };
      subscribers.add(subscriber);
      return () => void subscribers.delete(subscriber);
    }, [navigation]);

    const query = useQuery(...args) as QueryHookResult;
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
  } as Hook;
}
