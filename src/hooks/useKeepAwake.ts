import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './useServices';

/** During a transition, the next screen can gain focus before the previous one loses it. */
let holderCount = 0;

/** Keeps the display on while the calling screen is focused. */
export function useKeepAwake(): void {
  const { system } = useServices();
  useFocusEffect(
    useCallback(() => {
      holderCount += 1;
      system.setKeepAwake(true);
      return () => {
        holderCount -= 1;
        system.setKeepAwake(holderCount > 0);
      };
    }, [system]),
  );
}
