import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useElementSize } from '../../hooks/useElementSize';
import { useRoundMedia } from '../../hooks/useRoundMedia';
import type { Round, Units } from '../../storage/schemas';
import { colors, spacing } from '../../theme';
import { RouteOff } from '../../theme/icons';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { DartBadge } from '../DartBadge';
import { Spinner } from '../Spinner';
import { HeatmapFigure } from './HeatmapFigure';

interface HeatmapCardProps {
  round: Round;
  units: Units;
}

export function HeatmapCard({ round, units }: HeatmapCardProps): ReactElement {
  const media = useRoundMedia(round);
  const [{ width }, onLayout] = useElementSize();
  const motions = media.status === 'loaded' ? media.motions : null;
  return (
    <Card>
      <View style={styles.header} onLayout={onLayout}>
        <AppText role="heading" variant="heading" style={styles.title}>
          Hand path
        </AppText>
        {motions && (
          <View aria-hidden style={styles.darts}>
            {round.darts.map(dart => (
              <DartBadge key={dart.index} dartNumber={dart.index} />
            ))}
          </View>
        )}
      </View>
      {media.status === 'loading' && (
        <Spinner label="Loading the hand paths" style={styles.loading} />
      )}
      {motions && (
        <HeatmapFigure
          round={round}
          motions={motions}
          width={width}
          units={units}
        />
      )}
      {media.status !== 'loading' && !motions && (
        <View style={styles.unavailable}>
          <RouteOff size={32} strokeWidth={1.75} color={colors.textMuted} />
          <AppText variant="detail" color="textMuted" align="center">
            The hand paths of this round could not be read. Its numbers below
            are not affected.
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  darts: { flexDirection: 'row', gap: spacing.xs },
  loading: { height: 220, justifyContent: 'center' },
  unavailable: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});
