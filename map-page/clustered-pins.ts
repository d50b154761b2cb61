import {
  marker,
  type Map as LeafletMap,
  type Marker,
  type PointTuple,
} from 'leaflet';
import Supercluster, { type ClusterFeature } from 'supercluster';
import type { PagePin } from '../src/components/maps/map-messages';
import { send } from './bridge';
import { clusterIcon, pinIcon, TARGET, toLatLng } from './icons';

type Leaf = { pin: PagePin; offset: PointTuple };
type Tally = { counts: Record<string, number> };

const LAST_CLUSTERED_ZOOM = 17;
const CROWD = 40;
const PIN_WIDTH = 30;
const GOLDEN_ANGLE = 2.4;

/** Cases at one door are spread along a spiral, so that each can be pressed. */
function spreadOut(pins: PagePin[]): Leaf[] {
  const seen = new Map<string, number>();
  return pins.map(pin => {
    const spot = `${pin.lat.toFixed(4)},${pin.lon.toFixed(4)}`;
    const turn = seen.get(spot) ?? 0;
    seen.set(spot, turn + 1);
    const reach = 0.8 * TARGET * Math.sqrt(turn);
    const angle = (turn - 1) * GOLDEN_ANGLE;
    return { pin, offset: [reach * Math.cos(angle), reach * Math.sin(angle)] };
  });
}

const indexOf = (pins: PagePin[]) =>
  new Supercluster<Leaf, Tally>({
    extent: 256,
    // A few pins join only when they would overlap. A crowd needs room for its counts.
    radius: pins.length < CROWD ? PIN_WIDTH : 2 * PIN_WIDTH,
    maxZoom: LAST_CLUSTERED_ZOOM,
    map: ({ pin }) => ({ counts: { [pin.color]: 1 } }),
    reduce(tally, { counts }) {
      // Supercluster copies a tally shallowly, so the old counts still belong to a smaller cluster.
      tally.counts = { ...tally.counts };
      for (const [color, count] of Object.entries(counts)) {
        tally.counts[color] = (tally.counts[color] ?? 0) + count;
      }
    },
  }).load(
    spreadOut(pins).map(leaf => ({
      type: 'Feature',
      properties: leaf,
      geometry: { type: 'Point', coordinates: [leaf.pin.lon, leaf.pin.lat] },
    })),
  );

const onPress = (target: Marker, press: () => void) =>
  target.on('click', press).on('keypress', ({ originalEvent: { key } }) => {
    if (key === 'Enter' || key === ' ') press();
  });

/** Any number of pins, of which only those in view are in the document. */
export function createClusteredPins(
  map: LeafletMap,
  clusterLabel: (count: number) => string,
) {
  let index = indexOf([]);
  let shown = new Map<string | number, Marker>();
  let selectedId: string | null = null;

  const pinMarker = ({ pin, offset }: Leaf) =>
    onPress(
      marker(toLatLng(pin), {
        icon: pinIcon(pin, pin.glyph, offset),
        title: pin.label,
      }),
      () => send({ type: 'pinPressed', id: pin.id }),
    );

  function clusterMarker(
    {
      cluster_id: id,
      point_count: count,
      counts,
    }: ClusterFeature<Tally>['properties'],
    [lon = 0, lat = 0]: number[],
  ) {
    const icon = clusterIcon(counts, count, clusterLabel(count));
    return onPress(marker([lat, lon], { icon }), () =>
      map.setView([lat, lon], index.getClusterExpansionZoom(id)),
    );
  }

  function draw() {
    const view = map.getBounds().pad(0.2);
    const inView = index.getClusters(
      [view.getWest(), view.getSouth(), view.getEast(), view.getNorth()],
      Math.round(map.getZoom()),
    );
    const before = shown;
    shown = new Map();
    for (const { properties: item, geometry } of inView) {
      const id = 'pin' in item ? item.pin.id : item.cluster_id;
      const drawn =
        before.get(id) ??
        ('pin' in item
          ? pinMarker(item)
          : clusterMarker(item, geometry.coordinates));
      drawn.addTo(map).setZIndexOffset(id === selectedId ? 1000 : 0);
      drawn.getElement()?.classList.toggle('selected', id === selectedId);
      shown.set(id, drawn);
      before.delete(id);
    }
    before.forEach(gone => gone.remove());
  }

  map.on('moveend', draw);

  return {
    show(pins: PagePin[]) {
      index = indexOf(pins);
      shown.forEach(old => old.remove());
      shown.clear();
      draw();
    },
    select(id: string | null) {
      selectedId = id;
      draw();
    },
  };
}
