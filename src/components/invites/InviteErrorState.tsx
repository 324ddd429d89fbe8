import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/ApiError';
import type { IconName } from '../../theme';
import type { ButtonProps } from '../Button';
import { EmptyState } from '../EmptyState';

const ERROR_ICONS = {
  invite_expired: 'hourglass-outline',
  invite_not_found: 'help-circle-outline',
  invite_revoked: 'unlink-outline',
  invite_used_up: 'ticket-outline',
} as const satisfies Record<string, IconName>;

export type InviteErrorCode = keyof typeof ERROR_ICONS;

/** Returns the code of `error` if it says that an invite cannot be used. */
export function getInviteErrorCode(error: unknown): InviteErrorCode | null {
  const isInviteError = error instanceof ApiError && error.code in ERROR_ICONS;
  return isInviteError ? (error.code as InviteErrorCode) : null;
}

export function InviteErrorState({ code, action }: { code: InviteErrorCode; action: ButtonProps }) {
  const { t } = useTranslation('invites');
  return (
    <EmptyState
      icon={ERROR_ICONS[code]}
      tint="coral"
      title={t(`errorTitles.${code}`)}
      message={t(`errors.${code}`)}
      action={action}
    />
  );
}
