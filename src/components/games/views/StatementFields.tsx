import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { findDuplicateIndex } from '../../../host-mode/statements';
import { TextField } from '../../TextField';

// The last statement is the lie.
const FIELD_KEYS = ['truth1', 'truth2', 'lie'] as const;

interface StatementFieldsProps {
  statements: string[];
  maxLength: number;
  onChange: (statements: string[]) => void;
  /** Runs on the return key of the last field. */
  onSubmit: () => void;
}

/** The three inputs of Two Truths and a Lie. */
export function StatementFields({
  statements,
  maxLength,
  onChange,
  onSubmit,
}: StatementFieldsProps) {
  const { t } = useTranslation('games');
  const inputs = useRef<(TextInput | null)[]>([]);
  const duplicateIndex = findDuplicateIndex(statements);
  const changeStatement = (changedIndex: number, newText: string) =>
    onChange(statements.map((text, index) => (index === changedIndex ? newText : text)));

  return FIELD_KEYS.map((fieldKey, index) => {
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
        error={index === duplicateIndex ? t('twoTruths.duplicate') : null}
        // On a shared phone, a browser would otherwise suggest one player's lie to the next.
        autoComplete="off"
        autoFocus={index === 0}
        maxLength={maxLength}
        returnKeyType={isLie ? 'send' : 'next'}
        submitBehavior="submit"
        value={statements[index]}
        onChangeText={(text) => changeStatement(index, text)}
        onSubmitEditing={isLie ? onSubmit : () => inputs.current[index + 1]?.focus()}
      />
    );
  });
}
