import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { GameViews } from '../../../api/games';
import { useGameSession } from '../../../hooks/games/useGameSession';
import { useSubmitBeforeDeadline } from '../../../hooks/games/useSubmitBeforeDeadline';
import { Button } from '../../Button';
import { TextField } from '../../TextField';
import { PromptHeading } from '../round/PromptHeading';
import { RoundScreen } from '../round/RoundScreen';

// The server takes the last statement as the lie.
const FIELD_KEYS = ['truth1', 'truth2', 'lie'] as const;

export function StatementsForm({ view }: { view: GameViews['twotruths'] }) {
  const { t } = useTranslation('games');
  const { canAct, pendingAction, submitAction } = useGameSession();
  const [statements, setStatements] = useState(['', '', '']);
  const inputs = useRef<(TextInput | null)[]>([]);
  const comparableTexts = statements.map((text) => text.trim().replace(/\s+/g, ' ').toLowerCase());
  const isDuplicate = (index: number) =>
    !!comparableTexts[index] && comparableTexts.indexOf(comparableTexts[index]) < index;
  const isComplete = comparableTexts.every((text, index) => text && !isDuplicate(index));
  const draft = isComplete ? { statements } : null;
  useSubmitBeforeDeadline(draft);

  const submitDraft = () => {
    if (canAct && draft) submitAction(draft);
  };
  const changeStatement = (changedIndex: number, newText: string) =>
    setStatements(statements.map((text, index) => (index === changedIndex ? newText : text)));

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
      <PromptHeading tint="coral" caption={t('twoTruths.theme')}>
        {view.theme}
      </PromptHeading>
      {FIELD_KEYS.map((fieldKey, index) => {
        const isLie = fieldKey === 'lie';
        return (
          <TextField
            key={fieldKey}
            ref={(input) => {
              inputs.current[index] = input;
            }}
            label={t(`twoTruths.${fieldKey}`)}
            icon={isLie ? 'eye-off-outline' : 'checkmark-circle-outline'}
            hint={isLie ? t('twoTruths.shuffleHint') : undefined}
            error={isDuplicate(index) ? t('twoTruths.duplicate') : null}
            autoFocus={index === 0}
            maxLength={view.maxLength}
            returnKeyType={isLie ? 'send' : 'next'}
            submitBehavior="submit"
            value={statements[index]}
            onChangeText={(text) => changeStatement(index, text)}
            onSubmitEditing={isLie ? submitDraft : () => inputs.current[index + 1]?.focus()}
          />
        );
      })}
    </RoundScreen>
  );
}
