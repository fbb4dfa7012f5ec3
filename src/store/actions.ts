import { createAction } from '@reduxjs/toolkit';
import type { StoredState } from '../storage/loadState';

/** Replaces every persisted slice, at launch and after all data is deleted. */
export const stateLoaded = createAction<StoredState>('stateLoaded');
