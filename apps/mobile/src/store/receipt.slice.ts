import type { PurchaseReceipt } from '@cityvane/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Paid receipts that the server has not received, by account id. They outlive a sign-out. */
export type UnsentReceiptsState = Partial<Record<string, PurchaseReceipt>>;

const initialState: UnsentReceiptsState = {};

export const receiptSlice = createSlice({
  name: 'unsentReceipts',
  initialState,
  reducers: {
    addUnsentReceipts(state, action: PayloadAction<UnsentReceiptsState>) {
      Object.assign(state, action.payload);
    },
    removeUnsentReceipt(state, { payload: accountId }: PayloadAction<string>) {
      state[accountId] = undefined;
    },
  },
});

export const { addUnsentReceipts, removeUnsentReceipt } = receiptSlice.actions;
