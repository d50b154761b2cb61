import { createRequire } from 'node:module';
import { INK, type TextStyle } from './print-style';

const { resolve } = createRequire(import.meta.url);

const FONTS = {
  latin: {
    regular: resolve(
      '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
    ),
    bold: resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
  },
  devanagari: {
    regular: resolve(
      '@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf',
    ),
    bold: resolve(
      '@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf',
    ),
  },
};

// PDFKit shapes a word by its first script, which would break the Hindi of "S/o-शर्मा".
const DEVANAGARI_RUN = /((?:[\p{Script=Devanagari}।॥]\p{Join_Control}?)+)/u;

const PRINTABLE =
  /^[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Devanagari}\p{sc=Common}\p{sc=Inherited}]*$/u;

const graphemes = new Intl.Segmenter();

export const lineHeight = ({ size }: TextStyle) => size * 1.42;

export type Typesetter = ReturnType<typeof createTypesetter>;

/** Measures, wraps and draws text that mixes scripts, which PDFKit does for one font at a time. */
export function createTypesetter(pdf: PDFKit.PDFDocument) {
  /** Gives each stretch of one script, with its font selected. */
  function* runsOf(text: string, { size, bold }: TextStyle) {
    for (const [index, run] of text.split(DEVANAGARI_RUN).entries()) {
      if (run === '') continue;
      pdf.font(
        FONTS[index % 2 ? 'devanagari' : 'latin'][bold ? 'bold' : 'regular'],
        size,
      );
      yield run;
    }
  }

  function widthOf(text: string, style: TextStyle): number {
    let width = 0;
    for (const run of runsOf(text, style)) width += pdf.widthOfString(run);
    return width;
  }

  function wrapParagraph(paragraph: string, style: TextStyle, width: number) {
    const pieces = (paragraph.match(/\S+ ?/g) ?? []).flatMap(word =>
      widthOf(word, style) <= width
        ? word
        : Array.from(graphemes.segment(word), ({ segment }) => segment),
    );
    const lines: string[] = [];
    let room = 0;
    for (const piece of pieces) {
      const needed = widthOf(piece, style);
      const fits = needed <= room;
      lines.push(fits ? (lines.pop() ?? '') + piece : piece);
      room = (fits ? room : width) - needed;
    }
    return lines.map(line => line.trimEnd());
  }

  return {
    widthOf,

    /** A script that the fonts lack comes out as boxes. */
    canPrint: (text: string) => PRINTABLE.test(text),

    wrap: (text: string, style: TextStyle, width: number): string[] =>
      text
        .split('\n')
        .flatMap(paragraph =>
          wrapParagraph(paragraph.replace(/[\s\p{Cc}]+/gu, ' '), style, width),
        ),

    /** Draws one line from its top left corner. */
    draw(line: string, style: TextStyle, x: number, y: number) {
      pdf.fillColor(style.color ?? INK.text);
      let left = x;
      for (const run of runsOf(line, style)) {
        pdf.text(run, left, y + style.size * 1.07, {
          baseline: 'alphabetic',
          lineBreak: false,
        });
        left += pdf.widthOfString(run);
      }
    },
  };
}
