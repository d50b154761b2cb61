import type { Chance } from './chance';
import { MAIN_ROADS, nameTags, RIVER, TOWN, VILLAGES } from './names';
import {
  blob,
  isBuildable,
  onGrid,
  railNorth,
  RIVER_HALF_WIDTH_M,
  riverNorth,
  trace,
  type Shape,
  type Spot,
} from './terrain';
import { GRID_REACH, type Ward } from './wards';

const EDGE_M = 7000;
const COUNTRY_REACH = GRID_REACH + 2;

const acrossTown = (northAt: (east: number) => number) =>
  trace(-EDGE_M, EDGE_M, 280, (east): Spot => [east, northAt(east)]);

function river(): Shape[] {
  const band = (halfWidthM: number) => {
    const bank = (side: number) =>
      acrossTown(
        east =>
          riverNorth(east) +
          side * halfWidthM * (1 + 0.2 * Math.sin(east / 310 + side)),
      );
    return { spots: [...bank(1), ...bank(-1).reverse()], closed: true };
  };
  return [
    { tags: { natural: 'scrub' }, ...band(RIVER_HALF_WIDTH_M + 50) },
    { tags: { natural: 'water', water: 'river' }, ...band(RIVER_HALF_WIDTH_M) },
    {
      tags: { waterway: 'river', ...nameTags(RIVER) },
      spots: acrossTown(riverNorth),
    },
  ];
}

const railway = (): Shape[] => [
  { tags: { railway: 'rail' }, spots: acrossTown(railNorth) },
  {
    tags: {
      railway: 'station',
      ...nameTags([`${TOWN[0]} Junction`, `${TOWN[1]} जंक्शन`]),
    },
    spots: [[150, railNorth(150)]],
  },
];

/** Each line of the grid is a road for as long as a ward lies beside it. The middle two leave town. */
function mainRoads(wards: Ward[]): Shape[] {
  const lines = 2 * GRID_REACH + 1;
  return MAIN_ROADS.flatMap((name, index) => {
    const line = (index % lines) - GRID_REACH;
    const runsNorth = index < lines;
    const beside = wards
      .filter(ward =>
        [line - 1, line].includes(runsNorth ? ward.column : ward.row),
      )
      .map(ward => (runsNorth ? ward.row : ward.column));
    if (beside.length === 0) return [];
    const [from, to] =
      line === 0
        ? [-2 * GRID_REACH, 2 * GRID_REACH]
        : [Math.min(...beside), Math.max(...beside) + 1];
    const inTown = Math.abs(line) === 2 ? 'secondary' : 'tertiary';
    return {
      tags: { highway: line === 0 ? 'trunk' : inTown, ...nameTags(name) },
      spots: trace(from, to, (to - from) * 16, along =>
        runsNorth ? onGrid(line, along) : onGrid(along, line),
      ),
    };
  });
}

function fields(wards: Ward[], chance: Chance): Shape[] {
  const corners = trace(
    -COUNTRY_REACH,
    COUNTRY_REACH,
    36,
    corner => corner + 0.02,
  );
  const isInTown = (column: number, row: number) =>
    wards.some(
      ward =>
        ward.column === Math.floor(column) && ward.row === Math.floor(row),
    );
  return corners.flatMap(column =>
    corners.flatMap(row => {
      const east = column + chance.between(0.2, 0.31);
      const north = row + chance.between(0.2, 0.31);
      const spots = [
        onGrid(column, row),
        onGrid(east, row),
        onGrid(east, north),
        onGrid(column, north),
      ];
      const isFarmed =
        !isInTown(column, row) && spots.every(isBuildable) && chance.odds(0.6);
      return isFarmed
        ? { tags: { landuse: 'farmland' }, spots, closed: true }
        : [];
    }),
  );
}

const outskirts = (): Shape[] => [
  {
    tags: { natural: 'wood', name: 'Kalighati Reserve Forest' },
    spots: blob(onGrid(-4.1, 3.9), 750),
    closed: true,
  },
  {
    tags: { natural: 'water', ...nameTags(['Rani Talab', 'रानी तालाब']) },
    spots: blob(onGrid(-3.6, -3.1), 300),
    closed: true,
  },
  ...VILLAGES.map((name, index) => {
    const angle = (index * Math.PI) / 2 + 0.06;
    return {
      tags: { place: 'village', ...nameTags(name) },
      spots: [onGrid(5 * Math.cos(angle), 5 * Math.sin(angle))],
    };
  }),
];

/** Everything that is larger than a ward, or lies outside them. */
export const drawLandscape = (wards: Ward[], chance: Chance): Shape[] => [
  { tags: { place: 'city', ...nameTags(TOWN) }, spots: [[0, 0]] },
  ...river(),
  ...railway(),
  ...mainRoads(wards),
  ...fields(wards, chance),
  ...outskirts(),
];
