import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferencesStore } from '../../stores/preferencesStore';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

const OPTIONS = [
  { preference: 'system', icon: 'phone-portrait-outline' },
  { preference: 'light', icon: 'sunny-outline' },
  { preference: 'dark', icon: 'moon-outline' },
] as const;

export function ThemeRow() {
  const { t } = useTranslation('account');
  const { themePreference, setThemePreference } = usePreferencesStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        chevron
        divider
        icon="contrast-outline"
        title={t('theme.title')}
        value={t(`theme.${themePreference}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        caption={t('theme.title')}
        padded={false}
      >
        {OPTIONS.map(({ preference, icon }) => (
          <ListRow
            key={preference}
            role="radio"
            icon={icon}
            title={t(`theme.${preference}`)}
            checked={preference === themePreference}
            onPress={() => {
              setThemePreference(preference);
              setIsSheetOpen(false);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
