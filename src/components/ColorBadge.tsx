import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../theme';
import { AppText } from './AppText';

interface ColorBadgeProps {
  character: string | number;
  color: string;
  shape: 'circle' | 'square';
}

/** One character on a colour, so that the colour is never the only signal. */
export function ColorBadge({
  character,
  color,
  shape,
}: ColorBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, styles[shape], { backgroundColor: color }]}>
      <AppText variant="label" color="background" maxFontSizeMultiplier={1.1}>
        {character}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { borderRadius: radii.pill },
  square: { borderRadius: radii.control - 2 },
});
