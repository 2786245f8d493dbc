import { type DeferrableQuery, useDeferredRequest, useEndpointSubscriber } from './hiddenQueries';

type QueryHookResult = DeferrableQuery & { isUninitialized: boolean };

/** Applied to every generated query hook. A hidden screen then keeps its data and sends no request. */
export function wrapQueryHook<Hook extends (...args: never[]) => unknown>(
  endpointName: string,
  useQuery: Hook,
): Hook {
  return function useWrappedQuery(...args) {
    // Its effect must precede those of `useQuery`, which send the first request.
    useEndpointSubscriber(endpointName);
    const query = useDeferredRequest(useQuery(...args) as QueryHookResult);
    // RTK Query sets these two only after the first render, which needs them to find its snapshot.
    return query.isUninitialized ? query : { endpointName, originalArgs: args[0], ...query };
  } as Hook;
}
