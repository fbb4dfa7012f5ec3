import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameType } from '../../scorer/types';
import { isX01 } from '../../scorer/x01';
import { colors, radii } from '../../theme';
import { Clock } from '../../theme/icons';
import { AppText } from '../AppText';
import { CricketMarks } from './CricketMarks';

/** A picture only: the text beside it names the game. */
export function GameTypeIcon({ type }: { type: GameType }): ReactElement {
  return (
    <View aria-hidden style={styles.tile}>
      {isX01(type) && (
        <AppText variant="numeral" color="accentLight">
          {type}
        </AppText>
      )}
      {type === 'cricket' && (
        <CricketMarks markCount={3} size={24} color={colors.accentLight} />
      )}
      {type === 'atc' && <Clock size={24} color={colors.accentLight} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
});
