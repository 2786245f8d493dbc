import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

interface PreferencesState {
  /** The side that opens at launch. Null until the user switches; the role decides until then. */
  side: 'customer' | 'business' | null;
  businessId: string | null;
}

const initialState: PreferencesState = { side: null, businessId: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    customerSideSelected: (state) => ({ ...state, side: 'customer' }),
    businessSelected: (_state, { payload: businessId }: PayloadAction<string>) => ({
      side: 'business',
      businessId,
    }),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { customerSideSelected, businessSelected } = preferencesSlice.actions;
