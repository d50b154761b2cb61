import { canPrint } from './fonts';

const segmenter = new Intl.Segmenter();

export const graphemesOf = (text: string): string[] =>
  Array.from(segmenter.segment(text), ({ segment }) => segment);

const wordsFor = (grapheme: string) =>
  /\p{Emoji}/u.test(grapheme) ? '[emoji]' : '[unprintable text]';

/** Says in words where the fonts lack something, since a row of boxes looks like a damaged record. */
export const printable = (text: string): string =>
  canPrint(text)
    ? text
    : graphemesOf(text)
        .map(grapheme => (canPrint(grapheme) ? grapheme : wordsFor(grapheme)))
        .join('')
        .replace(/(\[(?:emoji|unprintable text)\])(?: ?\1)+/g, '$1');
