import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Spinner } from '../Spinner';

export function RoundSpinner(): ReactElement {
  return (
    <Spinner label="Loading the round" size="large" style={styles.spinner} />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
});
