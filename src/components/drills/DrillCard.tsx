import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Drill } from '../../coaching/drills';
import { colors, radii, spacing } from '../../theme';
import { ChevronRight } from '../../theme/icons';
import { AppText } from '../AppText';
import { cardStyles } from '../Card';
import { Touchable } from '../Touchable';
import { AREA_ICONS } from './areaIcons';

interface DrillCardProps {
  drill: Drill;
  /** Stands above the title, followed by the duration. */
  heading: string;
}

/** A card that opens the drill. */
export function DrillCard({ drill, heading }: DrillCardProps): ReactElement {
  const navigation = useNavigation();
  const Icon = AREA_ICONS[drill.area];
  return (
    <Touchable
      label={`${heading}: ${drill.title}, ${drill.durationMinutes} minutes. ${drill.summary}`}
      onPress={() => navigation.navigate('Drill', { drillId: drill.id })}
      style={[cardStyles.card, styles.card]}
    >
      <View style={styles.icon}>
        <Icon size={24} color={colors.accentLight} />
      </View>
      <View style={styles.text}>
        <AppText variant="overline" color="textMuted">
          {heading} · {drill.durationMinutes} min
        </AppText>
        <AppText variant="heading">{drill.title}</AppText>
        <AppText variant="detail" color="textMuted">
          {drill.summary}
        </AppText>
      </View>
      <ChevronRight size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  text: { flex: 1, gap: 2 },
});
