import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName, TextVariant } from '../../theme';
import { AppText } from '../AppText';

const NUMBERED_NAME = /^(.+?)(?: (\d))?$/;

interface PlayerNameProps {
  name: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** A name on one line. Truncation keeps the number that tells duplicate names apart. */
export function PlayerName({
  name,
  variant = 'label',
  color,
}: PlayerNameProps): ReactElement {
  const [, baseName, suffix] = NUMBERED_NAME.exec(name) ?? [];
  const textProps = { variant, color };
  return (
    <View style={styles.row}>
      <AppText {...textProps} numberOfLines={1} style={styles.baseName}>
        {baseName}
      </AppText>
      {suffix !== undefined && <AppText {...textProps}>{suffix}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3, flexShrink: 1, maxWidth: '100%' },
  baseName: { flexShrink: 1 },
});
