import { haversineM } from '@doorproof/domain';
import { clamp, compact, uniq } from 'es-toolkit';
import { DOOR_BY_LOCALITY } from '../places';
import { WHOLE_NUMBERED_AREA } from '../text/vocabulary';
import { NearPlaces } from './near-places';
import type { NewPlace } from './store-region';

// A neighbourhood's. Below it are estates and other named land.
const LEAST_PROMINENCE = 2;
const NEIGHBOURS = 3;
const SPACING_M = { least: 400, usual: 1000, most: 3000 };
const GROWTH = 0.6;
const DOORS_WITHIN_M = 1000;

const isSettlement = (area: NewPlace) => area.prominence >= LEAST_PROMINENCE;

/** Villages, suburbs and neighbourhoods. The map gives most as a point, so each is taken to end where the next begins. */
export class Settlements {
  private readonly all: NearPlaces<NewPlace>;

  constructor(areas: NewPlace[]) {
    // Only the first of a place's names has a course.
    this.all = new NearPlaces(
      areas.filter(area => isSettlement(area) && area.course),
    );
  }

  /** Wider where the others of its rank are far away. */
  sized(area: NewPlace): NewPlace {
    if (!isSettlement(area)) return area;
    const { least, usual, most } = SPACING_M;
    const isPeer = (other: NewPlace) => other.prominence >= area.prominence;
    const last = this.all.nearest(area, NEIGHBOURS + 1, most, isPeer)[
      NEIGHBOURS
    ];
    const spacingM = last ? clamp(haversineM(last, area), least, most) : most;
    return { ...area, radiusM: area.radiusM * (spacingM / usual) ** GROWTH };
  }

  /** Files a door that has only a number under the nearest locality and the nearest sector. */
  filingsOf(door: NewPlace): NewPlace[] {
    const isSector = ({ name }: NewPlace) => WHOLE_NUMBERED_AREA.test(name);
    const homes = [() => true, isSector].map(
      isWanted => this.all.nearest(door, 1, DOORS_WITHIN_M, isWanted)[0],
    );
    return uniq(compact(homes)).map(({ name, label }) => ({
      ...door,
      name,
      label: `${door.label}, ${label}`,
      prominence: DOOR_BY_LOCALITY,
      course: undefined,
    }));
  }
}
