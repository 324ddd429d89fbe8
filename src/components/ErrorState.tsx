import { useTranslation } from 'react-i18next';

import { translateError } from '../i18n/translateError';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tint="coral"
      title={t('errorState.title')}
      message={translateError(error)}
      action={{
        label: t('actions.retry'),
        variant: 'secondary',
        icon: 'refresh',
        onPress: () => onRetry(),
      }}
    />
  );
}
