import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useElementSize } from './useElementSize';

type MeasuringProps = Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;

/** Returns whether a ScrollView's content is taller than the view, and the props that measure both. */
export function useScrollOverflow(): [boolean, MeasuringProps] {
  const [{ height }, onLayout] = useElementSize();
  const [contentHeight, setContentHeight] = useState(0);
  return [
    // The two heights are rounded separately.
    contentHeight > height + 1,
    {
      onLayout,
      onContentSizeChange: (_width, nextHeight) => setContentHeight(nextHeight),
    },
  ];
}
