import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A message for the player, on whichever screen is open. */
export interface Notice {
  /** The default is `error`. A `warning` asks for an action when nothing has failed. */
  tone?: 'error' | 'warning';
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
