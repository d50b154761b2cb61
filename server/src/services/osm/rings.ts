import type { LonLat, WayPoints } from './geometry-index';

export type Line = LonLat[];

const keyOf = (point: LonLat | undefined) => String(point);

export const isRing = (line: Line): boolean =>
  line.length > 3 && keyOf(line[0]) === keyOf(line.at(-1));

/** The unbroken stretches of a way, so that no line is drawn across a gap. */
export function stretchesOf(points: WayPoints): Line[] {
  const stretches: Line[] = [[]];
  for (const point of points) {
    if (point) stretches.at(-1)?.push(point);
    else stretches.push([]);
  }
  return stretches.filter(stretch => stretch.length > 1);
}

/** Joins lines end to end. What never closes, as at an extract's edge, is dropped. */
export function joinRings(lines: Line[]): Line[] {
  const byEnd = new Map<string, Line[]>();
  for (const line of lines) {
    for (const end of [keyOf(line[0]), keyOf(line.at(-1))]) {
      byEnd.set(end, [...(byEnd.get(end) ?? []), line]);
    }
  }
  const unused = new Set(lines);
  const rings: Line[] = [];
  for (const first of unused) {
    unused.delete(first);
    const chain = [...first];
    while (!isRing(chain)) {
      const end = keyOf(chain.at(-1));
      const next = byEnd.get(end)?.find(line => unused.has(line));
      if (!next) break;
      unused.delete(next);
      const onward = keyOf(next[0]) === end ? next : next.toReversed();
      chain.push(...onward.slice(1));
    }
    if (isRing(chain)) rings.push(chain);
  }
  return rings;
}
