import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { SAMPLE_ID } from '../../storage/sample';
import { spacing } from '../../theme';
import { CirclePlay } from '../../theme/icons';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { HandPathsArt } from '../HandPathsArt';

export function EmptyHome(): ReactElement {
  const navigation = useNavigation();
  const isLandscape = useIsPhoneLandscape();
  return (
    <Card style={styles.card}>
      <HandPathsArt height={isLandscape ? 64 : 112} />
      <View style={styles.text}>
        <AppText role="heading" variant="headline" align="center">
          No rounds yet
        </AppText>
        <AppText color="textMuted" align="center">
          Prop up your phone and throw three darts to see how alike they are.
        </AppText>
        <Button
          variant="link"
          icon={CirclePlay}
          label="Open the sample round"
          onPress={() =>
            navigation.navigate('RoundDetail', { roundId: SAMPLE_ID })
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  text: { alignSelf: 'center', maxWidth: 300, gap: spacing.sm },
});
