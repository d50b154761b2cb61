export const anyOf = (words: Iterable<string>): string =>
  `(?:${[...words].join('|')})`;

/** Matches whole words only. `\b` would do, but knows no script beyond Latin. */
export const words = (source: string): RegExp =>
  new RegExp(`(?<= )(?:${source})(?= )`, 'g');

export const TH = '(?:st|nd|rd|th)';
export const NUMBER_WORD = '(?:no|number|num|नं|नंबर|संख्या)';
