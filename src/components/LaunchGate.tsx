import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppDispatch } from '../hooks/useStore';
import { NewerSchemaError } from '../storage/schemaVersion';
import { launchApp, removeOrphanFiles } from '../store/launchThunks';
import { colors, spacing } from '../theme';
import { CircleArrowUp, DatabaseZap } from '../theme/icons';
import { Button } from './Button';
import { HandPathsArt } from './HandPathsArt';
import { Spinner } from './Spinner';
import { StateMessage } from './StateMessage';

/** A shorter launch shows only the background, so that nothing flashes. */
const LOADING_DELAY_MS = 300;

type LaunchStatus = 'loading' | 'ready' | 'newerSchema' | 'failed';

/** Shows its children once the stored data is loaded. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<LaunchStatus>('loading');

  const startLaunch = useCallback(() => {
    setStatus('loading');
    dispatch(launchApp()).then(
      () => {
        setStatus('ready');
        dispatch(removeOrphanFiles());
      },
      error =>
        setStatus(error instanceof NewerSchemaError ? 'newerSchema' : 'failed'),
    );
  }, [dispatch]);

  useEffect(startLaunch, [startLaunch]);

  if (status === 'ready') {
    return children;
  }
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        {status === 'loading' && (
          <Animated.View
            entering={FadeIn.delay(LOADING_DELAY_MS)}
            style={styles.loading}
          >
            <HandPathsArt height={88} />
            <Spinner label="Opening your rounds" color="textMuted" />
          </Animated.View>
        )}
        {status === 'newerSchema' && (
          <StateMessage
            icon={CircleArrowUp}
            title="Update Throwprint"
            message="Your rounds were saved by a newer version. They are safe, and will open once you update the app."
          />
        )}
        {status === 'failed' && (
          <StateMessage
            icon={DatabaseZap}
            iconColor="error"
            title="Your data did not open"
            message="Nothing has been changed. Check that your phone has free space, then try again."
          >
            <Button
              label="Try again"
              onPress={startLaunch}
              style={styles.retry}
            />
          </StateMessage>
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.lg },
  loading: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  retry: { minWidth: 200 },
});
