import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { isAwaitingAnswer, isUpcoming } from '../../hooks/plans/planState';
import { usePlansQuery } from '../../hooks/plans/usePlanQueries';
import { useWeeklyIdeasQuery } from '../../hooks/weeklyIdeas/useWeeklyIdeas';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles, type IconName, type Tint } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { formatAttendance, formatShortPlanTime } from './planText';

const MAX_PLAN_TILE_COUNT = 4;

interface Tile {
  id: string;
  icon: IconName;
  tint: Tint;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** The next plans and an open weekly idea, above the list of chats. */
export function UpNextTiles() {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const plans = usePlansQuery().data ?? [];
  const idea = useWeeklyIdeasQuery().data?.ideas.find(
    ({ myAnswer, isMatch, planId }) => myAnswer === null || (isMatch && planId === null),
  );

  const tiles = plans
    .filter(isUpcoming)
    .slice(0, MAX_PLAN_TILE_COUNT)
    .map((plan): Tile => {
      const isInvitation = isAwaitingAnswer(plan);
      const status = isInvitation ? t('upNext.invited') : formatAttendance(plan);
      return {
        id: plan.id,
        icon: isInvitation ? 'mail-open-outline' : 'calendar-outline',
        tint: isInvitation ? 'rose' : 'amber',
        title: plan.title,
        subtitle: `${formatShortPlanTime(plan)} · ${status}`,
        onPress: () => navigation.navigate('Plan', { planId: plan.id }),
      };
    });
  if (idea) {
    // Two tiles show without scrolling, so the idea goes second.
    tiles.splice(1, 0, {
      id: idea.id,
      icon: 'bulb-outline',
      tint: 'sage',
      title: t(`categories.${idea.place.category}.withFriend`, { name: idea.friend.displayName }),
      subtitle: t(idea.isMatch ? 'weekly.match' : 'upNext.idea'),
      onPress: () => navigation.navigate('Plans', { tab: 'weekly' }),
    });
  }
  if (tiles.length === 0) return null;

  return (
    <View>
      <SectionLabel style={styles.label}>{t('upNext.title')}</SectionLabel>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
      >
        {tiles.map(({ id, icon, tint, title, subtitle, onPress }) => (
          <Card key={id} tint={tint} onPress={onPress} style={styles.tile}>
            <Icon name={icon} size={20} color="onTint" />
            <View>
              <Text color="onTint" weight="semibold" numberOfLines={1}>
                {title}
              </Text>
              <Text variant="caption" color="onTint" numberOfLines={1}>
                {subtitle}
              </Text>
            </View>
          </Card>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  label: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  tiles: { flexGrow: 1, gap: 10, paddingHorizontal: spacing.lg },
  tile: {
    flexGrow: 1,
    minWidth: 164,
    maxWidth: 280,
    minHeight: 100,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
  },
}));
