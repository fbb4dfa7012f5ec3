import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export const GUARD_DURATION_MS = 500;

/** Ignores touches just after it appears, so that a double tap on the previous control cannot press one inside it. */
export function TapGuard({ style, ...viewProps }: ViewProps): ReactElement {
  const [isGuarding, setIsGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarding(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View {...viewProps} style={[style, isGuarding && styles.inert]} />;
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
