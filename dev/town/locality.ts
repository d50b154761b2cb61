import type { Point } from '@doorproof/domain';
import type { Chance } from './chance';
import { nameTags, PATRONS, SHRINES, TRADES } from './names';
import {
  buildableStretches,
  isBuildable,
  pointAt,
  trace,
  WARD_M,
  type Shape,
  type Spot,
} from './terrain';
import {
  layOutWard,
  type Lane,
  type Plot,
  type WardLayout,
} from './ward-layout';
import type { Ward } from './wards';

export interface Located extends Point {
  locality: string;
  postcode: string;
}

export interface House extends Located {
  number: string;
  /** Null in the sectors, whose lanes have no names. */
  street: string | null;
}

export interface Landmark extends Located {
  name: string;
}

const metres = (length: number) => length / WARD_M;

const FRONTAGE = metres(25);
/** As on the real map, most buildings have no number. */
const NUMBERED_SHARE = 0.25;

const locate = (ward: Ward, spot: Spot): Located => ({
  locality: ward.name[0],
  postcode: ward.postcode,
  ...pointAt(spot),
});

const middle = ([from, to]: [number, number]) => (from + to) / 2;

const overlaps = (a: Plot, b: Plot) =>
  (['along', 'across'] as const).every(
    axis => a[axis][0] < b[axis][1] && b[axis][0] < a[axis][1],
  );

function outline({ spotAt }: WardLayout, { along, across }: Plot, steps = 1) {
  const sides = [
    trace(along[0], along[1], steps, at => spotAt(at, across[0])),
    trace(across[0], across[1], steps, at => spotAt(along[1], at)),
    trace(along[1], along[0], steps, at => spotAt(at, across[1])),
    trace(across[1], across[0], steps, at => spotAt(along[0], at)),
  ];
  return { spots: sides.flatMap(side => side.slice(1)), closed: true };
}

function drawLanes({ spotAt, lanes, crossings }: WardLayout): Shape[] {
  return [
    ...lanes.map(({ name, along, across }) => ({
      tags: { highway: 'residential', ...(name && nameTags(name)) },
      spots: trace(...along, 30, at => spotAt(at, across)),
    })),
    ...crossings.map(({ along, across }) => ({
      tags: { highway: 'residential' },
      spots: trace(...across, 30, at => spotAt(along, at)),
    })),
  ].flatMap(({ tags, spots: whole }) =>
    buildableStretches(whole).map(spots => ({ tags, spots })),
  );
}

function plotsOn(lane: Lane, layout: WardLayout, chance: Chance): Plot[] {
  const plots: Plot[] = [];
  const [start, end] = lane.along;
  for (let at = start + metres(18); at < end - metres(40); at += FRONTAGE) {
    for (const side of [-1, 1]) {
      const front = lane.across + side * metres(chance.between(7, 9));
      const back = front + side * metres(chance.between(14, 23));
      plots.push({
        along: [at, at + FRONTAGE * chance.between(0.62, 0.92)],
        across: [Math.min(front, back), Math.max(front, back)],
      });
    }
  }
  const taken = layout.crossings
    .map(({ along, across }): Plot => ({
      along: [along - metres(5), along + metres(5)],
      across,
    }))
    .concat(layout.park);
  return plots.filter(plot => !taken.some(other => overlaps(plot, other)));
}

function drawHouses(ward: Ward, layout: WardLayout, chance: Chance) {
  const shapes: Shape[] = [];
  const houses: House[] = [];
  const builtShare = 0.95 - ward.rank * 0.009;
  for (const lane of layout.lanes) {
    for (const plot of plotsOn(lane, layout, chance)) {
      const walls = outline(layout, plot);
      if (!chance.odds(builtShare) || !walls.spots.every(isBuildable)) continue;
      if (!chance.odds(NUMBERED_SHARE)) {
        shapes.push({ tags: { building: 'yes' }, ...walls });
        continue;
      }
      const house = {
        number: String(shapes.length + (ward.style === 'sector' ? 1001 : 1)),
        street: lane.name?.[0] ?? null,
        ...locate(ward, layout.spotAt(middle(plot.along), middle(plot.across))),
      };
      houses.push(house);
      shapes.push({ tags: houseTags(house), ...walls });
    }
  }
  return { shapes, houses };
}

const houseTags = (house: House) => ({
  building: 'house',
  'addr:housenumber': house.number,
  'addr:street': house.street ?? undefined,
  'addr:suburb': house.locality,
  'addr:postcode': house.postcode,
});

/** Shrines share their names across the town, as real ones do. No two businesses do. */
function placeLandmarks(ward: Ward, layout: WardLayout, chance: Chance) {
  const businesses = TRADES.map(([trade, tags], index) => ({
    ...tags,
    name: `${PATRONS[(ward.rank + index * 5) % PATRONS.length]} ${trade}`,
  })).filter(() => chance.odds(ward.style === 'bazaar' ? 1 : 0.55));
  const shrine = {
    amenity: 'place_of_worship',
    ...nameTags(chance.pick(SHRINES)),
  };
  return [shrine, ...businesses]
    .map(tags => {
      const lane = chance.pick(layout.lanes);
      const along = chance.between(...lane.along);
      return { tags, spot: layout.spotAt(along, lane.across + metres(16)) };
    })
    .filter(({ spot }) => isBuildable(spot));
}

function drawGrounds(ward: Ward, layout: WardLayout): Shape[] {
  const whole = outline(layout, { along: [0, 1], across: [0, 1] }, 16);
  const park = outline(layout, layout.park, 6);
  const parkTags = { leisure: 'park', name: `${PATRONS[ward.rank]} Park` };
  return [
    { tags: { landuse: 'residential' }, ...whole },
    {
      tags: { place: 'suburb', ...nameTags(ward.name) },
      spots: [layout.spotAt(0.5, 0.5)],
    },
    ...(park.spots.every(isBuildable) ? [{ tags: parkTags, ...park }] : []),
  ];
}

/** Fills a ward with its lanes, park, houses and landmarks. */
export function drawLocality(ward: Ward, chance: Chance) {
  const layout = layOutWard(ward, chance);
  const { shapes: buildings, houses } = drawHouses(ward, layout, chance);
  const landmarks = placeLandmarks(ward, layout, chance);
  return {
    centre: locate(ward, layout.spotAt(0.5, 0.5)),
    houses,
    landmarks: landmarks.map(({ tags, spot }): Landmark => ({
      name: tags.name,
      ...locate(ward, spot),
    })),
    shapes: [
      ...drawGrounds(ward, layout),
      ...drawLanes(layout),
      ...buildings,
      ...landmarks.map(({ tags, spot }) => ({ tags, spots: [spot] })),
    ],
  };
}
