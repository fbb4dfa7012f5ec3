import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MAX_CONTENT_WIDTH, spacing } from '../theme';
import { AppText } from './AppText';

const ANIMATION_DURATION_MS = 200;

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  /** Fires after the closing animation. iOS cannot present another sheet before it. */
  onHidden?(): void;
  children: ReactNode;
}

/** A panel that slides up over the screen, for a question or a short form. */
export function Sheet({
  isVisible,
  title,
  onClose,
  onHidden,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const durationMs = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
  return (
    <Modal
      isVisible={isVisible}
      // The backdrop follows a rotation, and covers the bars that Android's window height can exclude.
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      customBackdrop={
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          style={styles.backdrop}
        />
      }
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      aria-label={title}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.container, { marginTop: insets.top + spacing.xl }]}
      >
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="headline">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: 'black' },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: spacing.lg,
    borderTopRightRadius: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xl },
});
