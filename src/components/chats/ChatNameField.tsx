import { useTranslation } from 'react-i18next';

import { MAX_CHAT_NAME_LENGTH } from '../../api/chats';
import { TextField, type TextFieldProps } from '../TextField';

interface ChatNameFieldProps extends Omit<TextFieldProps, 'label' | 'error'> {
  value: string;
  /** Shows the error of an empty name. */
  isSubmitted: boolean;
}

export function ChatNameField({ isSubmitted, ...fieldProps }: ChatNameFieldProps) {
  const { t } = useTranslation('chats');
  const isMissing = isSubmitted && fieldProps.value.trim() === '';
  return (
    <TextField
      label={t('form.name')}
      error={isMissing ? t('form.nameRequired') : null}
      maxLength={MAX_CHAT_NAME_LENGTH}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
