import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { noticeDismissed } from '../store/noticeSlice';
import { spacing } from '../theme';
import { CircleAlert } from '../theme/icons';
import { Banner } from './Banner';
import { Touchable } from './Touchable';

const DISPLAY_DURATION_MS = 8000;

/** Shows the current notice over every screen. */
export function NoticeToast(): ReactElement | null {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => state.notice);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(notice.title);
    const timer = setTimeout(
      () => dispatch(noticeDismissed()),
      DISPLAY_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, notice]);

  if (!notice) {
    return null;
  }
  const position = {
    top: insets.top + spacing.sm,
    left: insets.left + spacing.lg,
    right: insets.right + spacing.lg,
  };
  return (
    <View style={[styles.toast, position]}>
      <Touchable
        label={`${notice.title}. ${notice.message} Dismiss`}
        onPress={() => dispatch(noticeDismissed())}
      >
        <Banner {...notice} tone={notice.tone ?? 'error'} icon={CircleAlert} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute' },
});
