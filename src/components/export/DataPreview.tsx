import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { HandPathsArt } from '../HandPathsArt';

export function DataPreview(): ReactElement {
  return (
    <Card style={styles.card}>
      <HandPathsArt height={96} />
      <AppText color="textMuted" align="center">
        A ZIP of three JSON files, for you or your coach. It holds no video.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
