import type { Point } from '@doorproof/domain';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

/** Places in memory, searched by distance. */
export class NearPlaces<Place extends Point> {
  private readonly index: KDBush;

  constructor(private readonly all: Place[]) {
    this.index = new KDBush(all.length);
    for (const { lat, lon } of all) this.index.add(lon, lat);
    this.index.finish();
  }

  nearest(
    { lat, lon }: Point,
    most: number,
    withinM: number,
    isWanted: (place: Place) => boolean = () => true,
  ): Place[] {
    const placesAt = (at: number) => this.all.slice(at, at + 1);
    return around(this.index, lon, lat, most, withinM / 1000, at =>
      placesAt(at).some(isWanted),
    ).flatMap(placesAt);
  }
}
