import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getErrorMessage } from '@/api/errorMessages';
import { api, type BusinessSummary } from '@/api/generated';
import type { AppThunk, RootState } from './createStore';
import { selectToken, sessionEnded } from './sessionSlice';
import { toastShown } from './toastSlice';

type FavouriteTarget = Pick<BusinessSummary, 'id' | 'isFavourite'>;

interface FavouriteOverride {
  isFavourite: boolean;
  changedAtMs: number;
}

/**
 * The toggles made on this phone, by business id. They override `isFavourite` in cached responses
 * and snapshots, so a toggle refetches no list and a response already in flight cannot undo it.
 */
const initialState: Record<string, FavouriteOverride> = {};

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    favouriteChanged: {
      prepare: (businessId: string, isFavourite: boolean) => ({
        payload: { businessId, isFavourite, changedAtMs: Date.now() },
      }),
      reducer: (overrides, action: PayloadAction<FavouriteOverride & { businessId: string }>) => {
        const { businessId, ...override } = action.payload;
        overrides[businessId] = override;
      },
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { favouriteChanged } = favouritesSlice.actions;

function getMutationKey(businessId: string): string {
  return `favourite:${businessId}`;
}

export function selectIsFavourite(state: RootState, business: FavouriteTarget): boolean {
  return state.favourites[business.id]?.isFavourite ?? business.isFavourite;
}

export function selectIsSavingFavourite(state: RootState, businessId: string): boolean {
  return api.endpoints.addFavourite.select(getMutationKey(businessId))(state).isLoading;
}

/** Repeats with the opposite value if the user toggled again while the request was in flight. */
function saveFavourite(businessId: string, isFavourite: boolean): AppThunk {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    const endpoint = isFavourite ? api.endpoints.addFavourite : api.endpoints.removeFavourite;
    const { error } = await dispatch(
      endpoint.initiate({ businessId }, { fixedCacheKey: getMutationKey(businessId) }),
    );
    if (selectToken(getState()) !== token) return;

    if (error) {
      dispatch(favouriteChanged(businessId, !isFavourite));
      dispatch(
        toastShown({
          kind: 'error',
          title: "We couldn't update your favourites",
          message: getErrorMessage(error),
        }),
      );
    } else if (getState().favourites[businessId]?.isFavourite === isFavourite) {
      // Advances `changedAtMs` past the start of any query that overlapped the request.
      dispatch(favouriteChanged(businessId, isFavourite));
    } else {
      await dispatch(saveFavourite(businessId, !isFavourite));
    }
  };
}

/** Optimistic. A business has one request in flight at most, so its requests cannot be reordered. */
export function toggleFavourite(business: FavouriteTarget): AppThunk {
  return async (dispatch, getState) => {
    const isFavourite = !selectIsFavourite(getState(), business);
    dispatch(favouriteChanged(business.id, isFavourite));
    if (!selectIsSavingFavourite(getState(), business.id))
      await dispatch(saveFavourite(business.id, isFavourite));
  };
}
