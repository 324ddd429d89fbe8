import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HostSetup } from '../../components/gameNight/HostSetup';
import { RootHeader } from '../../components/RootHeader';
import { Text } from '../../components/Text';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { ScreenProps } from '../../navigation/types';

export function GameNightScreen({ navigation }: ScreenProps<'GameNight'>) {
  const { t } = useTranslation('gameNight');
  const isWide = useIsWideLayout();
  return (
    <HostSetup
      chatId={null}
      header={<RootHeader title={t('title')} />}
      onOpenGame={() => navigation.navigate('HostGame')}
    >
      <View>
        {!isWide && (
          <Text role="heading" variant="title">
            {t('title')}
          </Text>
        )}
        <Text variant="secondary" color="textMuted">
          {t('intro')}
        </Text>
      </View>
    </HostSetup>
  );
}
