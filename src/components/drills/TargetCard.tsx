import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { CircleCheck, Flag } from '../../theme/icons';
import { AppText } from '../AppText';
import { Card } from '../Card';

const APPEARANCES = {
  open: { icon: Flag, color: 'accentLight', background: colors.accentSurface },
  done: {
    icon: CircleCheck,
    color: 'success',
    background: colors.successSurface,
  },
} as const;

interface TargetCardProps {
  heading: string;
  target: string;
  status?: keyof typeof APPEARANCES;
}

export function TargetCard({
  heading,
  target,
  status = 'open',
}: TargetCardProps): ReactElement {
  const { icon: Icon, color, background } = APPEARANCES[status];
  return (
    <Card accessible style={[styles.card, { backgroundColor: background }]}>
      <Icon size={22} color={colors[color]} />
      <View style={styles.text}>
        <AppText variant="overline" color={color}>
          {heading}
        </AppText>
        <AppText variant="bodyStrong">{target}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
