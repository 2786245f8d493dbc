import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PendingChargeState {
  /** The charge of a payment link that arrived while nobody was signed in. */
  chargeId: string | null;
}

const initialState: PendingChargeState = { chargeId: null };

export const pendingChargeSlice = createSlice({
  name: 'pendingCharge',
  initialState,
  reducers: {
    chargeDeferred: (_state, { payload: chargeId }: PayloadAction<string>) => ({ chargeId }),
    chargeOpened: () => initialState,
  },
  selectors: { selectPendingChargeId: (state) => state.chargeId },
});

export const { chargeDeferred, chargeOpened } = pendingChargeSlice.actions;
export const { selectPendingChargeId } = pendingChargeSlice.selectors;
