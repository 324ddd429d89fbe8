import { useTranslation } from 'react-i18next';

import { areStatementsValid } from '../../host-mode/statements';
import { getPrompt, isLastTurn } from '../../host-mode/turns';
import type { HostGame } from '../../host-mode/types';
import { useHostDispatch } from '../../hooks/gameNight/useHostMode';
import { useStartTrivia } from '../../hooks/gameNight/useSpokenAnswer';
import { Button } from '../Button';
import { Text } from '../Text';
import { AnswerListener, MicrophoneStatus } from './AnswerListener';
import { CharadesControls } from './CharadesTurn';

/** What moves the game on from its current phase, other than a handover. */
export function TurnControls({ game }: { game: HostGame }) {
  const { t } = useTranslation(['gameNight', 'games']);
  const dispatch = useHostDispatch();
  const startTrivia = useStartTrivia();
  const continueGame = () => dispatch({ type: 'continue' });

  switch (game.phase) {
    case 'rules':
      if (game.type !== 'trivia') return <Button label={t('rules.start')} onPress={continueGame} />;
      return (
        <>
          <Text variant="caption" color="textMuted" align="center">
            {t('rules.microphone')}
          </Text>
          <Button label={t('rules.start')} onPress={startTrivia} />
        </>
      );
    case 'reading':
      if (game.type === 'trivia') return <MicrophoneStatus text={t('trivia.reading')} />;
      return <Button label={t('controls.startVoting')} onPress={continueGame} />;
    case 'answering':
      return <AnswerListener options={getPrompt(game).options} />;
    case 'confirming': {
      const answer = getPrompt(game).options[game.selectedIndex ?? 0];
      return <Button label={t('trivia.lockIn', { answer })} onPress={continueGame} />;
    }
    case 'writing':
      return (
        <Button
          label={t('voting.statementsDone')}
          disabled={!areStatementsValid(game.statements)}
          onPress={continueGame}
        />
      );
    case 'acting':
      return <CharadesControls />;
    case 'reveal':
      return (
        <Button
          label={t(isLastTurn(game) ? 'controls.showPodium' : 'games:round.next')}
          onPress={continueGame}
        />
      );
    default:
      return null;
  }
}
