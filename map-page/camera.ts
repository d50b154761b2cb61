import { latLngBounds, type Map as LeafletMap } from 'leaflet';
import type { Focus, PageSetup } from '../src/components/maps/map-messages';
import { toLatLng } from './icons';

const CLOSEST_FIT = 17;
/** Room for a pin above its point, for a caption below, and for the app's buttons. */
const MARGIN = { top: 48, bottom: 36, side: 36, buttons: 76 };

function boundsOf(focus: Focus, { pack }: PageSetup) {
  const bounds = latLngBounds([]);
  for (const place of focus) {
    bounds.extend(toLatLng(place).toBounds(2 * (place.radiusM ?? 0)));
  }
  if (focus.length === 0 && pack) {
    const [west, south, east, north] = pack.bounds;
    bounds.extend([south, west]).extend([north, east]);
  }
  return bounds;
}

/** Keeps the focus in view while the layout settles, until the user moves the map themselves. */
export function createCamera(map: LeafletMap) {
  let held: { focus: Focus; setup: PageSetup } | null = null;

  function fit() {
    if (!held || map.getSize().y === 0) return;
    const bounds = boundsOf(held.focus, held.setup);
    if (!bounds.isValid()) return;
    const { top } = MARGIN;
    const bottom = held.setup.bottomInset + MARGIN.bottom;
    // In a short frame the margins give way, or they would leave no room for the map.
    const squeeze = Math.min(1, (0.8 * map.getSize().y) / (top + bottom));
    map.fitBounds(bounds, {
      paddingTopLeft: [MARGIN.side * squeeze, top * squeeze],
      paddingBottomRight: [MARGIN.buttons * squeeze, bottom * squeeze],
      maxZoom: CLOSEST_FIT,
      animate: false,
    });
  }

  const release = () => {
    held = null;
  };
  // A frame often gets its first size without the window's resize event, on which Leaflet relies.
  new ResizeObserver(() => {
    if (map.getContainer().clientHeight === 0) return;
    map.invalidateSize();
    fit();
  }).observe(map.getContainer());
  for (const gesture of ['pointerdown', 'wheel', 'keydown']) {
    window.addEventListener(gesture, release, { capture: true, passive: true });
  }

  return {
    focus(focus: Focus, setup: PageSetup) {
      held = { focus, setup };
      fit();
    },
    adjust(setup: PageSetup) {
      held &&= { ...held, setup };
      fit();
    },
    zoom(by: number) {
      release();
      map.setZoom(Math.round(map.getZoom()) + by);
    },
  };
}
