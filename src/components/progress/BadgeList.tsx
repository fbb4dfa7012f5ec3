import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BADGE_TEXT } from '../../coaching/badges';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppSelector } from '../../hooks/useStore';
import {
  BADGE_IDS,
  type Badge,
  type BadgeId,
} from '../../storage/coachingRecords';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Touchable } from '../Touchable';
import { BadgeMedal } from './BadgeMedal';
import { SectionHeading } from './SectionHeading';

function describeStatus(badge: Badge | undefined): string {
  return badge
    ? `Earned on ${moment(badge.earnedAt).format('D MMMM YYYY')}`
    : 'Not earned yet';
}

/** The seven badges, and the rule and status of the selected one: at first, the next to earn. */
export function BadgeList(): ReactElement {
  const badges = useAppSelector(state => state.coaching.badges);
  const [tappedId, setTappedId] = useState<BadgeId>();
  const width = useIsLargeText() ? '50%' : '25%';
  const findBadge = (id: BadgeId): Badge | undefined =>
    badges.find(badge => badge.id === id);
  const selectedId =
    tappedId ?? BADGE_IDS.find(id => !findBadge(id)) ?? BADGE_IDS[0];
  return (
    <>
      <SectionHeading
        title="Badges"
        detail={`${badges.length} of ${BADGE_IDS.length}`}
      />
      <Card style={styles.card}>
        <View style={styles.grid}>
          {BADGE_IDS.map(id => {
            const { title, detail } = BADGE_TEXT[id];
            const badge = findBadge(id);
            return (
              <Touchable
                key={id}
                label={`${title} badge. ${detail} ${describeStatus(badge)}`}
                onPress={() => setTappedId(id)}
                style={[
                  styles.badge,
                  { width },
                  id === selectedId && styles.selected,
                ]}
              >
                <BadgeMedal
                  badgeId={id}
                  isEarned={badge !== undefined}
                  size={52}
                />
                <AppText
                  variant="caption"
                  color={badge ? 'text' : 'textMuted'}
                  align="center"
                >
                  {title}
                </AppText>
              </Touchable>
            );
          })}
        </View>
        <View style={styles.description}>
          <AppText variant="label">{BADGE_TEXT[selectedId].detail}</AppText>
          <AppText variant="detail" color="textMuted">
            {describeStatus(findBadge(selectedId))}
          </AppText>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  badge: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.background },
  description: {
    marginHorizontal: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceRaised,
  },
});
