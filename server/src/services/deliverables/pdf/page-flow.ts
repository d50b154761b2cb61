import { BODY, GUTTER, INK, TEXT, type TextStyle } from './print-style';
import { createTypesetter, lineHeight, type Typesetter } from './typesetter';

/** Paragraphs, one under another. Those without text are left out. */
export type Block = [text: string | null | undefined, style: TextStyle][];

export type Fact = [label: string, value: string | null | undefined];

interface Column {
  x: number;
  width: number;
}

const PANEL_PADDING = 11;
const ROW_GAP = 6;

export const factBlock = ([label, value]: Fact): Block =>
  value
    ? [
        [label, TEXT.label],
        [value, TEXT.body],
      ]
    : [];

/** One of `count` equal columns. */
export function columnOf(
  index: number,
  count: number,
  within: Column = BODY,
): Column {
  const width = (within.width - GUTTER * (count - 1)) / count;
  return { x: within.x + index * (width + GUTTER), width };
}

/** Fills a document from the top down, and starts a new page when one is full. */
export class PageFlow {
  readonly pdf: PDFKit.PDFDocument;
  readonly type: Typesetter;
  y = BODY.y;

  constructor(pdf: PDFKit.PDFDocument) {
    this.pdf = pdf;
    this.type = createTypesetter(pdf);
  }

  /** Moves to a new page unless this one has the room. */
  reserve(height: number): void {
    if (this.y > BODY.y && this.y + height > BODY.y + BODY.height) {
      this.pdf.addPage();
      this.y = BODY.y;
    }
  }

  heightOf(block: Block, { width }: Column): number {
    return block.reduce(
      (sum, [text, style]) =>
        sum +
        this.type.wrap(text ?? '', style, width).length * lineHeight(style),
      0,
    );
  }

  write(block: Block, { x, width }: Column = BODY): void {
    for (const [text, style] of block) {
      for (const line of this.type.wrap(text ?? '', style, width)) {
        this.reserve(lineHeight(style));
        this.type.draw(line, style, x, this.y);
        this.y += lineHeight(style);
      }
    }
  }

  /** Blocks side by side on one page, or one under another when they are too tall for that. */
  row(blocks: Block[], count = blocks.length, within: Column = BODY): void {
    const height = this.rowHeight(blocks, count, within);
    if (height === 0) return;
    if (height > BODY.height) return this.write(blocks.flat(), within);
    this.reserve(height);
    const top = this.y;
    const ends = blocks.map((block, index) => {
      this.y = top;
      this.write(block, columnOf(index, count, within));
      return this.y;
    });
    this.y = Math.max(...ends) + ROW_GAP;
  }

  /** Labelled values in a grid. Blank ones take no cell. */
  facts(facts: Fact[], count: number, within: Column = BODY): void {
    const blocks = facts.map(factBlock).filter(block => block.length > 0);
    while (blocks.length > 0) this.row(blocks.splice(0, count), count, within);
  }

  /** A row on a tinted ground, with a bar down its left edge. */
  panel(color: string, blocks: Block[]): void {
    const inside = { x: BODY.x + GUTTER, width: BODY.width - 2 * GUTTER };
    const height =
      this.rowHeight(blocks, blocks.length, inside) + 2 * PANEL_PADDING;
    this.reserve(height);
    this.pdf.save().rect(BODY.x, this.y, 4, height).fill(color);
    this.pdf
      .rect(BODY.x, this.y, BODY.width, height)
      .fillOpacity(0.08)
      .fill(color)
      .restore();
    this.y += PANEL_PADDING;
    this.row(blocks, blocks.length, inside);
    this.y += PANEL_PADDING;
  }

  /** Stays on one page with the first `following` points of its section. */
  heading(title: string, following = 45): void {
    this.y += ROW_GAP;
    this.reserve(lineHeight(TEXT.heading) + 2 * ROW_GAP + following);
    this.write([[title, TEXT.heading]]);
    this.pdf.rect(BODY.x, this.y + 1, BODY.width, 0.5).fill(INK.rule);
    this.y += ROW_GAP + 1;
  }

  rowHeight(blocks: Block[], count: number, within: Column = BODY): number {
    return Math.max(
      ...blocks.map(block => this.heightOf(block, columnOf(0, count, within))),
    );
  }
}
