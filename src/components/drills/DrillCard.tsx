import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Drill } from '../../coaching/drills';
import { colors, radii } from '../../theme';
import { AppText } from '../AppText';
import { LinkCard } from '../LinkCard';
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
    <LinkCard
      label={`${heading}: ${drill.title}, ${drill.durationMinutes} minutes. ${drill.summary}`}
      onPress={() => navigation.navigate('Drill', { drillId: drill.id })}
      picture={
        <View style={styles.icon}>
          <Icon size={24} color={colors.accentLight} />
        </View>
      }
    >
      <AppText variant="overline" color="textMuted">
        {heading} · {drill.durationMinutes} min
      </AppText>
      <AppText variant="heading">{drill.title}</AppText>
      <AppText variant="detail" color="textMuted">
        {drill.summary}
      </AppText>
    </LinkCard>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
});
