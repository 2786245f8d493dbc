import { isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { api } from '@/api/generated';
import type { AppDispatch } from './createStore';

const isSettingsResponse = isAnyOf(
  api.endpoints.updateBusiness.matchFulfilled,
  api.endpoints.createService.matchFulfilled,
  api.endpoints.updateService.matchFulfilled,
  api.endpoints.reorderServices.matchFulfilled,
  api.endpoints.addBusinessPhoto.matchFulfilled,
  api.endpoints.reorderBusinessPhotos.matchFulfilled,
  api.endpoints.deleteBusinessPhoto.matchFulfilled,
);

/** Shows saved business settings at once, without waiting for the refetch that follows. */
export const settingsCacheMiddleware: Middleware = (store) => (next) => (action) => {
  if (isSettingsResponse(action)) {
    const settings = action.payload;
    (store.dispatch as AppDispatch)(
      api.util.updateQueryData('getBusinessSettings', { businessId: settings.id }, () => settings),
    );
  }
  return next(action);
};
