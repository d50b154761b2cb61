// Each export is a language, under its ISO 639 code.
import { TERMS } from '@doorproof/domain';
import screens from './en.json';

/** English has its terms in the domain, because the server uses them too. */
export const en = { ...screens, terms: TERMS };
export { default as hi } from './hi.json';
