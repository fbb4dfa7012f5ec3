import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Screen } from '../components/Screen';
import type { RootScreenProps } from '../navigation/routes';
import { LEGAL_DOCUMENTS } from '../subscription/legalDocuments';
import { spacing } from '../theme';

export function LegalScreen({ route }: RootScreenProps<'Legal'>): ReactElement {
  const { title, summary, sections } = LEGAL_DOCUMENTS[route.params.document];
  return (
    <Screen title={title}>
      <AppText variant="headline">{summary}</AppText>
      {sections.map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="heading">
            {heading}
          </AppText>
          <AppText color="textMuted">{body}</AppText>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginTop: spacing.sm },
});
