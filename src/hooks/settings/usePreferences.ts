import {
  savePreferences,
  selectPreferences,
  type Preferences,
} from '../../store/profileSlice';
import { useAppDispatch, useAppSelector } from '../useStore';

/** Returns the preferences, and a function that saves changes and resolves to whether it succeeded. */
export function usePreferences(): [
  Preferences,
  (changes: Partial<Preferences>) => Promise<boolean>,
] {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  return [preferences, changes => dispatch(savePreferences(changes))];
}
