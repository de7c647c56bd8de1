import { createInstance } from 'i18next';

import en from './en.json' with { type: 'json' };
import ko from './ko.json' with { type: 'json' };

/** Returns an initialized i18next instance: Korean for 'ko', English for any other code. */
export function createI18n(languageCode) {
  const i18n = createInstance();
  i18n.init({
    lng: languageCode === 'ko' ? 'ko' : 'en',
    resources: { en: { translation: en }, ko: { translation: ko } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
