import { directionMarkOf, inVisualOrder } from './direction';
import { splitByFont } from './fonts';
import { INK, type TextStyle } from './print-style';
import { graphemesOf, printable } from './printable';

const runsOf = (line: string, bold?: boolean) =>
  inVisualOrder(printable(line)).flatMap(piece => splitByFont(piece, bold));

export const lineHeight = ({ size }: TextStyle) => size * 1.42;

export type Typesetter = ReturnType<typeof createTypesetter>;

/** Measures, wraps and draws text that mixes scripts, which PDFKit does for one font at a time. */
export function createTypesetter(pdf: PDFKit.PDFDocument) {
  const widthOf = (text: string, { size, bold }: TextStyle): number =>
    runsOf(text, bold).reduce(
      (width, { run, font }) => width + pdf.font(font, size).widthOfString(run),
      0,
    );

  function wrapParagraph(paragraph: string, style: TextStyle, width: number) {
    const pieces = (printable(paragraph).match(/\S+ ?/g) ?? []).flatMap(word =>
      widthOf(word, style) <= width ? word : graphemesOf(word),
    );
    const lines: string[] = [];
    let room = 0;
    for (const piece of pieces) {
      const needed = widthOf(piece, style);
      const fits = needed <= room;
      lines.push(fits ? (lines.pop() ?? '') + piece : piece);
      room = (fits ? room : width) - needed;
    }
    const mark = directionMarkOf(paragraph);
    return lines.map(line => mark + line.trimEnd());
  }

  return {
    widthOf,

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
      for (const { run, font } of runsOf(line, style.bold)) {
        pdf.font(font, style.size).text(run, left, y + style.size * 1.07, {
          baseline: 'alphabetic',
          lineBreak: false,
        });
        left += pdf.widthOfString(run);
      }
    },
  };
}
