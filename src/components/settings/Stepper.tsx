import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Minus, Plus } from '../../theme/icons';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface StepperProps {
  /** Names the value for a screen reader, in lower case. */
  label: string;
  value: number;
  range: { min: number; max: number };
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  range,
  onChange,
}: StepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={`Lower ${label}`}
        disabled={value <= range.min}
        onPress={() => onChange(value - 1)}
      />
      {/* On a phone, Text ignores `aria-live`. */}
      <AppText variant="numeral" accessibilityLiveRegion="polite">
        {value}
      </AppText>
      <IconButton
        icon={Plus}
        label={`Raise ${label}`}
        disabled={value >= range.max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
