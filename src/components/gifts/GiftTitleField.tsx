import { useTranslation } from 'react-i18next';

import { MAX_GIFT_TITLE_LENGTH } from '../../api/gifts';
import { TextField } from '../TextField';

interface GiftTitleFieldProps {
  value: string;
  onChange: (title: string) => void;
  showsError: boolean;
}

export function GiftTitleField({ value, onChange, showsError }: GiftTitleFieldProps) {
  const { t } = useTranslation('gifts');
  return (
    <TextField
      label={t('item.title')}
      placeholder={t('item.titlePlaceholder')}
      maxLength={MAX_GIFT_TITLE_LENGTH}
      value={value}
      onChangeText={onChange}
      error={showsError && !value.trim() ? t('item.titleMissing') : undefined}
    />
  );
}
