import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { Check } from '../../theme/icons';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

const THUMB_SIZE = 24;

interface SwitchRowProps {
  title: string;
  detail: string;
  isOn: boolean;
  onToggle(): void;
}

/** The whole row is the switch, so it is one large touch target and one stop for a screen reader. */
export function SwitchRow({
  title,
  detail,
  isOn,
  onToggle,
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={`${title}, ${detail}`}
      onPress={onToggle}
    >
      <ListRow
        title={title}
        detail={detail}
        accessory={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={[styles.thumb, isOn && styles.thumbOn]}>
              {isOn && (
                <Check size={14} strokeWidth={3} color={colors.accent} />
              )}
            </View>
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
  },
  thumbOn: { backgroundColor: colors.text },
});
