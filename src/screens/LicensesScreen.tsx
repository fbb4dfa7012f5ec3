import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { Screen } from '../components/Screen';
import { LICENSE_NOTICES } from '../components/settings/licenseNotices';
import { LicenseRow } from '../components/settings/LicenseRow';
import { spacing } from '../theme';

export function LicensesScreen(): ReactElement {
  return (
    <Screen title="Licences" layout="fill">
      <FlashList
        data={LICENSE_NOTICES}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <AppText color="textMuted" style={styles.introduction}>
            Throwprint is built with these models, fonts and libraries.
          </AppText>
        }
        renderItem={({ item }) => <LicenseRow notice={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  introduction: { paddingBottom: spacing.lg },
});
