import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  drawPathOverlay,
  drawSideBySide,
} from '../../replay/drawing/drawComparison';
import { createFootage } from '../../replay/footage';
import { getSample } from '../../storage/sample';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ProPrompt } from '../ProPrompt';
import { PictureCanvas } from '../replay/PictureCanvas';
import { Screen } from '../Screen';

/** The sample's first and third darts stand for two rounds. */
const DART_INDEXES = [0, 2];
const FRAMES = DART_INDEXES.map(dartIndex => ({
  dartIndex,
  offsetMs: 0,
  image: null,
}));

/** Shows what Compare draws, with a way to the paywall. */
export function LockedComparison({
  onUnlock,
}: {
  onUnlock(): void;
}): ReactElement {
  const footages = useMemo(() => {
    const { round, motions, recording } = getSample();
    const footage = createFootage({ ...round, motions }, recording, null);
    return [footage, footage];
  }, []);

  return (
    <Screen
      title="Compare"
      layout="centered"
      aside={<ProPrompt feature="compare" />}
      footer={<Button label="Unlock with PRO" onPress={onUnlock} />}
    >
      <PictureCanvas
        label="Two skeletons side by side at the release"
        style={styles.picture}
        draw={(canvas, size) =>
          drawSideBySide(canvas, { footages, frames: FRAMES, size })
        }
      />
      <Card style={styles.card}>
        <PictureCanvas
          label="Two arms and their hand paths, overlaid in two colours"
          style={styles.picture}
          draw={(canvas, size) =>
            drawPathOverlay(canvas, {
              footages,
              dartIndexes: DART_INDEXES,
              offsetMs: 0,
              size,
            })
          }
        />
        <AppText variant="caption" color="textMuted" align="center">
          An example, from the sample round
        </AppText>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingTop: 0 },
  picture: { flexGrow: 1, minHeight: 124 },
});
