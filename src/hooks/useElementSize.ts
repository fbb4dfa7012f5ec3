import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, zero before the first layout, and the `onLayout` handler that measures it. */
export function useElementSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A screen that is hidden behind another reports zero; keep its last size.
    if (width > 0) {
      setSize({ width, height });
    }
  }, []);
  return [size, onLayout];
}
