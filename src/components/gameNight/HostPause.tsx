import { useTranslation } from 'react-i18next';

import type { HostGame } from '../../host-mode/types';
import { useHostDispatch } from '../../hooks/gameNight/useHostMode';
import { requestConfirmation } from '../../stores/confirmationStore';
import { Button } from '../Button';
import { FooterButtons } from '../games/FooterButtons';
import { ScoreStrip } from '../games/scoreboard/ScoreStrip';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';
import { Text } from '../Text';
import { formatHostProgress, getHostGameName } from './catalog';
import { RulesStage } from './RulesStage';

export function HostPause({ game }: { game: HostGame }) {
  const { t } = useTranslation(['gameNight', 'games']);
  const dispatch = useHostDispatch();

  const confirmEnd = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('games:menu.endTitle'),
      message: t('controls.endMessage'),
      confirmLabel: t('controls.end'),
      destructive: true,
    });
    if (isConfirmed) dispatch({ type: 'finish' });
  };

  return (
    <Screen
      header={
        <StackHeader
          title={getHostGameName(game.type)}
          subtitle={formatHostProgress(game)}
          backIcon="down"
        />
      }
      hideOfflineBanner
      footer={
        <FooterButtons>
          <Button
            label={t('controls.resume')}
            icon="play"
            onPress={() => dispatch({ type: 'resume' })}
          />
          <Button label={t('controls.end')} variant="secondary" onPress={() => void confirmEnd()} />
        </FooterButtons>
      }
    >
      <RulesStage game={game} title={t('paused.title')} icon="pause-circle-outline" />
      <ScoreStrip players={game.players} />
      <Text variant="caption" color="textMuted" align="center">
        {t('paused.message')}
      </Text>
    </Screen>
  );
}
