import { i18n } from '../i18n';
import { getLocale } from './dates';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function formatByteCount(byteCount: number): string {
  const { format } = new Intl.NumberFormat(getLocale(), { maximumFractionDigits: 1 });
  return byteCount < MEGABYTE
    ? i18n.t('media:size.kilobytes', { size: format(Math.ceil(byteCount / KILOBYTE)) })
    : i18n.t('media:size.megabytes', { size: format(byteCount / MEGABYTE) });
}
