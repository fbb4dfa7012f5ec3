import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './useServices';

/** During a transition, the next screen can gain focus before the previous one loses it. */
let activeScreenCount = 0;

/** Keeps the display on while the calling screen is focused. */
export function useKeepAwake(): void {
  const { system } = useServices();
  useFocusEffect(
    useCallback(() => {
      activeScreenCount += 1;
      system.setKeepAwake(true);
      return () => {
        activeScreenCount -= 1;
        system.setKeepAwake(activeScreenCount > 0);
      };
    }, [system]),
  );
}
