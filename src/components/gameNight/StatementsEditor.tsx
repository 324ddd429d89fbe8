import { useTranslation } from 'react-i18next';

import { getPrompt } from '../../host-mode/turns';
import type { VotingGame } from '../../host-mode/types';
import { findStatementsProblem } from '../../host-mode/voting';
import { useHostDispatch } from '../../hooks/gameNight/useHostMode';
import { TextField } from '../TextField';
import { Stage } from './Stage';

const MAX_STATEMENT_LENGTH = 120;
const FIELD_KEYS = ['truth1', 'truth2', 'lie'] as const;

export function StatementsEditor({ game }: { game: VotingGame }) {
  const { t } = useTranslation('games');
  const dispatch = useHostDispatch();
  const hasDuplicate = findStatementsProblem(game.statements) === 'duplicate';
  const changeStatement = (changedIndex: number, text: string) =>
    dispatch({
      type: 'editStatements',
      statements: game.statements.map((statement, index) =>
        index === changedIndex ? text : statement,
      ),
    });

  return (
    <>
      <Stage isCompact caption={t('twoTruths.theme')} title={getPrompt(game).text} />
      {FIELD_KEYS.map((fieldKey, index) => (
        <TextField
          key={fieldKey}
          label={t(`twoTruths.${fieldKey}`)}
          error={hasDuplicate && fieldKey === 'lie' ? t('twoTruths.duplicate') : null}
          // A browser would otherwise suggest one player's lie to the next.
          autoComplete="off"
          maxLength={MAX_STATEMENT_LENGTH}
          returnKeyType="done"
          value={game.statements[index]}
          onChangeText={(text) => changeStatement(index, text)}
        />
      ))}
    </>
  );
}
