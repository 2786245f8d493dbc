import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getErrorMessage } from '@/api/errorMessages';
import { api, type BusinessSummary } from '@/api/generated';
import type { AppThunk, RootState } from './createStore';
import { selectToken, sessionEnded } from './sessionSlice';
import { toastShown } from './toastSlice';

export type FavouriteTarget = Pick<BusinessSummary, 'id' | 'isFavourite'>;

interface FavouriteOverride {
  businessId: string;
  isFavourite: boolean;
  isSaving: boolean;
}

/**
 * The changes made since launch, by business id. They override `isFavourite` in every response, so
 * a toggle refetches no list, and a response that was already in flight cannot undo it.
 */
const initialState: Record<string, FavouriteOverride> = {};

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    favouriteChanged: (overrides, { payload }: PayloadAction<FavouriteOverride>) => {
      overrides[payload.businessId] = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

const { favouriteChanged } = favouritesSlice.actions;

export function selectIsFavourite(state: RootState, business: FavouriteTarget): boolean {
  return state.favourites[business.id]?.isFavourite ?? business.isFavourite;
}

/** Repeats with the opposite value if the user toggled again while the request was in flight. */
function saveFavourite(businessId: string, isFavourite: boolean): AppThunk {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    const endpoint = isFavourite ? api.endpoints.addFavourite : api.endpoints.removeFavourite;
    const { error } = await dispatch(endpoint.initiate({ businessId }, { track: false }));
    if (selectToken(getState()) !== token) return;

    if (error) {
      dispatch(favouriteChanged({ businessId, isFavourite: !isFavourite, isSaving: false }));
      dispatch(
        toastShown({
          kind: 'error',
          title: "We couldn't update your favourites",
          message: getErrorMessage(error),
        }),
      );
    } else if (getState().favourites[businessId]?.isFavourite === isFavourite) {
      dispatch(favouriteChanged({ businessId, isFavourite, isSaving: false }));
    } else {
      await dispatch(saveFavourite(businessId, !isFavourite));
    }
  };
}

/** Optimistic. A business has one request in flight at most, so its requests cannot be reordered. */
export function toggleFavourite(business: FavouriteTarget): AppThunk {
  return async (dispatch, getState) => {
    const wasSaving = getState().favourites[business.id]?.isSaving;
    const isFavourite = !selectIsFavourite(getState(), business);
    dispatch(favouriteChanged({ businessId: business.id, isFavourite, isSaving: true }));
    if (!wasSaving) await dispatch(saveFavourite(business.id, isFavourite));
  };
}
