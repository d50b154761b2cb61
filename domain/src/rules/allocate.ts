import type { Point } from '../model/place';

interface Executive {
  id: string;
  /** The cases that they already hold, and where those lie. */
  open: number;
  centre: Point | null;
}

/** On a flat map, which is true enough across a city. */
interface Spot {
  x: number;
  y: number;
}

interface Beat {
  id: string;
  open: number;
  home: Spot | null;
  quota: number;
  spots: Spot[];
}

const DIRECTIONS = [0, 1, 2, 3, 4, 5].map(step => (step * Math.PI) / 6);
// A load may stray this far from the mean, to give a case to a nearer executive.
const SLACK = 0.1;
const TRADING_ROUNDS = 3;

const sumOf = <Item>(items: readonly Item[], value: (item: Item) => number) =>
  items.reduce((sum, item) => sum + value(item), 0);

const squareGap = (a: Spot, b: Spot) => (a.x - b.x) ** 2 + (a.y - b.y) ** 2;

function leastBy<Item>(items: readonly Item[], value: (item: Item) => number) {
  let [leastAt, least] = [0, Infinity];
  for (let at = 0; at < items.length; at++) {
    const own = value(items[at]!);
    if (own < least) {
      leastAt = at;
      least = own;
    }
  }
  return items[leastAt]!;
}

const loadOf = (beat: Beat) => beat.open + beat.spots.length;

/** Tops up the lightest loads, a level at a time. */
function setQuotas(beats: Beat[], cases: number): void {
  const levelOf = (beat: Beat) => beat.open + beat.quota;
  for (let left = cases; left > 0;) {
    const level = levelOf(leastBy(beats, levelOf));
    const lightest = beats.filter(beat => levelOf(beat) === level);
    lightest.slice(0, left).forEach(beat => beat.quota++);
    left -= lightest.length;
  }
}

/** The centre of the spots and of the cases that the beats already hold. */
function centreOf(spots: Spot[], beats: Beat[]): Spot {
  const count =
    spots.length + sumOf(beats, ({ home, open }) => (home ? open : 0));
  const mean = (axis: keyof Spot) =>
    (sumOf(spots, spot => spot[axis]) +
      sumOf(beats, ({ home, open }) => (home ? home[axis] * open : 0))) /
    (count || 1);
  return { x: mean('x'), y: mean('y') };
}

function spreadOf(spots: Spot[], beats: Beat[]): number {
  const centre = centreOf(spots, beats);
  return (
    sumOf(spots, spot => squareGap(spot, centre)) +
    sumOf(beats, ({ home, open }) =>
      home ? open * squareGap(home, centre) : 0,
    )
  );
}

function cutAcross(direction: number, spots: Spot[], beats: Beat[]) {
  const [east, north] = [Math.cos(direction), Math.sin(direction)];
  const along = ({ x, y }: Spot) => x * east + y * north;
  const middle = centreOf(spots, []);
  const lined = [...spots].sort((a, b) => along(a) - along(b));
  const team = [...beats].sort(
    (a, b) => along(a.home ?? middle) - along(b.home ?? middle),
  );
  const first = team.splice(0, Math.floor(team.length / 2));
  const sides = [
    {
      beats: first,
      spots: lined.splice(
        0,
        sumOf(first, beat => beat.quota),
      ),
    },
    { beats: team, spots: lined },
  ];
  return {
    sides,
    spread: sumOf(sides, side => spreadOf(side.spots, side.beats)),
  };
}

/** Halves the team and the map together, until each executive has a piece. */
function divide(spots: Spot[], beats: Beat[]): void {
  if (beats.length <= 1) {
    beats.forEach(beat => (beat.spots = spots));
    return;
  }
  const cuts = DIRECTIONS.map(direction => cutAcross(direction, spots, beats));
  leastBy(cuts, cut => cut.spread).sides.forEach(side =>
    divide(side.spots, side.beats),
  );
}

/** Straight cuts leave some cases nearer to a neighbour's centre than to their own. */
function trade(beats: Beat[]): void {
  const mean = sumOf(beats, loadOf) / beats.length;
  const placed = beats
    .filter(beat => beat.home ?? beat.spots.length > 0)
    .map(beat => ({ beat, centre: centreOf(beat.spots, [beat]) }));
  const hasRoom = (beat: Beat) =>
    loadOf(beat) + 1 <= Math.max(Math.ceil(mean), mean * (1 + SLACK));
  const canSpare = (beat: Beat) =>
    loadOf(beat) - 1 >= Math.min(Math.floor(mean), mean * (1 - SLACK));
  const offers = placed.flatMap(from =>
    from.beat.spots.map(spot => {
      const to = leastBy(placed, ({ centre }) => squareGap(spot, centre));
      const gain = squareGap(spot, from.centre) - squareGap(spot, to.centre);
      return { spot, from: from.beat, to: to.beat, gain };
    }),
  );
  for (const { spot, from, to, gain } of offers.sort(
    (a, b) => b.gain - a.gain,
  )) {
    if (gain > 0 && hasRoom(to) && canSpare(from)) {
      from.spots.splice(from.spots.indexOf(spot), 1);
      to.spots.push(spot);
    }
  }
}

/**
 * Suggests an executive for each point, so that each one's cases lie close together
 * and the loads, counting open cases, come out even. Empty if there is no executive.
 */
export function allocate(
  points: readonly Point[],
  executives: readonly Executive[],
): string[] {
  if (executives.length === 0) return [];
  const squeeze = Math.cos(((points[0]?.lat ?? 0) * Math.PI) / 180);
  const flatten = ({ lat, lon }: Point): Spot => ({ x: lon * squeeze, y: lat });
  const spots = points.map(flatten);
  const beats = executives.map(({ id, open, centre }): Beat => ({
    id,
    open,
    home: centre && flatten(centre),
    quota: 0,
    spots: [],
  }));

  setQuotas(beats, spots.length);
  divide(
    [...spots],
    beats.filter(beat => beat.quota > 0),
  );
  for (let round = 0; round < TRADING_ROUNDS; round++) trade(beats);

  const owners = new Map(
    beats.flatMap(beat => beat.spots.map(spot => [spot, beat.id])),
  );
  return spots.flatMap(spot => owners.get(spot) ?? []);
}
