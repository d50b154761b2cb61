import { posix } from 'node:path';
import { SHEET_LIMITS } from '@doorproof/domain';
import { escape } from 'es-toolkit';
import { Parser } from 'htmlparser2';
import { format } from 'numfmt';

/** The XML files of a workbook, by path. */
export type Parts = Record<string, string>;

interface Tag {
  name: string;
  attributes: Partial<Record<string, string>>;
  /** Its place in the XML, as for `slice`. */
  start: number;
  end: number;
}

// Excel's own limit.
const LONGEST_FORMAT = 255;
// A spreadsheet keeps 15 digits, and writes zeros for the rest.
export const LARGEST_EXACT = 1e15;
// Quoted or escaped text, a colour or locale in brackets, and the sections for other than positive numbers.
const NOT_DIGITS = /"[^"]*"|[\\_*].|\[[^\]]*\]|;.*/g;

function eachTag(xml: string | undefined, visit: (tag: Tag) => void): void {
  const parser = new Parser(
    {
      onopentag: (name, attributes) =>
        visit({
          name: name.slice(name.indexOf(':') + 1),
          attributes,
          start: parser.startIndex,
          end: parser.endIndex + 1,
        }),
    },
    { xmlMode: true },
  );
  parser.end(xml);
}

/** Such as `000000` or `"PL"0000`, and no date, amount or percentage. */
function padsWithZeros(pattern: string): boolean {
  if (pattern.length > LONGEST_FORMAT) return false;
  const digits = pattern.replace(NOT_DIGITS, '');
  return /^[\d#+\-() ]+$/.test(digits) && /0.*[0#]/.test(digits);
}

/** For each cell style, its number format if that pads with zeros. */
export function paddingFormats(parts: Parts): (string | undefined)[] {
  const patterns = new Map<string | undefined, string>();
  const byStyle: (string | undefined)[] = [];
  let list = '';
  eachTag(parts['xl/styles.xml'], ({ name, attributes }) => {
    const { numFmtId, formatCode = '' } = attributes;
    if (/^(numFmts|cellStyleXfs|cellXfs|dxfs)$/.test(name)) list = name;
    else if (list === 'numFmts' && padsWithZeros(formatCode))
      patterns.set(numFmtId, formatCode);
    else if (list === 'cellXfs' && name === 'xf')
      byStyle.push(patterns.get(numFmtId));
  });
  return byStyle;
}

/** Turns each padded number of a tab into the text that Excel shows, since the reader ignores formats. */
export function withPaddingAsText(
  xml: string,
  formats: (string | undefined)[],
): string {
  if (!formats.some(Boolean)) return xml;
  const pieces: string[] = [];
  let copied = 0;
  let cell: Tag | undefined;
  eachTag(xml, tag => {
    if (tag.name === 'c') cell = tag;
    if (tag.name !== 'v' || !cell) return;
    const { start, end, attributes } = cell;
    cell = undefined;
    const pattern = formats[Number(attributes.s ?? 0)];
    if (!pattern || (attributes.t ?? 'n') !== 'n') return;
    const valueEnd = xml.indexOf('<', tag.end);
    const value = parseFloat(xml.slice(tag.end, valueEnd));
    if (!Number.isInteger(value) || value < 0 || value >= LARGEST_EXACT) return;
    pieces.push(
      xml.slice(copied, start),
      xml.slice(start, end - 1).replace(/\st=["']n["']/, ''),
      ' t="str">',
      xml.slice(end, tag.end),
      escape(format(pattern, value)),
    );
    copied = valueEnd;
  });
  return pieces.join('') + xml.slice(copied);
}

function pathOfTab(parts: Parts, tab: string): string {
  let [id, path] = ['', ''];
  eachTag(parts['xl/workbook.xml'], ({ name, attributes }) => {
    if (name === 'sheet' && attributes.name === tab)
      id = attributes['r:id'] ?? '';
  });
  eachTag(parts['xl/_rels/workbook.xml.rels'], ({ attributes }) => {
    if (attributes.Id === id) path = attributes.Target ?? '';
  });
  return posix.resolve('/xl', path).slice(1);
}

export function hiddenTabsOf(parts: Parts): Set<string | undefined> {
  const tabs = new Set<string | undefined>();
  eachTag(parts['xl/workbook.xml'], ({ name, attributes }) => {
    if (name === 'sheet' && /hidden/i.test(attributes.state ?? ''))
      tabs.add(attributes.name);
  });
  return tabs;
}

export interface Hidden {
  /** Counted from 1. A filter marks the rows that it leaves out as hidden too. */
  lines: Set<number>;
  /** Whether each is, from the left. */
  columns: boolean[];
}

export const nothingHidden = (): Hidden => ({
  lines: new Set(),
  columns: Array<boolean>(SHEET_LIMITS.columns).fill(false),
});

export function hiddenIn(parts: Parts, tab: string): Hidden {
  const xml = parts[pathOfTab(parts, tab)];
  const found = nothingHidden();
  if (!xml || !/hidden\s*=\s*["'](1|true)/.test(xml)) return found;
  let line = 0;
  eachTag(xml, ({ name, attributes: { r, min, max, hidden } }) => {
    if (name === 'row') line = r ? Number(r) : line + 1;
    if (hidden !== '1' && hidden !== 'true') return;
    if (name === 'row') found.lines.add(line);
    if (name === 'col') found.columns.fill(true, Number(min) - 1, Number(max));
  });
  return found;
}
