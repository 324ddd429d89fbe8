import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../Button';
import { QueryState } from '../QueryState';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';
import { getInviteErrorCode, InviteErrorState } from './InviteErrorState';
import { ShareCardSkeleton } from './ShareCardSkeleton';

interface JoinLayoutProps<Data> {
  query: UseQueryResult<Data>;
  /** The button shown for an invite that cannot be used. */
  errorAction: ButtonProps;
  footer: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The Join screen's frame. An invite that stops working replaces a preview already shown. */
export function JoinLayout<Data>({ query, errorAction, footer, children }: JoinLayoutProps<Data>) {
  const { t } = useTranslation('invites');
  const errorCode = getInviteErrorCode(query.error);
  return (
    <Screen
      header={<StackHeader title={t('join.title')} backIcon="close" />}
      footer={query.data !== undefined && !errorCode && footer}
    >
      {errorCode ? (
        <InviteErrorState code={errorCode} action={errorAction} />
      ) : (
        <QueryState query={query} skeleton={<ShareCardSkeleton />}>
          {children}
        </QueryState>
      )}
    </Screen>
  );
}
