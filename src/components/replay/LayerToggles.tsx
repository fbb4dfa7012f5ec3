import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LayerControls } from '../../hooks/replay/useLayers';
import type { Layer } from '../../replay/drawing/drawReplay';
import { colors, radii, spacing } from '../../theme';
import {
  CircleDot,
  DraftingCompass,
  PersonStanding,
  ScanFace,
  Spline,
  type LucideIcon,
} from '../../theme/icons';
import { AppText } from '../AppText';
import { LockMark } from '../LockMark';
import { Touchable } from '../Touchable';

const TOGGLES: {
  layer: Layer;
  icon: LucideIcon;
  label: string;
  shortLabel: string;
}[] = [
  {
    layer: 'skeleton',
    icon: PersonStanding,
    label: 'Skeleton',
    shortLabel: 'Skeleton',
  },
  { layer: 'handPath', icon: Spline, label: 'Hand path', shortLabel: 'Path' },
  {
    layer: 'releaseMarker',
    icon: CircleDot,
    label: 'Release marker',
    shortLabel: 'Release',
  },
  {
    layer: 'elbowAngle',
    icon: DraftingCompass,
    label: 'Elbow angle',
    shortLabel: 'Elbow',
  },
  {
    layer: 'headDrift',
    icon: ScanFace,
    label: 'Head drift',
    shortLabel: 'Head',
  },
];

/** At the default text size. Larger text widens the toggles, and the row wraps. */
const MIN_TOGGLE_WIDTH = 52;

export function LayerToggles({
  layers,
  isLocked,
  toggleLayer,
}: LayerControls): ReactElement {
  const flexBasis = MIN_TOGGLE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View role="group" aria-label="Layers" style={styles.row}>
      {TOGGLES.map(({ layer, icon: Icon, label, shortLabel }) => {
        const isOn = layers.includes(layer);
        const color = isOn ? 'text' : 'textMuted';
        return (
          <Touchable
            key={layer}
            role="switch"
            aria-checked={isOn}
            label={isLocked(layer) ? `${label}, locked` : label}
            onPress={() => toggleLayer(layer)}
            style={[styles.toggle, { flexBasis }, isOn && styles.on]}
          >
            <Icon size={18} color={colors[color]} />
            <AppText variant="caption" color={color}>
              {shortLabel}
            </AppText>
            {isLocked(layer) && <LockMark />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm - 2 },
  toggle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm - 2,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  on: { backgroundColor: colors.accent },
});
