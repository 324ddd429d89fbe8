import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { HostPause } from '../../components/gameNight/HostPause';
import { HostPlay } from '../../components/gameNight/HostPlay';
import { HostResults } from '../../components/gameNight/HostResults';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { HostGame } from '../../host-mode/types';
import { useHostGameClock } from '../../hooks/gameNight/useHostGameClock';
import { useHostAccount, useIsHostStoreLoaded } from '../../hooks/gameNight/useHostMode';
import type { ScreenProps } from '../../navigation/types';

export function HostGameScreen({ navigation }: ScreenProps<'HostGame'>) {
  const { t } = useTranslation('gameNight');
  const isLoaded = useIsHostStoreLoaded();
  const game = useHostAccount((account) => account.game);

  if (isLoaded && game) return <LoadedHostGame game={game} />;
  return (
    <Screen header={<StackHeader title={t('title')} backIcon="close" />} hideOfflineBanner>
      {isLoaded && (
        <EmptyState
          icon="dice-outline"
          tint="amber"
          title={t('noGame.title')}
          message={t('noGame.message')}
          action={{ label: t('noGame.action'), onPress: () => navigation.popTo('GameNight') }}
        />
      )}
    </Screen>
  );
}

function LoadedHostGame({ game }: { game: HostGame }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useHostGameClock(game);

  if (game.phase === 'finished') return <HostResults game={game} />;
  // Unmounting the game also hides its secrets, silences the host and closes the microphone.
  return game.isPaused ? <HostPause game={game} /> : <HostPlay game={game} />;
}
