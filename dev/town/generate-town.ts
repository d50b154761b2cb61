import type { Point } from '@doorproof/domain';
import { seededChance } from './chance';
import { drawLandscape } from './landscape';
import {
  drawLocality,
  type House,
  type Landmark,
  type Located,
} from './locality';
import { TOWN } from './names';
import { CENTRE, type Shape } from './terrain';
import { planWards } from './wards';

export interface Town {
  name: string;
  centre: Point;
  localities: Located[];
  /** The buildings whose numbers are on the map. */
  houses: House[];
  landmarks: Landmark[];
  shapes: Shape[];
}

/** A made-up Indian town about 8 km across, the same for the same seed. */
export function generateTown(seed = 1): Town {
  const chance = seededChance(seed);
  const wards = planWards();
  const localities = wards.map(ward => drawLocality(ward, chance));
  return {
    name: TOWN[0],
    centre: CENTRE,
    localities: localities.map(({ centre }) => centre),
    houses: localities.flatMap(({ houses }) => houses),
    landmarks: localities.flatMap(({ landmarks }) => landmarks),
    shapes: [
      ...drawLandscape(wards, chance),
      ...localities.flatMap(({ shapes }) => shapes),
    ],
  };
}
