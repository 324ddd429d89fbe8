import { ApiError } from '../api/ApiError';
import { i18n, translateServerKey } from '.';

/** Returns the user-facing text of `error`: `errors.<code>`, interpolated with its details. */
export function translateError(error: unknown): string {
  const translation =
    error instanceof ApiError ? translateServerKey(`errors.${error.code}`, error.details) : null;
  return translation ?? i18n.t('errors.unknown');
}
