import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_BODY_HEIGHT_CM } from '../../analysis/thresholds';
import {
  createHeightInput,
  formatBodyHeight,
  parseBodyHeight,
  type HeightInput,
} from '../../coaching/bodyHeight';
import { usePreferences } from '../../hooks/settings/usePreferences';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { TextField } from '../TextField';

const FIELDS = {
  metric: [{ name: 'centimeters', label: 'Centimetres', maxLength: 3 }],
  imperial: [
    { name: 'feet', label: 'Feet', maxLength: 1 },
    { name: 'inches', label: 'Inches', maxLength: 2 },
  ],
} as const;

export function HeightForm({ onClose }: { onClose(): void }): ReactElement {
  const [{ bodyHeightCm, units }, saveChanges] = usePreferences();
  const [input, setInput] = useState(() => createHeightInput(bodyHeightCm));
  const [error, setError] = useState<string>();

  const changeField = (name: keyof HeightInput, text: string): void => {
    setInput(previous => ({ ...previous, [name]: text }));
    setError(undefined);
  };

  const saveHeight = async (): Promise<void> => {
    const result = parseBodyHeight(input, units);
    if ('error' in result) {
      setError(result.error);
    } else if (await saveChanges({ bodyHeightCm: result.heightCm })) {
      onClose();
    } else {
      // The sheet covers the app's own failure notice.
      setError('Your height was not saved. Try again.');
    }
  };

  return (
    <>
      <AppText color="textMuted">
        Your height makes the distances in new rounds more accurate. Without it,
        Throwprint assumes {formatBodyHeight(DEFAULT_BODY_HEIGHT_CM, units)}.
      </AppText>
      <View style={styles.fields}>
        <ButtonRow>
          {FIELDS[units].map(({ name, label, maxLength }, index) => (
            <TextField
              key={name}
              label={label}
              value={input[name]}
              maxLength={maxLength}
              inputMode="numeric"
              autoFocus={index === 0}
              selectTextOnFocus
              onChangeText={text => changeField(name, text)}
              onSubmitEditing={saveHeight}
            />
          ))}
        </ButtonRow>
        {error !== undefined && (
          <AppText role="alert" variant="detail" color="error">
            {error}
          </AppText>
        )}
      </View>
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <Button label="Save" onPress={saveHeight} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xs, marginBottom: spacing.sm },
});
