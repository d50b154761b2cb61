import { createInstance } from 'i18next';
import { LANGUAGES, type Language } from './languages';

export * from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'app';
    resources: typeof LANGUAGES.en.texts;
  }
}

/**
 * Hermes has no Intl.PluralRules. i18next then tells only "one" from "other",
 * which serves English and Hindi.
 */
export function createTranslator(language: Language) {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'app',
    resources: Object.fromEntries(
      Object.entries(LANGUAGES).map(([code, { texts }]) => [code, texts]),
    ),
    initAsync: false,
    // React never reads text as markup.
    interpolation: { escapeValue: false },
  });
  return translator;
}
