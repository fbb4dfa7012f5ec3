import type { ReactElement } from 'react';
import { joinQuantity, type Quantity } from '../coaching/metricFormat';
import type { TextVariant } from '../theme';
import { AppText } from './AppText';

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
        <AppText variant="detail" color="textMuted">
          {joinQuantity({ amount: '', unit })}
        </AppText>
      )}
    </AppText>
  );
}
