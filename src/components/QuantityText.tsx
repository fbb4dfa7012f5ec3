import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { joinQuantity, type Quantity } from '../coaching/metricFormat';
import type { ColorName, TextVariant } from '../theme';
import { AppText } from './AppText';

interface QuantityTextProps {
  /** Null shows a dash. */
  quantity: Quantity | null;
  variant: TextVariant;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** A large numeral with its small unit. */
export function QuantityText({
  quantity,
  variant,
  color,
  style,
}: QuantityTextProps): ReactElement {
  const { amount, unit } = quantity ?? { amount: '–', unit: '' };
  return (
    <AppText variant={variant} color={color} style={style}>
      {amount}
      {unit === '' || unit === '°' ? (
        unit
      ) : (
        <AppText variant="detail" color="textMuted" style={styles.unit}>
          {joinQuantity({ amount: '', unit })}
        </AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // A nested line height would replace the outer one on Android, and clip the numeral.
  unit: { lineHeight: undefined },
});
