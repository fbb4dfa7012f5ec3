import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDrill } from '../../coaching/drills';
import type { ProgramSession } from '../../storage/coachingRecords';
import { colors, spacing } from '../../theme';
import { ChevronRight, Circle, CircleCheck } from '../../theme/icons';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Touchable } from '../Touchable';

interface SessionCardProps {
  session: ProgramSession;
  target: string;
  isNext: boolean;
  onToggle(): void;
}

/** A checkbox that marks the session done, beside its drill and target. */
export function SessionCard({
  session,
  target,
  isNext,
  onToggle,
}: SessionCardProps): ReactElement {
  const navigation = useNavigation();
  const drill = getDrill(session.drillId);
  const isDone = session.doneAt !== null;
  const name = `Session ${session.session}`;
  return (
    <Card style={[styles.card, isNext && styles.next]}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        label={`${name} done`}
        onPress={onToggle}
        style={styles.checkbox}
      >
        {isDone ? (
          <CircleCheck size={28} color={colors.success} />
        ) : (
          <Circle size={28} strokeWidth={1.5} color={colors.textMuted} />
        )}
      </Touchable>
      <Touchable
        label={`${name}: ${drill.title}, ${drill.durationMinutes} minutes. Target: ${target}`}
        onPress={() =>
          navigation.navigate('Drill', {
            drillId: drill.id,
            sessionId: session.id,
          })
        }
        style={styles.drill}
      >
        <View style={styles.text}>
          <AppText variant="overline" color={isDone ? 'success' : 'textMuted'}>
            {name} · {isDone ? 'Done' : `${drill.durationMinutes} min`}
          </AppText>
          <AppText variant="heading">{drill.title}</AppText>
          <AppText variant="detail" color="textMuted">
            {target}
          </AppText>
        </View>
        <ChevronRight size={18} color={colors.textMuted} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 0,
    padding: 0,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  next: { borderColor: colors.accentLight },
  checkbox: { width: 56, alignItems: 'center', justifyContent: 'center' },
  drill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingRight: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
