import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BodyPart } from '../../analysis/types';
import {
  useLiveStatus,
  type LiveStatusStore,
} from '../../hooks/capture/useLiveStatus';
import { colors, spacing } from '../../theme';
import { Check, CircleDashed } from '../../theme/icons';
import { AppText } from '../AppText';

/** The frame box turns green once all of these are detected. */
export const REQUIRED_PARTS: { part: BodyPart; label: string }[] = [
  { part: 'head', label: 'Head' },
  { part: 'shoulder', label: 'Shoulder' },
  { part: 'elbow', label: 'Elbow' },
  { part: 'wrist', label: 'Wrist' },
];

interface BodyChecklistProps {
  statusStore: LiveStatusStore;
}

function ChecklistItem({
  statusStore,
  part,
  label,
}: BodyChecklistProps & (typeof REQUIRED_PARTS)[number]): ReactElement {
  const isDetected = useLiveStatus(
    statusStore,
    status => status.joints[part] !== undefined,
  );
  const color = isDetected ? 'success' : 'textMuted';
  const Icon = isDetected ? Check : CircleDashed;
  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${isDetected ? 'in frame' : 'not in frame'}`}
      style={styles.item}
    >
      <Icon size={15} color={colors[color]} />
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

export function BodyChecklist({
  statusStore,
}: BodyChecklistProps): ReactElement {
  return (
    <View style={styles.checklist}>
      {REQUIRED_PARTS.map(item => (
        <ChecklistItem key={item.part} statusStore={statusStore} {...item} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  checklist: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    paddingVertical: spacing.sm + 2,
    backgroundColor: colors.surface,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
