import type { Tags } from '../../osm/osm-elements';
import type { OsmFeature } from '../../osm/read-extract';
import { isMappedArea } from '../places';
import { isLane, Lanes } from './lanes';
import { inferLetteredParts, namesLetteredPart } from './lettered-parts';
import { isPlace, placesOf } from './osm-places';
import { Settlements } from './settlements';
import type { NewPlace } from './store-region';

export const isWanted = (tags: Tags): boolean => isPlace(tags) || isLane(tags);

/** A region's places. Its localities come last, because the rest of the map helps to place them. */
export async function* placesOfRegion(
  features: AsyncIterable<OsmFeature> | Iterable<OsmFeature>,
): AsyncGenerator<NewPlace> {
  const lanes = new Lanes();
  const areas: NewPlace[] = [];
  const sightings: NewPlace[] = [];
  const bareDoors: NewPlace[] = [];
  for await (const feature of features) {
    if (isLane(feature.tags)) lanes.add(feature.geometry);
    if (!isPlace(feature.tags)) continue;
    for (const place of placesOf(feature)) {
      if (namesLetteredPart(place)) sightings.push(place);
      if (place.name === '') bareDoors.push(place);
      if (isMappedArea(place)) areas.push(place);
      else yield place;
    }
  }
  const settlements = new Settlements(areas);
  const parts = inferLetteredParts(areas, sightings);
  for (const area of [
    ...areas.map(each => settlements.sized(each)),
    ...parts,
  ]) {
    yield { ...area, ...lanes.middleOf(area) };
  }
  for (const door of bareDoors) yield* settlements.filingsOf(door);
}
