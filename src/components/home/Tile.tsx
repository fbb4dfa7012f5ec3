import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { cardStyles } from '../Card';
import { Touchable } from '../Touchable';

/** Two tiles fit side by side on the narrowest phone, and stack when the text is enlarged. */
const MIN_WIDTH = 136;

interface TileProps {
  heading: string;
  /** What a screen reader announces after the heading. */
  summary: string;
  onPress(): void;
  children: ReactNode;
}

export function Tile({
  heading,
  summary,
  onPress,
  children,
}: TileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      label={`${heading}: ${summary}`}
      onPress={onPress}
      style={[
        cardStyles.card,
        styles.tile,
        { flexBasis: MIN_WIDTH * fontScale },
      ]}
    >
      <AppText variant="overline" color="textMuted">
        {heading}
      </AppText>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, paddingRight: spacing.sm },
});
