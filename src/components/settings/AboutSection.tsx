import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import packageJson from '../../../package.json';
import { AppText } from '../AppText';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

export function AboutSection(): ReactElement {
  const navigation = useNavigation();
  return (
    <Section title="About">
      <ListCard>
        <ListRow
          title="Privacy"
          detail="Everything stays on this phone"
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          title="Terms"
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <ListRow
          title="Licences"
          onPress={() => navigation.navigate('Licenses')}
        />
        <ListRow
          title="Version"
          accessory={<AppText color="textMuted">{packageJson.version}</AppText>}
        />
      </ListCard>
    </Section>
  );
}
