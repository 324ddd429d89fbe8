import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { PushStatusCard } from '../../components/push/PushStatusCard';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import {
  useChangeNotificationCategory,
  useNotificationSettingsQuery,
  type NotificationCategory,
} from '../../hooks/push/useNotificationSettings';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles, type IconName } from '../../theme';

const CATEGORY_ROWS: { category: NotificationCategory; icon: IconName }[] = [
  { category: 'messages', icon: 'chatbubble-outline' },
  { category: 'mentions', icon: 'at-outline' },
  { category: 'requests', icon: 'person-add-outline' },
  { category: 'games', icon: 'game-controller-outline' },
  { category: 'plans', icon: 'calendar-outline' },
  { category: 'weeklyIdeas', icon: 'bulb-outline' },
  { category: 'gifts', icon: 'gift-outline' },
];

export function NotificationSettingsScreen() {
  const { t } = useTranslation('push');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const settingsQuery = useNotificationSettingsQuery();
  const changeCategory = useChangeNotificationCategory();

  return (
    <Screen header={<StackHeader title={t('title')} />} padded={false}>
      <QueryState query={settingsQuery}>
        {({ isAvailable, disabledCategories }) => (
          <>
            <PushStatusCard isAvailable={isAvailable} />
            <SectionLabel inset>{t('categoriesLabel')}</SectionLabel>
            {CATEGORY_ROWS.map(({ category, icon }) => (
              <ListRow
                key={category}
                divider
                icon={icon}
                title={t(`categories.${category}.title`)}
                subtitle={t(`categories.${category}.description`)}
                trailing={
                  <Toggle
                    label={t(`categories.${category}.title`)}
                    value={!disabledCategories.includes(category)}
                    disabled={!isOnline}
                    onChange={(isEnabled) => changeCategory.mutate({ category, isEnabled })}
                  />
                }
              />
            ))}
            <Text variant="caption" color="textMuted" style={styles.note}>
              {t('privacyNote')}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({ note: { padding: spacing.lg } }));
