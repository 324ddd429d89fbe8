import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

/** The window width, at a font scale of 1, in which the long placeholder fits on one line. */
const MIN_WIDTH_FOR_LONG_PLACEHOLDER = 240;

/** A placeholder that fits on one line, because Android can clip a wrapped one in a custom font. */
export function useComposerPlaceholder(asksAssistant: boolean): string {
  const { t } = useTranslation('thread');
  const { width, fontScale } = useWindowDimensions();
  if (!asksAssistant) return t('composer.label');
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_LONG_PLACEHOLDER;
  return t(isNarrow ? 'composer.shortAskPlaceholder' : 'composer.askPlaceholder');
}
