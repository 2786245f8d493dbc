import { isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { api } from '@/api/generated';
import type { RootState } from './createStore';
import { favouriteChanged, selectIsSavingFavourite } from './favouritesSlice';

const { getBusiness, listBusinessesPages, listFavouritesPages } = api.endpoints;
const isBusinessResponse = isAnyOf(
  getBusiness.matchFulfilled,
  listBusinessesPages.matchFulfilled,
  listFavouritesPages.matchFulfilled,
);

/**
 * Corrects a favourite's override from a query that started after it was set. The server can
 * differ after a change on another phone, or a save whose response was lost.
 */
export const favouritesSyncMiddleware: Middleware = (store) => (next) => (action) => {
  if (isBusinessResponse(action)) {
    const state = store.getState() as RootState;
    const { payload, meta } = action;
    const startedAtMs = state.api.queries[meta.arg.queryCacheKey]?.startedTimeStamp ?? 0;
    // A request for the next page repeats the earlier pages from the cache.
    const firstFreshPageIndex = 'direction' in meta.arg && meta.arg.direction ? -1 : 0;
    const businesses =
      'pages' in payload
        ? payload.pages.slice(firstFreshPageIndex).flatMap(({ items }) => items)
        : [payload];

    for (const { id, isFavourite } of businesses) {
      const override = state.favourites[id];
      const isOutdated =
        override && override.changedAtMs < startedAtMs && override.isFavourite !== isFavourite;
      if (isOutdated && !selectIsSavingFavourite(state, id))
        store.dispatch(favouriteChanged(id, isFavourite));
    }
  }
  return next(action);
};
