import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Middleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED, rememberEnhancer, rememberReducer } from 'redux-remember';
import { api } from '@/api/generated';
import type { AppDependencies } from '@/config/dependencies';
import { accountCacheMiddleware } from './accountCacheMiddleware';
import { favouritesSlice } from './favouritesSlice';
import { favouritesSyncMiddleware } from './favouritesSyncMiddleware';
import { locationSlice } from './locationSlice';
import { pendingChargeSlice } from './pendingChargeSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionEnded, sessionSlice, sessionStarted } from './sessionSlice';
import { settingsCacheMiddleware } from './settingsCacheMiddleware';
import { snapshotsSlice } from './snapshotsSlice';
import { teamCacheMiddleware } from './teamCacheMiddleware';
import { toastSlice } from './toastSlice';

export const TOKEN_STORAGE_KEY = 'sessionToken';
/** Increase the version when a cached response changes shape, so that older snapshots are ignored. */
const CACHE_VERSION = 2;
const PERSIST_THROTTLE_MS = 500;
const PERSISTED_SLICES = [preferencesSlice, favouritesSlice, snapshotsSlice];

const rootReducer = combineSlices(
  api,
  sessionSlice,
  preferencesSlice,
  favouritesSlice,
  locationSlice,
  pendingChargeSlice,
  snapshotsSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppDependencies, UnknownAction>;
export type AppThunk = ThunkAction<Promise<void>, RootState, AppDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

function serializeSlice(state: unknown): string {
  return JSON.stringify({ version: CACHE_VERSION, state });
}

function deserializeSlice(json: string, sliceName: string): unknown {
  const { version, state } = JSON.parse(json) as { version: number; state: unknown };
  const isOutdated = sliceName === snapshotsSlice.name && version !== CACHE_VERSION;
  return isOutdated ? snapshotsSlice.getInitialState() : state;
}

function createSessionMiddleware(
  { device }: AppDependencies,
  onRehydrated: () => void,
): Middleware {
  const { middleware, startListening } = createListenerMiddleware();
  startListening({ type: REMEMBER_REHYDRATED, effect: onRehydrated });
  startListening({
    predicate: (action) => action.type === REMEMBER_REHYDRATED || sessionEnded.match(action),
    effect: () => device.csvFiles.deleteTemporaryFiles(),
  });
  startListening({
    actionCreator: sessionStarted,
    effect: ({ payload: token }) => device.secureStorage.setItem(TOKEN_STORAGE_KEY, token),
  });
  startListening({
    actionCreator: sessionEnded,
    effect: async (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
      await Promise.all([
        device.secureStorage.removeItem(TOKEN_STORAGE_KEY),
        device.notifications.clearAll(),
      ]);
    },
  });
  return middleware;
}

/** Resolves once the session token and the cache have been read from the device. */
export async function createStore(dependencies: AppDependencies): Promise<AppStore> {
  const { secureStorage, cacheStorage } = dependencies.device;
  // Android's keystore cannot decrypt a value after the screen lock is reset. That signs out.
  const token = await secureStorage.getItem(TOKEN_STORAGE_KEY).catch(() => null);

  return new Promise((resolve) => {
    const store = configureStore({
      reducer: rememberReducer(rootReducer),
      preloadedState: { session: { token } } as RootState,
      middleware: (getDefaultMiddleware) =>
        getDefaultMiddleware({
          thunk: { extraArgument: dependencies },
          serializableCheck: false,
          immutableCheck: false,
        })
          .prepend(createSessionMiddleware(dependencies, finishStartup))
          .concat(
            api.middleware,
            accountCacheMiddleware,
            teamCacheMiddleware,
            settingsCacheMiddleware,
            favouritesSyncMiddleware,
          ),
      enhancers: (getDefaultEnhancers) =>
        getDefaultEnhancers().prepend(
          rememberEnhancer(
            cacheStorage,
            PERSISTED_SLICES.map(({ name }) => name),
            {
              prefix: 'tenora.',
              persistThrottle: PERSIST_THROTTLE_MS,
              serialize: serializeSlice,
              unserialize: deserializeSlice,
            },
          ),
        ),
    });

    function finishStartup(): void {
      // Erases a cache whose session ended before the erasure reached the disk.
      if (!token) store.dispatch(sessionEnded());
      resolve(store);
    }
  });
}
