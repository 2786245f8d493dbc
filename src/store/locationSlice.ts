import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Coordinates } from '@/device/device';
import { estimateDistanceMeters } from '@/utils/distance';
import type { AppThunk } from './createStore';
import { sessionEnded } from './sessionSlice';

/** A shorter move is treated as GPS jitter, so that it neither refetches nor reorders a list. */
const MIN_MOVE_METERS = 200;
const FIX_TIMEOUT_MS = 10_000;

export type LocationStatus = 'unknown' | 'denied' | 'locating' | 'located' | 'unavailable';

interface LocationState {
  status: LocationStatus;
  /** The origin of every distance. Defined exactly when `status` is `located`. */
  coordinates?: Coordinates;
}

const initialState: LocationState = { status: 'unknown' };

function applyFix(
  state: LocationState,
  fix: Coordinates | null,
  statusWithoutFix: LocationStatus,
): LocationState {
  if (!fix) return state.coordinates ? state : { status: statusWithoutFix };
  const isJitter =
    state.coordinates && estimateDistanceMeters(state.coordinates, fix) < MIN_MOVE_METERS;
  return isJitter ? state : { status: 'located', coordinates: fix };
}

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locationDenied: (): LocationState => ({ status: 'denied' }),
    lastKnownFixRead: (state, { payload }: PayloadAction<Coordinates | null>) =>
      applyFix(state, payload, 'locating'),
    currentFixSettled: (state, { payload }: PayloadAction<Coordinates | null>) =>
      applyFix(state, payload, 'unavailable'),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectCoordinates: (state) => state.coordinates,
    selectLocationStatus: (state) => state.status,
  },
});

const { lastKnownFixRead, currentFixSettled } = locationSlice.actions;
export const { locationDenied } = locationSlice.actions;
export const { selectCoordinates, selectLocationStatus } = locationSlice.selectors;

/** Requires the location permission. A fix that arrives after `FIX_TIMEOUT_MS` is still applied. */
export function updateLocation(): AppThunk {
  return async (dispatch, _getState, { device: { location } }) => {
    dispatch(lastKnownFixRead(await location.getLastKnownCoordinates()));
    const timer = setTimeout(() => dispatch(currentFixSettled(null)), FIX_TIMEOUT_MS);
    const fix = await location.getCurrentCoordinates('approximate');
    clearTimeout(timer);
    dispatch(currentFixSettled(fix));
  };
}
