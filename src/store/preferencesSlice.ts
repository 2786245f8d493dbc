import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

interface PreferencesState {
  /** The side that opens at launch. Null until the user switches; the role decides until then. */
  side: 'customer' | 'business' | null;
  businessId: string | null;
  hasPromptedForNotifications: boolean;
}

const initialState: PreferencesState = {
  side: null,
  businessId: null,
  hasPromptedForNotifications: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    customerSideSelected: (state) => ({ ...state, side: 'customer' }),
    businessSelected: (state, { payload: businessId }: PayloadAction<string>) => ({
      ...state,
      side: 'business',
      businessId,
    }),
    notificationPromptShown: (state) => ({ ...state, hasPromptedForNotifications: true }),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { customerSideSelected, businessSelected, notificationPromptShown } =
  preferencesSlice.actions;
