import { useCallback, useEffect, useState } from 'react';
import {
  measureStorageUsage,
  type StorageUsage,
} from '../../store/storageThunks';
import { useAppDispatch } from '../useStore';

export type StorageUsageState =
  | { status: 'loading' }
  | { status: 'failed' }
  | ({ status: 'loaded' } & StorageUsage);

/** Returns the space that the recordings take, and a function that measures it again. */
export function useStorageUsage(): [StorageUsageState, () => void] {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<StorageUsageState>({ status: 'loading' });

  const refreshUsage = useCallback(() => {
    dispatch(measureStorageUsage()).then(
      usage => setState({ status: 'loaded', ...usage }),
      () => setState({ status: 'failed' }),
    );
  }, [dispatch]);

  useEffect(refreshUsage, [refreshUsage]);
  return [state, refreshUsage];
}
