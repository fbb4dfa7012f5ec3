import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useElementSize } from '../../hooks/useElementSize';
import { spacing } from '../../theme';
import { HandPathsArt } from '../HandPathsArt';

const MIN_HEIGHT = 48;
const MAX_HEIGHT = 132;

/** The brand picture, in the height that the content leaves free. Without enough, it is left out. */
export function PaywallArt(): ReactElement {
  const [{ height }, onLayout] = useElementSize();
  return (
    <View style={styles.area} onLayout={onLayout}>
      {height >= MIN_HEIGHT && (
        <View style={styles.art}>
          <HandPathsArt height={Math.min(height, MAX_HEIGHT)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the gap below, so that an empty area takes no height.
  area: { flexGrow: 1, justifyContent: 'center', marginBottom: -spacing.md },
  art: { position: 'absolute', left: 0, right: 0 },
});
