import { TERMS } from '@doorproof/domain';
import { enIN } from 'date-fns/locale/en-IN';
import en from './locales/en';

/** Each language is listed under its own name for itself. */
export const LANGUAGES = {
  en: { name: 'English', texts: { app: en, terms: TERMS }, dates: enIN },
};
export type Language = keyof typeof LANGUAGES;

const isLanguage = (code: string | undefined): code is Language =>
  code !== undefined && code in LANGUAGES;

/** The first of these BCP 47 tags that the app speaks, or else English. */
export const pickLanguage = (tags: readonly (string | null)[]): Language =>
  tags.map(tag => tag?.split('-')[0]).find(isLanguage) ?? 'en';
