import { LOCALITIES, PATRONS, type Name } from './names';
import { trace } from './terrain';

export type WardStyle = 'bazaar' | 'colony' | 'sector';

/** A square of the town's grid, between four main roads. */
export interface Ward {
  column: number;
  row: number;
  name: Name;
  style: WardStyle;
  postcode: string;
  /** Its place in the list, which runs from the centre outwards. */
  rank: number;
}

export const GRID_REACH = 4;

const BAZAARS = 5;

const fromCentre = ({ column, row }: { column: number; row: number }) =>
  Math.hypot(column + 0.5, (row + 0.5) * 1.1);

function postcodeOf(column: number, row: number, style: WardStyle): string {
  if (style === 'bazaar') return '489001';
  if (style === 'sector') return '489006';
  return `48900${2 + Number(column >= 0) + 2 * Number(row >= 0)}`;
}

/** An old centre, colonies around it, and planned sectors to the east. */
export function planWards(): Ward[] {
  const lines = trace(-GRID_REACH, GRID_REACH - 1, 7, Math.round);
  const localities = [...LOCALITIES];
  let sectors = 0;
  return lines
    .flatMap(column => lines.map(row => ({ column, row })))
    .sort((a, b) => fromCentre(a) - fromCentre(b))
    .slice(0, PATRONS.length)
    .flatMap(({ column, row }, rank) => {
      const unplanned = rank < BAZAARS ? 'bazaar' : 'colony';
      const style = column >= 2 && row < 2 ? 'sector' : unplanned;
      const name: Name | undefined =
        style === 'sector'
          ? [`Sector ${++sectors}`, `सेक्टर ${sectors}`]
          : localities.shift();
      const postcode = postcodeOf(column, row, style);
      return name ? [{ column, row, name, style, postcode, rank }] : [];
    });
}
