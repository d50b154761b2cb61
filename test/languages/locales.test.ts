import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../../src/i18n';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

const flatten = (texts, path = '') =>
  Object.entries(texts).flatMap(([name, text]) =>
    typeof text === 'string'
      ? [[path + name, text]]
      : flatten(text, `${path}${name}.`),
  );

/** The plural forms of a key count as one, since each language has its own set of them. */
function placeholdersByKey(texts) {
  const found = {};
  for (const [key, text] of flatten(texts)) {
    const names = (found[key.replace(PLURAL_FORM, '')] ??= {});
    for (const [, name] of text.matchAll(/\{\{(\w+)/g)) {
      names[name] = true;
    }
  }
  return found;
}

describe.each(Object.entries(LANGUAGES))('the language %s', (code, texts) => {
  it('has the keys and the placeholders that English has', () => {
    expect(placeholdersByKey(texts)).toEqual(placeholdersByKey(LANGUAGES.en));
  });

  it('has every plural form that its grammar asks for', () => {
    const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
    const keys = flatten(texts).map(([key]) => key);
    const missing = keys
      .filter(key => /_(one|other)$/.test(key))
      .flatMap(key =>
        pluralCategories.map(form => key.replace(PLURAL_FORM, `_${form}`)),
      )
      .filter(key => !keys.includes(key));
    expect(missing).toEqual([]);
  });
});
