import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { ChevronDown, ChevronUp } from '../../theme/icons';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';
import type { LicenseNotice } from './licenseNotices';

/** A row that expands to the full text of its notice. */
export function LicenseRow({
  notice,
}: {
  notice: LicenseNotice;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [notice]);
  const { name, version, license, text } = notice;
  const detail = version === undefined ? license : `${license} · ${version}`;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <View style={styles.row}>
      <Touchable
        label={`${name}, ${detail}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          title={name}
          detail={detail}
          accessory={<Chevron size={18} color={colors.textMuted} />}
        />
      </Touchable>
      {isExpanded && (
        <Card style={styles.text}>
          <AppText variant="detail" color="textMuted">
            {text}
          </AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: colors.surfaceRaised },
  text: { marginBottom: spacing.lg },
});
