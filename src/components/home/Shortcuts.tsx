import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { CalendarCheck, ChartLine, Target } from '../../theme/icons';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const SHORTCUTS = [
  { screen: 'Scorer', Icon: Target },
  { screen: 'Progress', Icon: ChartLine },
  { screen: 'Program', Icon: CalendarCheck },
] as const;

export function Shortcuts(): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ screen, Icon }) => (
        <Touchable
          key={screen}
          label={screen}
          onPress={() => navigation.navigate('Tabs', { screen })}
          style={styles.shortcut}
        >
          <Icon size={22} color={colors.text} />
          <AppText variant="label" maxFontSizeMultiplier={1.5}>
            {screen}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
});
