import 'leaflet/dist/leaflet.css';
import './page.css';
import { control, map as createMap } from 'leaflet';
import type { PageSetup } from '../src/components/maps/map-messages';
import { createBasemap } from './basemap';
import { listen, send } from './bridge';
import { createCamera } from './camera';
import { createClusteredPins } from './clustered-pins';
import { createDotPins } from './dot-pins';
import { toPoint } from './icons';
import { createOverlay } from './overlay';
import { DARK, LIGHT } from './palettes';

const GESTURES = [
  'dragging',
  'touchZoom',
  'doubleClickZoom',
  'scrollWheelZoom',
  'keyboard',
] as const;

const map = createMap('map', {
  center: [0, 0],
  zoom: 1,
  minZoom: 1,
  maxZoom: 19,
  zoomSnap: 0.25,
  zoomControl: false,
  boxZoom: false,
  trackResize: false,
});
map.attributionControl.setPrefix(false);
control.scale({ imperial: false, maxWidth: 80 }).addTo(map);

/** The app sends this before anything else. */
let setup: PageSetup;

const basemap = createBasemap(map);
const camera = createCamera(map);
const overlay = createOverlay(map);
const dots = createDotPins(map);
const clustered = createClusteredPins(map, count =>
  setup.clusterLabel.replace('{count}', String(count)),
);

function applySetup(next: PageSetup, before?: PageSetup) {
  setup = next;
  if (next.dark !== before?.dark || next.pack?.folder !== before.pack?.folder) {
    basemap.show(next.pack, next.dark ? DARK : LIGHT);
  }
  document.documentElement.lang = next.language;
  document.body.classList.toggle('dark', next.dark);
  document.body.style.setProperty('--covered', `${next.bottomInset}px`);
  for (const gesture of GESTURES)
    map[gesture][next.still ? 'disable' : 'enable']();
  camera.adjust(next);
}

listen(message => {
  switch (message.type) {
    case 'setup':
      return applySetup(message.setup, setup);
    case 'pins':
      dots.show(message.dots ? message.pins : []);
      return clustered.show(message.dots ? [] : message.pins);
    case 'select':
      dots.select(message.id);
      return clustered.select(message.id);
    case 'overlay':
      return overlay.show(message.overlay);
    case 'focus':
      document.body.classList.add('placed');
      return camera.focus(message.focus, setup);
    case 'zoom':
      return camera.zoom(message.by);
    case 'tile':
      return basemap.receiveTile(message.key, message.base64);
  }
});
map.on('click', ({ latlng }) =>
  send({ type: 'pointed', point: toPoint(latlng) }),
);
send({ type: 'ready' });
