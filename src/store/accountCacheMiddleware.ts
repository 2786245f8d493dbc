import { isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { api } from '@/api/generated';
import type { AppDispatch } from './createStore';

const { updateAccount, setAccountPhoto, removeAccountPhoto } = api.endpoints;
const isUserResponse = isAnyOf(
  updateAccount.matchFulfilled,
  setAccountPhoto.matchFulfilled,
  removeAccountPhoto.matchFulfilled,
);

/** Shows a saved change to the account at once, without waiting for the refetch that follows. */
export const accountCacheMiddleware: Middleware = (store) => (next) => (action) => {
  if (isUserResponse(action)) {
    (store.dispatch as AppDispatch)(
      api.util.updateQueryData('getAccount', undefined, (account) => ({
        ...account,
        ...action.payload,
      })),
    );
  }
  return next(action);
};
