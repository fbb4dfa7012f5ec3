import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useElementSize } from '../../hooks/useElementSize';
import { drawPathOverlay } from '../../replay/drawing/drawComparison';
import { createFootage } from '../../replay/footage';
import { getSample } from '../../storage/sample';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ProPrompt } from '../ProPrompt';
import { PictureView } from '../replay/PictureView';
import { Screen } from '../Screen';

/** The sample's first and third darts stand for two rounds. */
const PREVIEW_DART_INDEXES = [0, 2];

/** Shows what Compare draws, with a way to the paywall. */
export function LockedComparison({
  onUnlock,
}: {
  onUnlock(): void;
}): ReactElement {
  const [size, onLayout] = useElementSize();
  const footage = useMemo(() => {
    const { round, motions, recording } = getSample();
    return createFootage({ ...round, motions }, recording, null);
  }, []);

  return (
    <Screen
      title="Compare"
      aside={<ProPrompt feature="compare" />}
      footer={<Button label="Unlock with PRO" onPress={onUnlock} />}
    >
      <Card style={styles.card}>
        <View
          accessible
          role="img"
          aria-label="Two arms and their hand paths, overlaid in two colours"
          onLayout={onLayout}
          style={styles.preview}
        >
          {size.width > 0 && (
            <PictureView
              draw={canvas =>
                drawPathOverlay(canvas, {
                  footages: [footage, footage],
                  dartIndexes: PREVIEW_DART_INDEXES,
                  offsetMs: 0,
                  size,
                })
              }
            />
          )}
        </View>
        <AppText variant="caption" color="textMuted" align="center">
          An example, from the sample round
        </AppText>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  preview: { flexGrow: 1, minHeight: 200 },
});
