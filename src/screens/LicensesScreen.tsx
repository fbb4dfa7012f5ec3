import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import {
  LICENSE_NOTICES,
  type LicenseNotice,
} from '../components/settings/licenseNotices';
import { Sheet } from '../components/Sheet';
import { colors, spacing } from '../theme';

function formatNoticeDetail({ version, license }: LicenseNotice): string {
  return version === undefined ? license : `${license} · ${version}`;
}

function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

export function LicensesScreen(): ReactElement {
  // The notice outlives `isVisible`, so the sheet keeps its text while it closes.
  const [notice, setNotice] = useState(LICENSE_NOTICES[0]);
  const [isVisible, setIsVisible] = useState(false);
  const closeSheet = (): void => setIsVisible(false);

  return (
    <Screen title="Licences" layout="fill">
      <FlashList
        data={LICENSE_NOTICES}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <AppText color="textMuted" style={styles.introduction}>
            Throwprint is built with these open-source models, fonts and
            libraries.
          </AppText>
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            detail={formatNoticeDetail(item)}
            onPress={() => {
              setNotice(item);
              setIsVisible(true);
            }}
          />
        )}
      />
      <Sheet isVisible={isVisible} title={notice.name} onClose={closeSheet}>
        <AppText variant="detail" color="textMuted">
          {notice.text}
        </AppText>
        <Button label="Done" variant="secondary" onPress={closeSheet} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  introduction: { paddingBottom: spacing.sm },
  divider: { height: 1, backgroundColor: colors.surfaceRaised },
});
