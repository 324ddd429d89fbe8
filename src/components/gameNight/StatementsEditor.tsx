import { useTranslation } from 'react-i18next';

import { getPrompt } from '../../host-mode/turns';
import type { VotingGame } from '../../host-mode/types';
import { useHostDispatch } from '../../hooks/gameNight/useHostMode';
import { PromptHeading } from '../games/round/PromptHeading';
import { StatementFields } from '../games/views/StatementFields';

const MAX_STATEMENT_LENGTH = 120;

export function StatementsEditor({ game }: { game: VotingGame }) {
  const { t } = useTranslation('games');
  const dispatch = useHostDispatch();
  return (
    <>
      <PromptHeading tint="coral" caption={t('twoTruths.theme')} text={getPrompt(game).text} />
      <StatementFields
        statements={game.statements}
        maxLength={MAX_STATEMENT_LENGTH}
        onChange={(statements) => dispatch({ type: 'editStatements', statements })}
        onSubmit={() => dispatch({ type: 'continue' })}
      />
    </>
  );
}
