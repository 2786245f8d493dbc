import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  token: string | null;
}

const initialState: SessionState = { token: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload: token }: PayloadAction<string>) => ({ token }),
    sessionEnded: () => initialState,
  },
  selectors: { selectToken: (state) => state.token },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectToken } = sessionSlice.selectors;
