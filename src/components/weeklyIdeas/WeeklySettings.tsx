import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useUsageQuery } from '../../hooks/account/useUsage';
import { useFriendsQuery } from '../../hooks/friends/useFriends';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles } from '../../theme';
import { ListRow } from '../ListRow';
import { SectionLabel } from '../SectionLabel';

/** Links to everything that decides which ideas the user gets. */
export function WeeklySettings() {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { freeTimes, interests, homeCity, tier } = useCurrentUser();
  const friends = useFriendsQuery().data?.friends;
  const ideaLimit = useUsageQuery().data?.weeklyIdeas.limit;
  const formatCount = ({ length }: unknown[]) => (length > 0 ? `${length}` : t('weekly.missing'));
  const canUpgrade = tier !== 'pro';

  const rows = [
    {
      route: 'Friends',
      icon: 'people-outline',
      label: 'friends',
      value: friends && formatCount(friends),
    },
    {
      route: 'EditFreeTimes',
      icon: 'time-outline',
      label: 'freeTimes',
      value: formatCount(freeTimes),
    },
    {
      route: 'EditInterests',
      icon: 'heart-outline',
      label: 'interests',
      value: formatCount(interests),
    },
    {
      route: 'EditCity',
      icon: 'home-outline',
      label: 'homeCity',
      value: homeCity ?? t('weekly.missing'),
    },
  ] as const;

  return (
    <View style={styles.section}>
      <SectionLabel inset>{t('weekly.setup')}</SectionLabel>
      {rows.map(({ route, icon, label, value }) => (
        <ListRow
          key={route}
          icon={icon}
          title={t(`weekly.${label}`)}
          value={value}
          chevron
          divider
          onPress={() => navigation.navigate(route)}
        />
      ))}
      {ideaLimit ? (
        <ListRow
          icon="bulb-outline"
          title={t('weekly.limit', { count: ideaLimit })}
          value={canUpgrade ? t('weekly.upgrade') : undefined}
          chevron={canUpgrade}
          onPress={canUpgrade ? () => navigation.navigate('Upgrade') : undefined}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ section: { paddingBottom: spacing.lg } }));
