import { createInstance } from 'i18next';
import * as LANGUAGES from './locales';

export { LANGUAGES };
type Language = keyof typeof LANGUAGES;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof LANGUAGES.en };
  }
}

const isLanguage = (code: string | undefined): code is Language =>
  code !== undefined && code in LANGUAGES;

/** The first of these BCP 47 tags that the app speaks, or else English. */
export const pickLanguage = (tags: readonly (string | null)[]): Language =>
  tags.map(tag => tag?.split('-')[0]).find(isLanguage) ?? 'en';

export function createTranslator(language: Language) {
  const translator = createInstance();
  void translator.init({
    // The region puts the day before the month, and groups numbers in lakhs.
    lng: `${language}-IN`,
    fallbackLng: 'en',
    resources: Object.fromEntries(
      Object.entries(LANGUAGES).map(([code, translation]) => [
        code,
        { translation },
      ]),
    ),
    initAsync: false,
    // React never reads text as markup.
    interpolation: { escapeValue: false },
  });
  return translator;
}
