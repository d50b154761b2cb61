import type { Point } from '@doorproof/domain';
import {
  divIcon,
  DomUtil,
  latLng,
  type LatLng,
  type PointTuple,
} from 'leaflet';
import type { Glyph } from '../src/components/maps/map-messages';

/** Every icon fills a square that a thumb can hit. */
export const TARGET = 48;

const GLYPHS: Record<Glyph, string> = {
  ring: 'M20 21a4 4 0 1 0 8 0a4 4 0 1 0-8 0',
  clock: 'M23 15v7l5 3',
  return: 'M22 15l-4 4l4 4M18 19h8a4 4 0 0 1 0 8h-1',
  tick: 'M18.5 21.5l4 4l7-8',
  cross: 'M20 17l8 8M28 17l-8 8',
  door: 'M18 27v-7l6-5l6 5v7zM24 27v-4',
};

const TEARDROP = 'M24 46c-4-7-14-14-14-25a14 14 0 0 1 28 0c0 11-10 18-14 25z';

export const toLatLng = ({ lat, lon }: Point) => latLng(lat, lon);

export function toPoint(place: LatLng): Point {
  const { lat, lng } = place.wrap();
  return { lat: Number(lat.toFixed(6)), lon: Number(lng.toFixed(6)) };
}

/** Leaflet takes a string as HTML, so words only ever reach it inside an element. */
export function textElement(className: string, text: string): HTMLElement {
  const element = DomUtil.create('span', className);
  element.textContent = text;
  return element;
}

function icon(html: HTMLElement, label: string, iconAnchor?: PointTuple) {
  html.setAttribute('role', 'img');
  html.setAttribute('aria-label', label);
  return divIcon({
    html,
    className: 'target',
    iconSize: [TARGET, TARGET],
    iconAnchor,
  });
}

interface Look {
  label: string;
  color: string;
}

export function pinIcon(
  { label, color }: Look,
  glyph: Glyph,
  [right, down]: PointTuple = [0, 0],
) {
  const pin = DomUtil.create('span', 'pin');
  pin.style.color = color;
  pin.innerHTML = `<svg viewBox="0 0 48 48"><path d="${TEARDROP}"/><path class="glyph" d="${GLYPHS[glyph]}"/></svg>`;
  return icon(pin, label, [TARGET / 2 - right, TARGET - 2 - down]);
}

export function dotIcon({ label, color }: Look) {
  const dot = DomUtil.create('span', 'dot');
  dot.style.color = color;
  return icon(dot, label);
}

/** The count, in a ring that shows each colour's share. */
export function clusterIcon(
  counts: Record<string, number>,
  total: number,
  label: string,
) {
  let turned = 0;
  const arcs = Object.entries(counts)
    .sort()
    .map(([color, count]) => `${color} 0 ${(turned += count / total)}turn`);
  const ring = DomUtil.create(
    'span',
    total < 100 ? 'cluster' : 'cluster large',
  );
  ring.style.background = `conic-gradient(${arcs.join()})`;
  ring.append(textElement('count', String(total)));
  return icon(ring, label);
}
