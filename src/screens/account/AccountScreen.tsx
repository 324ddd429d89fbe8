import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExportRow } from '../../components/account/ExportRow';
import { LegalLinks } from '../../components/account/LegalLinks';
import { ThemeRow } from '../../components/account/ThemeRow';
import { UsageCard } from '../../components/account/UsageCard';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RootHeader } from '../../components/RootHeader';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCurrentUser, useRefreshAccount } from '../../hooks/account/useCurrentUser';
import { useSignOut } from '../../hooks/account/useSignOut';
import type { ScreenProps } from '../../navigation/types';
import { requestConfirmation } from '../../stores/confirmationStore';
import { createStyles } from '../../theme';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const user = useCurrentUser();
  const refreshAccount = useRefreshAccount();
  const signOut = useSignOut();
  const freeDayCount = new Set(user.freeTimes.map(({ day }) => day)).size;
  const notSet = t('account.notSet');

  const confirmSignOut = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) signOut.mutate();
  };

  return (
    <Screen
      header={<RootHeader title={t('account.title')} />}
      padded={false}
      onRefresh={refreshAccount}
    >
      <Touchable
        aria-label={t('profile.edit')}
        onPress={() => navigation.navigate('EditProfile')}
        style={styles.profile}
      >
        <Avatar person={user} size={64} />
        <View style={styles.profileTexts}>
          <Text variant="title" numberOfLines={1}>
            {user.displayName}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={1}>
            {user.email}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Touchable>
      <UsageCard onOpenPlans={() => navigation.navigate('Upgrade')} />

      <SectionLabel inset>{t('account.suggestions')}</SectionLabel>
      <ListRow
        chevron
        divider
        icon="heart-outline"
        title={t('interests.title')}
        value={
          user.interests.length > 0
            ? t('interests.count', { count: user.interests.length })
            : notSet
        }
        onPress={() => navigation.navigate('EditInterests')}
      />
      <ListRow
        chevron
        divider
        icon="time-outline"
        title={t('freeTimes.title')}
        value={freeDayCount > 0 ? t('freeTimes.count', { count: freeDayCount }) : notSet}
        onPress={() => navigation.navigate('EditFreeTimes')}
      />
      <ListRow
        chevron
        divider
        icon="location-outline"
        title={t('city.title')}
        value={user.homeCity ?? notSet}
        onPress={() => navigation.navigate('EditCity')}
      />

      <SectionLabel inset>{t('account.app')}</SectionLabel>
      <ListRow
        chevron
        divider
        icon="notifications-outline"
        title={t('account.notifications')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <ThemeRow />

      <SectionLabel inset>{t('account.privacy')}</SectionLabel>
      <ListRow
        chevron
        divider
        icon="finger-print"
        title={t('passkeys.title')}
        onPress={() => navigation.navigate('Passkeys')}
      />
      <ListRow
        chevron
        divider
        icon="phone-portrait-outline"
        title={t('devices.title')}
        onPress={() => navigation.navigate('Devices')}
      />
      <ListRow
        chevron
        divider
        icon="ban-outline"
        title={t('account.blocked')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      <ExportRow />
      <ListRow
        divider
        icon="log-out-outline"
        title={t('signOut.action')}
        disabled={signOut.isPending}
        onPress={confirmSignOut}
      />
      <ListRow
        destructive
        divider
        icon="trash-outline"
        title={t('deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />

      <View style={styles.footer}>
        <Text variant="caption" color="textMuted" align="center">
          {t('account.disclaimer')}
        </Text>
        <LegalLinks />
        <Text variant="caption" color="textMuted" align="center">
          {t('account.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 20,
  },
  profileTexts: { flex: 1 },
  footer: { gap: spacing.md, padding: spacing.xl },
}));
