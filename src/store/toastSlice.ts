import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

interface Toast {
  kind: 'success' | 'error' | 'info';
  title?: string;
  message: string;
}

interface ToastState {
  current: Toast | null;
  /** The mounted `ToastOutlet`s, bottom to top. */
  outletIds: string[];
}

const initialState: ToastState = { current: null, outletIds: [] };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: (state, { payload }: PayloadAction<Toast>) => ({ ...state, current: payload }),
    toastHidden: (state) => ({ ...state, current: null }),
    outletMounted: (state, { payload: outletId }: PayloadAction<string>) => ({
      ...state,
      outletIds: [...state.outletIds, outletId],
    }),
    outletUnmounted: (state, { payload: outletId }: PayloadAction<string>) => ({
      ...state,
      outletIds: state.outletIds.filter((id) => id !== outletId),
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (state) => ({ ...state, current: null })),
});

export const { toastShown, toastHidden, outletMounted, outletUnmounted } = toastSlice.actions;
