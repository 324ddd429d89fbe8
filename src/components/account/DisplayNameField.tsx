import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../TextField';

const MAX_DISPLAY_NAME_LENGTH = 40;

export function DisplayNameField(props: Omit<TextFieldProps, 'label'>) {
  const { t } = useTranslation('account');
  return (
    <TextField
      label={t('profile.name')}
      placeholder={t('profile.namePlaceholder')}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      enterKeyHint="done"
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      {...props}
    />
  );
}
