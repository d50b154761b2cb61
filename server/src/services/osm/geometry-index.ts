import { NumberColumn } from './number-column';
import { ExtractError, type OsmNode, type OsmWay } from './osm-elements';

export type LonLat = [lon: number, lat: number];

/** A way's points, with a gap for each node that the extract leaves out. */
export type WayPoints = (LonLat | undefined)[];

// OpenStreetMap's own precision, which fits 32 bits.
const UNITS_PER_DEGREE = 1e7;

function unsorted() {
  return new ExtractError(
    'The extract is not sorted by type and id. Run `osmium sort` on it first.',
  );
}

function appendId(ids: NumberColumn, id: number) {
  if (id < ids.at(ids.length - 1)) throw unsorted();
  ids.push(id);
}

/** Where every node and way lies, in about 22 bytes a node. */
export class GeometryIndex {
  private readonly nodeIds = new NumberColumn(Float64Array);
  private readonly lons = new NumberColumn(Int32Array);
  private readonly lats = new NumberColumn(Int32Array);
  private readonly wayIds = new NumberColumn(Float64Array);
  private readonly wayEnds = new NumberColumn(Int32Array);
  private readonly wayNodes = new NumberColumn(Int32Array);

  get hasWays(): boolean {
    return this.wayIds.length > 0;
  }

  addNode({ id, lat, lon }: OsmNode): void {
    if (this.hasWays) throw unsorted();
    appendId(this.nodeIds, id);
    this.lons.push(Math.round(lon * UNITS_PER_DEGREE));
    this.lats.push(Math.round(lat * UNITS_PER_DEGREE));
  }

  addWay({ id, refs }: OsmWay): void {
    appendId(this.wayIds, id);
    for (const ref of refs) this.wayNodes.push(this.nodeIds.search(ref));
    this.wayEnds.push(this.wayNodes.length);
  }

  /** Empty for a way that the extract leaves out. */
  pointsOf(wayId: number): WayPoints {
    const way = this.wayIds.search(wayId);
    if (way < 0) return [];
    const start = way === 0 ? 0 : this.wayEnds.at(way - 1);
    return Array.from({ length: this.wayEnds.at(way) - start }, (_, offset) =>
      this.pointAt(this.wayNodes.at(start + offset)),
    );
  }

  private pointAt(node: number): LonLat | undefined {
    if (node < 0) return undefined;
    return [
      this.lons.at(node) / UNITS_PER_DEGREE,
      this.lats.at(node) / UNITS_PER_DEGREE,
    ];
  }
}
