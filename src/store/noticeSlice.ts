import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A failure to tell the player about, on whichever screen is open. */
export interface Notice {
  title: string;
  message: string;
}

export const noticeSlice = createSlice({
  name: 'notice',
  initialState: (): Notice | null => null,
  reducers: {
    noticeShown: (_state, action: PayloadAction<Notice>) => action.payload,
    noticeDismissed: () => null,
  },
});

export const { noticeShown, noticeDismissed } = noticeSlice.actions;
