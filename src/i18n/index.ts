import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { isolateRightToLeftText } from './bidirectionalText';
import { englishResources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

const namespaces = Object.keys(englishResources) as (keyof typeof englishResources)[];

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: englishResources },
  lng: 'en',
  ns: namespaces,
  defaultNS: 'common',
  initAsync: false,
  // React renders interpolated values as text, so they need isolation instead of HTML escaping.
  interpolation: { escape: isolateRightToLeftText },
});

/** Translates a `key` that comes from the server, or returns null if no namespace has it. */
export function translateServerKey(
  key: string,
  params: Record<string, unknown> = {},
): string | null {
  const count = typeof params.count === 'number' ? params.count : undefined;
  const translation = i18n.t(key, { ns: namespaces, replace: params, count, defaultValue: '' });
  return translation === '' || translation === key ? null : translation;
}
