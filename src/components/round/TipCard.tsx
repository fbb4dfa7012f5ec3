import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { Lightbulb, RefreshCw } from '../../theme/icons';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Touchable } from '../Touchable';

interface TipCardProps {
  heading: string;
  tips: readonly string[];
}

/** Shows one of `tips` at a time. */
export function TipCard({ heading, tips }: TipCardProps): ReactElement {
  const [skipCount, setSkipCount] = useState(0);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Lightbulb size={16} color={colors.warning} />
        <AppText variant="overline" color="textMuted" style={styles.heading}>
          {heading}
        </AppText>
        <Touchable
          label="Next tip"
          onPress={() => setSkipCount(skipCount + 1)}
          style={styles.row}
        >
          <RefreshCw size={14} color={colors.accentLight} />
          <AppText variant="label" color="accentLight">
            Next tip
          </AppText>
        </Touchable>
      </View>
      <AppText accessibilityLiveRegion="polite">
        {tips[skipCount % tips.length]}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm - 2 },
  heading: { flex: 1 },
});
