import type { Tags } from '../../osm/osm-elements';
import type { OsmFeature } from '../../osm/read-extract';
import { isMappedArea } from '../places';
import { isLane, Lanes } from './lanes';
import { inferLetteredParts, namesLetteredPart } from './lettered-parts';
import { isPlace, isTown, placesOf } from './osm-places';
import { Settlements } from './settlements';
import type { NewPlace } from './store-region';
import { townByVotes } from './town-votes';

export const isWanted = (tags: Tags): boolean => isPlace(tags) || isLane(tags);

/** A region's places. Its localities come last, because the rest of the map helps to place them. */
export async function* placesOfRegion(
  features: AsyncIterable<OsmFeature> | Iterable<OsmFeature>,
): AsyncGenerator<NewPlace> {
  const lanes = new Lanes();
  const areas: NewPlace[] = [];
  const sightings: NewPlace[] = [];
  const bareDoors: NewPlace[] = [];
  const estates: NewPlace[] = [];
  const towns: NewPlace[] = [];
  for await (const feature of features) {
    if (isLane(feature.tags)) lanes.add(feature.geometry);
    if (!isPlace(feature.tags)) continue;
    for (const place of placesOf(feature)) {
      if (namesLetteredPart(place)) sightings.push(place);
      if (place.name === '') bareDoors.push(place);
      if (isTown(place)) towns.push(place);
      if (isMappedArea(place)) areas.push(place);
      else if (place.kind === 'locality' && place.course) estates.push(place);
      else yield place;
    }
  }
  const settlements = new Settlements(areas);
  const townAt = townByVotes(towns);
  for (const estate of estates) yield { ...estate, town: townAt(estate) };
  const parts = inferLetteredParts(areas, sightings);
  for (const area of [
    ...areas.map(each => settlements.sized(each)),
    ...parts,
  ]) {
    yield { ...area, ...lanes.middleOf(area), town: townAt(area) };
  }
  for (const door of bareDoors) yield* settlements.filingsOf(door);
}
