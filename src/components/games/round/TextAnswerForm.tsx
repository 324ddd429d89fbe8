import { useTranslation } from 'react-i18next';

import { useGameSession } from '../../../hooks/games/useGameSession';
import { useSubmitBeforeDeadline } from '../../../hooks/games/useSubmitBeforeDeadline';
import { createStyles } from '../../../theme';
import { Button } from '../../Button';
import { TextField } from '../../TextField';

const LOW_CHARACTER_COUNT = 20;

export interface TextAnswerFormProps {
  label: string;
  submitLabel: string;
  maxLength: number;
  value: string;
  onChange: (value: string) => void;
}

export function TextAnswerForm({
  label,
  submitLabel,
  maxLength,
  value,
  onChange,
}: TextAnswerFormProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { canAct, pendingAction, submitAction } = useGameSession();
  const draft = value.trim() ? { text: value } : null;
  const remainingCount = maxLength - value.length;
  const submitDraft = () => {
    if (canAct && draft) submitAction(draft);
  };
  useSubmitBeforeDeadline(draft);

  return (
    <>
      <TextField
        label={label}
        hint={
          remainingCount <= LOW_CHARACTER_COUNT
            ? t('round.charactersLeft', { count: remainingCount })
            : undefined
        }
        autoFocus
        multiline
        maxLength={maxLength}
        returnKeyType="send"
        submitBehavior="submit"
        // react-native-web submits a multiline input on Enter only with this prop.
        blurOnSubmit
        value={value}
        onChangeText={onChange}
        onSubmitEditing={submitDraft}
        style={styles.input}
      />
      <Button
        label={submitLabel}
        disabled={!canAct || !draft}
        loading={!!pendingAction}
        onPress={submitDraft}
      />
    </>
  );
}

const useStyles = createStyles(() => ({ input: { minHeight: 48, maxHeight: 120 } }));
