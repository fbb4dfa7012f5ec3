import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';
import { TapGuard } from './TapGuard';

/** How much room the game has. `compact` is a small phone or large text, and `wide` a phone in landscape. */
export type GameViewport = 'regular' | 'compact' | 'wide';

interface GameLayoutProps {
  viewport: GameViewport;
  display: ReactNode;
  controls: ReactNode;
  /** The controls' share of the spare height, where the display's is 1. */
  controlsGrowth: number;
}

/** The scores above the controls, or beside them in landscape. It scrolls only when large text leaves no room. */
export function GameLayout({
  viewport,
  display,
  controls,
  controlsGrowth,
}: GameLayoutProps): ReactElement {
  const isWide = viewport === 'wide';
  const gap = viewport === 'regular' ? spacing.sm : spacing.xs;
  const getPanelStyle = (flexGrow: number): ViewStyle =>
    isWide ? { flex: 1, gap } : { flexGrow, gap };
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <TapGuard style={[styles.panels, isWide ? styles.wide : { gap }]}>
        <View style={getPanelStyle(1)}>{display}</View>
        <View style={getPanelStyle(controlsGrowth)}>{controls}</View>
      </TapGuard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  panels: { flexGrow: 1 },
  wide: { flexDirection: 'row', gap: spacing.md },
});
