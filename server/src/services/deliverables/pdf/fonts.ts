import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont, type Font } from 'fontkit';

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- PDFKit takes a parsed font, which its types omit.
  namespace PDFKit.Mixins {
    interface PDFFont {
      font(source: Font, size: number): this;
    }
  }
}

/** Each has a Noto Sans of its own. Plain Noto Sans has Latin, Greek and Cyrillic. */
const SCRIPTS = [
  'Devanagari',
  'Bengali',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Oriya',
  'Tamil',
  'Telugu',
  'Arabic',
];

// Unicode counts Urdu's comma, question mark and the like as common to several scripts.
const lettersOf = (scripts: string[]) =>
  scripts
    .map(
      script =>
        `\\p{sc=${script}}${script === 'Arabic' ? '\\u0600-\\u06ff' : ''}`,
    )
    .join('');

// The danda and the joiners belong to no one script, so they stay with the one that they follow.
const RUN = new RegExp(
  SCRIPTS.map(script => lettersOf([script]))
    .map(letter => `([${letter}][${letter}।॥\\p{Join_Control}]*)`)
    .concat(`[^${lettersOf(SCRIPTS)}]+`)
    .join('|'),
  'gu',
);

const { resolve } = createRequire(import.meta.url);

/** Parsing a font's shaping tables takes longer than all the rest of a report. */
const parsed = new Map<string, Font>();

function fontOf(script: string, bold: boolean): Font {
  const weight = bold ? '700Bold' : '400Regular';
  const family = script ? `noto-sans-${script.toLowerCase()}` : 'noto-sans';
  const file = `@expo-google-fonts/${family}/${weight}/NotoSans${script}_${weight}.ttf`;
  const font =
    parsed.get(file) ?? (parseFont(readFileSync(resolve(file))) as Font);
  parsed.set(file, font);
  return font;
}

/** PDFKit has no font fallback and shapes a word by its first script, which would break "S/o-शर्मा". */
export const splitByFont = (text: string, bold = false) =>
  Array.from(text.matchAll(RUN), ([run, ...byScript]) => ({
    run,
    font: fontOf(SCRIPTS[byScript.indexOf(run)] ?? '', bold),
  }));

/** Whether the fonts have a shape for each character that needs one. */
export const canPrint = (text: string): boolean =>
  /^[ -~]*$/.test(text) ||
  splitByFont(text).every(({ run, font }) =>
    (run.match(/[^\s\p{Default_Ignorable_Code_Point}]/gu) ?? []).every(
      character => font.hasGlyphForCodePoint(character.codePointAt(0)!),
    ),
  );
