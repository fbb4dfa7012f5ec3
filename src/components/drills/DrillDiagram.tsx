import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { DrillId } from '../../coaching/drillCatalog';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { ELBOW_DIAGRAMS } from './diagrams/elbowDiagrams';
import { HEAD_DIAGRAMS } from './diagrams/headDiagrams';
import { RELEASE_DIAGRAMS } from './diagrams/releaseDiagrams';
import { RHYTHM_DIAGRAMS } from './diagrams/rhythmDiagrams';

const WIDTH = 320;
const HEIGHT = 180;

interface Diagram {
  /** What a screen reader announces. */
  description: string;
  /** SVG content in a box of `WIDTH` by `HEIGHT`. */
  drawing: ReactElement;
}

const DIAGRAMS: Record<DrillId, Diagram> = {
  ...ELBOW_DIAGRAMS,
  ...HEAD_DIAGRAMS,
  ...RHYTHM_DIAGRAMS,
  ...RELEASE_DIAGRAMS,
};

export function DrillDiagram({ drillId }: { drillId: DrillId }): ReactElement {
  const { description, drawing } = DIAGRAMS[drillId];
  return (
    <Card accessible role="img" aria-label={description} style={styles.card}>
      <View style={styles.frame}>
        <View style={styles.picture}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            {drawing}
          </Svg>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.sm },
  frame: { width: '100%', maxWidth: 380 },
  // A view of its own, because Yoga applies `aspectRatio` before `maxWidth`.
  picture: { aspectRatio: WIDTH / HEIGHT },
});
