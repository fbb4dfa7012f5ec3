import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useGameTextScale } from '../../hooks/scorer/useGameTextScale';
import type { TotalInput } from '../../hooks/scorer/useTotalInput';
import { canBust, isCheckoutTotal, isValidVisitTotal } from '../../scorer/x01';
import { Delete } from '../../theme/icons';
import { KEY_GAP, KeyRow, PadKey } from './PadKey';

/** Digits in the middle, with a common total at either side. */
const DIGIT_ROWS = [
  { leftTotal: 26, digits: [1, 2, 3], rightTotal: 81 },
  { leftTotal: 41, digits: [4, 5, 6], rightTotal: 85 },
  { leftTotal: 45, digits: [7, 8, 9], rightTotal: 100 },
];

interface TotalPadProps {
  input: TotalInput;
  remainingScore: number;
}

/** Enters the typed total. With nothing typed, it offers the checkout, if there is one. */
function EnterKey({ input, remainingScore }: TotalPadProps): ReactElement {
  const total = input.typedTotal ?? remainingScore;
  const isCheckout = isCheckoutTotal(total, remainingScore);
  const isEnabled =
    isCheckout || (input.typedTotal !== null && isValidVisitTotal(total));
  return (
    <PadKey
      text={isCheckout ? `Check out ${total}` : 'Enter'}
      tone="primary"
      textVariant="heading"
      disabled={!isEnabled}
      onPress={() => input.enterTotal(total)}
      style={styles.enterKey}
    />
  );
}

/** With large text, the keys that have words move to rows of their own. */
export function TotalPad({
  input,
  remainingScore,
}: TotalPadProps): ReactElement {
  const { isLargeText } = useGameTextScale();
  const renderTotalKey = (total: number): ReactElement => (
    <PadKey
      text={String(total)}
      label={`Score ${total}`}
      tone="shortcut"
      textVariant="numeral"
      onPress={() => input.enterTotal(total)}
    />
  );
  const renderDigitKey = (digit: number): ReactElement => (
    <PadKey
      key={digit}
      text={String(digit)}
      onPress={() => input.appendDigit(digit)}
    />
  );
  const deleteKey = (
    <PadKey
      text="Delete digit"
      icon={Delete}
      tone="action"
      onPress={input.deleteDigit}
    />
  );
  const bustKey = (
    <PadKey
      text="Bust"
      tone="action"
      textVariant="heading"
      disabled={!canBust(remainingScore)}
      onPress={input.enterBust}
    />
  );
  const noScoreKey = (
    <PadKey
      text={isLargeText ? 'No score' : 'No\nscore'}
      label="No score"
      tone="shortcut"
      textVariant={isLargeText ? 'heading' : 'label'}
      onPress={() => input.enterTotal(0)}
    />
  );
  const enterKey = <EnterKey input={input} remainingScore={remainingScore} />;
  return (
    <>
      {DIGIT_ROWS.map(({ leftTotal, digits, rightTotal }) => (
        <KeyRow key={leftTotal}>
          {renderTotalKey(leftTotal)}
          {digits.map(renderDigitKey)}
          {renderTotalKey(rightTotal)}
        </KeyRow>
      ))}
      <KeyRow>
        {renderTotalKey(60)}
        {isLargeText ? renderTotalKey(180) : bustKey}
        {renderDigitKey(0)}
        {deleteKey}
        {renderTotalKey(140)}
      </KeyRow>
      {isLargeText ? (
        <>
          <KeyRow>
            {noScoreKey}
            {bustKey}
          </KeyRow>
          <KeyRow>{enterKey}</KeyRow>
        </>
      ) : (
        <KeyRow>
          {noScoreKey}
          {enterKey}
          {renderTotalKey(180)}
        </KeyRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Spans three keys and the two gaps between them.
  enterKey: { flex: 3, paddingHorizontal: KEY_GAP },
});
