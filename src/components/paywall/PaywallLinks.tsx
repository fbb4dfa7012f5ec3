import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Billing } from '../../hooks/paywall/useBilling';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export function PaywallLinks({ billing }: { billing: Billing }): ReactElement {
  const navigation = useNavigation();
  const links = [
    {
      label:
        billing.operation === 'restore' ? 'Restoring…' : 'Restore purchases',
      disabled: billing.operation !== null,
      onPress: billing.restore,
    },
    {
      label: 'Terms',
      onPress: () => navigation.navigate('Legal', { document: 'terms' }),
    },
    {
      label: 'Privacy',
      onPress: () => navigation.navigate('Legal', { document: 'privacy' }),
    },
  ];
  return (
    <View style={styles.row}>
      {links.map((link, index) => (
        <Touchable key={index} {...link} style={styles.link}>
          <AppText variant="label" color="accentLight">
            {link.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
  link: { justifyContent: 'center', paddingHorizontal: spacing.md },
});
