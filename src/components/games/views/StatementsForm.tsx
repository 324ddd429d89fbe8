import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GameViews } from '../../../api/games';
import { areStatementsValid, EMPTY_STATEMENTS } from '../../../host-mode/statements';
import { useGameSession } from '../../../hooks/games/useGameSession';
import { useSubmitBeforeDeadline } from '../../../hooks/games/useSubmitBeforeDeadline';
import { Button } from '../../Button';
import { PromptHeading } from '../round/PromptHeading';
import { RoundScreen } from '../round/RoundScreen';
import { StatementFields } from './StatementFields';

export function StatementsForm({ view }: { view: GameViews['twotruths'] }) {
  const { t } = useTranslation('games');
  const { canAct, pendingAction, submitAction } = useGameSession();
  const [statements, setStatements] = useState(EMPTY_STATEMENTS);
  const draft = areStatementsValid(statements) ? { statements } : null;
  useSubmitBeforeDeadline(draft);

  const submitDraft = () => {
    if (canAct && draft) submitAction(draft);
  };

  return (
    <RoundScreen
      controls={
        <Button
          label={t('round.lockIn')}
          disabled={!canAct || !draft}
          loading={!!pendingAction}
          onPress={submitDraft}
        />
      }
    >
      <PromptHeading tint="coral" caption={t('twoTruths.theme')} text={view.theme} />
      <StatementFields
        statements={statements}
        maxLength={view.maxLength}
        onChange={setStatements}
        onSubmit={submitDraft}
      />
    </RoundScreen>
  );
}
