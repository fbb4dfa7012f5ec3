import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { spacing } from '../../theme';
import { X } from '../../theme/icons';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';

interface PaywallFrameProps {
  /** The buttons and their terms. They are pinned only where that leaves room for the content. */
  actions?: ReactNode;
  /** What the actions apply to. In landscape, both form a second column. */
  choices?: ReactNode;
  /** What can wait until the player scrolls. It comes last. */
  details?: ReactNode;
  children: ReactNode;
}

export function PaywallFrame({
  actions,
  choices,
  details,
  children,
}: PaywallFrameProps): ReactElement {
  const navigation = useNavigation();
  const isLandscape = useIsPhoneLandscape();
  const isLargeText = useIsLargeText();
  const hasColumns = isLandscape && !isLargeText && Boolean(actions);
  const areActionsPinned = !hasColumns && !isLargeText;
  return (
    <Screen
      variant="plain"
      actions={
        <IconButton
          icon={X}
          label="Close"
          onPress={() => navigation.goBack()}
        />
      }
      footer={areActionsPinned && actions}
    >
      <View style={[styles.body, hasColumns && styles.row]}>
        <View style={[styles.body, hasColumns && styles.column]}>
          {children}
        </View>
        <View style={[styles.choices, hasColumns && styles.column]}>
          {choices}
          {!areActionsPinned && actions}
          {details}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.xl },
  column: { flexBasis: 0, flexGrow: 1, justifyContent: 'center' },
  choices: { gap: spacing.sm },
});
