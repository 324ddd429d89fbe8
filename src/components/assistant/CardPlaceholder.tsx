import type { FetchStatus } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/ApiError';
import { radii } from '../../theme';
import { Skeleton } from '../Skeleton';
import { RetryNotice } from './RetryNotice';

interface CardPlaceholderProps {
  query: { fetchStatus: FetchStatus; error: unknown; refetch: () => unknown };
  height: number;
  errorText: string;
}

/** The loading and error states of a thread card whose query has no data yet. */
export function CardPlaceholder({ query, height, errorText }: CardPlaceholderProps) {
  const { t } = useTranslation('assistant');
  if (query.fetchStatus === 'fetching') return <Skeleton height={height} radius={radii.md} />;
  // A former member keeps a Co-Parenting thread's text, but not its cards.
  if (query.error instanceof ApiError && query.error.status === 404) {
    return <RetryNotice reason={t('cardNotFound')} />;
  }
  return <RetryNotice reason={errorText} onRetry={() => query.refetch()} />;
}
