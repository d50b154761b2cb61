import type { Chance } from './chance';
import { STREETS, type Name } from './names';
import { onGrid, trace, type Spot } from './terrain';
import type { Ward, WardStyle } from './wards';

/** Within a ward, `along` follows its lanes and `across` crosses them, both from 0 to 1. */
export interface Plot {
  along: [from: number, to: number];
  across: [from: number, to: number];
}

export interface Lane {
  name: Name | null;
  across: number;
  along: Plot['along'];
}

export interface WardLayout {
  spotAt: (along: number, across: number) => Spot;
  lanes: Lane[];
  crossings: { along: number; across: Plot['across'] }[];
  park: Plot;
}

const STYLES = {
  bazaar: { lanes: 11, crossings: 6, crookedness: 0.03, deadEnds: 0.3 },
  colony: { lanes: 8, crossings: 4, crookedness: 0.012, deadEnds: 0.4 },
  sector: { lanes: 8, crossings: 3, crookedness: 0, deadEnds: 0 },
} satisfies Record<WardStyle, object>;

function laneName(ward: Ward, index: number): Name | null {
  if (ward.style === 'sector') return null;
  if (ward.style === 'colony' && index % 3 !== 1) {
    return [`Gali No. ${index + 1}`];
  }
  const [english, hindi] =
    STREETS[(ward.rank * 11 + index) % STREETS.length] ?? [];
  return ward.style === 'bazaar'
    ? [`${english} Gali`, hindi && `${hindi} गली`]
    : [`${english} Marg`, hindi && `${hindi} मार्ग`];
}

function bend(ward: Ward, chance: Chance): WardLayout['spotAt'] {
  const { crookedness } = STYLES[ward.style];
  const isTurned = chance.odds(0.5);
  const phase = chance.between(0, 6);
  const slant = chance.between(-5, 5) * Math.min(crookedness, 0.02);
  const { sin, PI } = Math;
  return (along, across) => {
    // The bending fades towards the edges, so that lanes still meet the main roads.
    const u =
      along +
      crookedness * sin(PI * along) * sin(9 * across + 4 * along + phase);
    const v =
      across +
      sin(PI * across) *
        (crookedness * sin(10 * along + 3 * across - phase) +
          slant * (2 * along - 1));
    return isTurned
      ? onGrid(ward.column + v, ward.row + u)
      : onGrid(ward.column + u, ward.row + v);
  };
}

export function layOutWard(ward: Ward, chance: Chance): WardLayout {
  const style = STYLES[ward.style];
  const spread = (count: number) =>
    trace(
      1,
      count,
      count - 1,
      step => (step + chance.between(-0.14, 0.14)) / (count + 1),
    );
  const rows = spread(style.lanes);
  const columns = spread(style.crossings);
  const span = (stops: number[]): [number, number] => [
    chance.odds(style.deadEnds)
      ? chance.pick(stops.slice(0, stops.length / 3))
      : 0,
    chance.odds(style.deadEnds)
      ? chance.pick(stops.slice(-stops.length / 3))
      : 1,
  ];
  const gap = (stops: number[]): [number, number] => {
    const [from = 0, to = 1] = stops.slice(chance.whole(0, stops.length - 2));
    return [from + 0.012, to - 0.012];
  };
  return {
    spotAt: bend(ward, chance),
    lanes: rows.map((across, index) => ({
      name: laneName(ward, index),
      across,
      along: span(columns),
    })),
    crossings: columns.map(along => ({ along, across: span(rows) })),
    park: { along: gap(columns), across: gap(rows) },
  };
}
