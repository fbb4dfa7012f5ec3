import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { MIN_BASELINE_ROUND_COUNT } from '../../coaching/baseline';
import { joinQuantity, METRIC_LABELS } from '../../coaching/metricFormat';
import {
  addPlusSign,
  formatSubject,
  type Delta,
  type DeltaSubject,
  type SubjectDeltas,
} from '../../coaching/roundDeltas';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Units } from '../../storage/schemas';
import { colors, spacing } from '../../theme';
import { CircleAlert, CircleCheck } from '../../theme/icons';
import { AppText } from '../AppText';
import { Card } from '../Card';

const SUBJECT_LABELS = { index: 'Consistency', ...METRIC_LABELS };

const VERDICTS = {
  better: { color: 'success', icon: CircleCheck, text: 'steadier' },
  worse: { color: 'warning', icon: CircleAlert, text: 'less steady' },
  withinScatter: { color: 'textMuted', icon: null, text: 'no clear change' },
} as const;

interface DeltaProps {
  subject: DeltaSubject;
  delta: Delta | null;
  units: Units;
}

function formatAmount(
  subject: DeltaSubject,
  value: number,
  units: Units,
): string {
  return joinQuantity(formatSubject(subject, value, units));
}

function formatDelta({ subject, delta, units }: DeltaProps): string {
  if (!delta) {
    return '–';
  }
  const { amount, unit } = formatSubject(subject, delta.amount, units);
  return joinQuantity({ amount: addPlusSign(amount), unit });
}

function describeDelta(props: DeltaProps): string {
  return props.delta
    ? `${formatDelta(props)}, ${VERDICTS[props.delta.verdict].text}`
    : 'not available';
}

function DeltaCell(props: DeltaProps): ReactElement {
  const { color, icon: Icon } =
    VERDICTS[props.delta?.verdict ?? 'withinScatter'];
  return (
    <View style={styles.cell}>
      {Icon && <Icon size={13} color={colors[color]} />}
      <AppText variant="label" color={color}>
        {formatDelta(props)}
      </AppText>
    </View>
  );
}

/** Large text takes a line of its own, above the cells. */
function useSubjectStyle(): ViewStyle {
  return useIsLargeText() ? styles.fullWidthSubject : styles.subject;
}

function DeltaRow({
  deltas: { subject, baselineMean, fromBaseline, fromPrevious },
  hasBaseline,
  units,
}: {
  deltas: SubjectDeltas;
  hasBaseline: boolean;
  units: Units;
}): ReactElement {
  const subjectStyle = useSubjectStyle();
  const baselineProps = { subject, units, delta: fromBaseline };
  const previousProps = { subject, units, delta: fromPrevious };
  const usualText =
    baselineMean !== null &&
    `Usually ${subject === 'index' ? '' : '±'}${formatAmount(subject, baselineMean, units)}`;
  const label = [
    SUBJECT_LABELS[subject],
    usualText,
    hasBaseline && `Against usual: ${describeDelta(baselineProps)}`,
    `Against last round: ${describeDelta(previousProps)}`,
  ];
  return (
    <View
      accessible
      role="group"
      aria-label={label.filter(Boolean).join('. ')}
      style={[styles.row, styles.deltaRow]}
    >
      <View style={subjectStyle}>
        <AppText variant="label">{SUBJECT_LABELS[subject]}</AppText>
        {usualText && (
          <AppText variant="caption" color="textMuted">
            {usualText}
          </AppText>
        )}
      </View>
      {hasBaseline && <DeltaCell {...baselineProps} />}
      <DeltaCell {...previousProps} />
    </View>
  );
}

interface DeltaTableProps {
  deltas: SubjectDeltas[];
  baselineRoundCount: number;
  units: Units;
}

export function DeltaTable({
  deltas,
  baselineRoundCount,
  units,
}: DeltaTableProps): ReactElement {
  const subjectStyle = useSubjectStyle();
  const hasBaseline = baselineRoundCount >= MIN_BASELINE_ROUND_COUNT;
  const columnTitles = hasBaseline ? ['Usual', 'Last round'] : ['Last round'];
  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.header]}>
        <AppText role="heading" variant="heading" style={subjectStyle}>
          Change from
        </AppText>
        {columnTitles.map(title => (
          <View key={title} aria-hidden style={styles.cell}>
            <AppText variant="caption">{title}</AppText>
          </View>
        ))}
      </View>
      {deltas.map(subjectDeltas => (
        <DeltaRow
          key={subjectDeltas.subject}
          deltas={subjectDeltas}
          hasBaseline={hasBaseline}
          units={units}
        />
      ))}
      <AppText variant="caption" color="textMuted" style={styles.note}>
        {hasBaseline
          ? `Usual is your ${baselineRoundCount} Good rounds before this one. Grey is within your normal scatter.`
          : 'Changes stay grey until your baseline shows how much you normally vary.'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  header: { paddingBottom: spacing.sm },
  deltaRow: {
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceRaised,
  },
  subject: { flex: 3 },
  fullWidthSubject: { width: '100%' },
  cell: {
    flex: 2,
    // Without a minimum, a cell would stay on the line of a full-width subject.
    minWidth: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
  note: { marginTop: spacing.xs },
});
