import type { ReactElement } from 'react';
import { Bar } from 'react-native-progress';
import { colors } from '../theme';

export function ProgressBar({ percent }: { percent: number }): ReactElement {
  return (
    <Bar
      progress={percent / 100}
      animated={false}
      width={null}
      height={8}
      borderWidth={0}
      color={colors.accentLight}
      unfilledColor={colors.border}
    />
  );
}
