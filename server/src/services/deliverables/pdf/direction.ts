import createBidi from 'bidi-js';
import { sortBy } from 'es-toolkit';

const bidi = createBidi();

const URDU = /\p{sc=Arabic}/u;
const [LEFT_TO_RIGHT_MARK, RIGHT_TO_LEFT_MARK] = ['\u200e', '\u200f'];

// The shaper reverses any run of this script, digits too, so only a word's letters stay together.
const PIECE =
  /(?=\p{L})\p{sc=Arabic}(?:(?=\p{L})\p{scx=Arabic}|[\p{M}\p{Join_Control}])*|./gsu;

/** Put before each line of a paragraph, it has them all run the way that the first does. */
export function directionMarkOf(paragraph: string): string {
  if (!URDU.test(paragraph)) return '';
  const [first] = bidi.getEmbeddingLevels(paragraph).paragraphs;
  return first?.level ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK;
}

/** A line's pieces from left to right. PDFKit joins an Urdu word's letters, but orders no words. */
export function inVisualOrder(line: string): string[] {
  if (!URDU.test(line) && !/\p{Bidi_Control}/u.test(line)) return [line];
  const levels = bidi.getEmbeddingLevels(line);
  const order = bidi.getReorderedIndices(line, levels);
  const mirrored = bidi.getMirroredCharactersMap(line, levels.levels);
  const pieces: string[] = [];
  for (const { 0: typed, index } of sortBy(
    [...line.matchAll(PIECE)],
    [piece => order.indexOf(piece.index)],
  )) {
    const piece = mirrored.get(index) ?? typed.replace(/\p{Bidi_Control}/u, '');
    const staysApart = URDU.test(piece) || URDU.test(pieces.at(-1) ?? '');
    pieces.push(staysApart ? piece : (pieces.pop() ?? '') + piece);
  }
  return pieces;
}
