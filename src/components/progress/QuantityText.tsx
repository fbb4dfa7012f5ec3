import type { ReactElement } from 'react';
import type { Quantity } from '../../coaching/metricFormat';
import type { TextVariant } from '../../theme';
import { AppText } from '../AppText';

interface QuantityTextProps {
  quantity: Quantity;
  variant: TextVariant;
}

/** A large numeral with its small unit. */
export function QuantityText({
  quantity: { amount, unit },
  variant,
}: QuantityTextProps): ReactElement {
  return (
    <AppText variant={variant}>
      {amount}
      {unit === '' || unit === '°' ? (
        unit
      ) : (
        <AppText variant="detail" color="textMuted">{`\u00A0${unit}`}</AppText>
      )}
    </AppText>
  );
}
