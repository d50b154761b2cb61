import { METRES_PER_DEGREE, type Point } from '@doorproof/domain';
import { maxBy, uniqBy } from 'es-toolkit';
import TinyQueue from 'tinyqueue';
import { metresPerDegreeOfLongitude, squareOf } from '../places';
import { scoreAt, type Voice } from './likelihood';

export interface Scored extends Point {
  score: number;
}

interface Square extends Scored {
  row: number;
  column: number;
}

const SQUARE_M = 200;
const MOST_TOPS = 250;
// Eight square kilometres.
const MOST_SPREAD = 200;
// Scores are logs of odds.
const NEGLIGIBLE = 8;

export const scored = (point: Point, voices: Voice[], bonus = 0): Scored => ({
  lat: point.lat,
  lon: point.lon,
  score: scoreAt(point, voices) + bonus,
});

/** The tops of the highest hills, each with its score. */
export function hilltopsOf(voices: Voice[]): Scored[] {
  const tops = voices
    .flatMap(({ say, hills }) =>
      hills.map(({ north, east, height }) => ({
        lat: north,
        lon: east,
        score: say * Math.log1p(height),
      })),
    )
    .sort((a, b) => b.score - a.score);
  return uniqBy(tops, top => squareOf(top, 2 * SQUARE_M))
    .slice(0, MOST_TOPS)
    .map(top => scored(top, voices));
}

/** Scores the squares of a grid, spreading from the hilltops over the highest ground first. */
export function survey(voices: Voice[]): Scored[] {
  const tops = hilltopsOf(voices);
  const origin = maxBy(tops, top => top.score);
  if (!origin) return [];
  const latStep = SQUARE_M / METRES_PER_DEGREE;
  const lonStep = SQUARE_M / metresPerDegreeOfLongitude(origin.lat);
  const floor = origin.score - NEGLIGIBLE;
  const squares = new Map<number, Square>();
  const edge = new TinyQueue<Square>([], (a, b) => b.score - a.score);

  const visit = (row: number, column: number) => {
    if (squares.has(row * 1e6 + column)) return;
    const lat = origin.lat + row * latStep;
    const lon = origin.lon + column * lonStep;
    const score = scoreAt({ lat, lon }, voices);
    const square = { lat, lon, score, row, column };
    squares.set(row * 1e6 + column, square);
    if (score > floor) edge.push(square);
  };

  for (const { lat, lon } of tops.filter(top => top.score > floor)) {
    visit(
      Math.round((lat - origin.lat) / latStep),
      Math.round((lon - origin.lon) / lonStep),
    );
  }
  const most = squares.size + MOST_SPREAD;
  for (let from = edge.pop(); from && squares.size < most; from = edge.pop()) {
    for (const step of [-1, 1]) {
      visit(from.row + step, from.column);
      visit(from.row, from.column + step);
    }
  }
  return [...squares.values()];
}
