import type { ReactElement } from 'react';
import {
  FREE_HISTORY_RANGE,
  HISTORY_RANGES,
  type HistoryRange,
} from '../../coaching/historyRange';
import { SegmentedControl } from '../SegmentedControl';

interface RangePickerProps {
  range: HistoryRange;
  isHistoryUnlocked: boolean;
  onChange(range: HistoryRange): void;
}

export function RangePicker({
  range,
  isHistoryUnlocked,
  onChange,
}: RangePickerProps): ReactElement {
  return (
    <SegmentedControl
      label="Period"
      segments={HISTORY_RANGES.map((option, index) => ({
        value: index,
        label: option.label,
        isLocked: !isHistoryUnlocked && option !== FREE_HISTORY_RANGE,
      }))}
      value={HISTORY_RANGES.indexOf(range)}
      onChange={index => onChange(HISTORY_RANGES[index])}
    />
  );
}
