import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';

interface SectionHeadingProps {
  title: string;
  detail?: string;
}

export function SectionHeading({
  title,
  detail,
}: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="detail" color="textMuted">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginTop: spacing.md,
  },
});
