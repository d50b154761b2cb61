import {
  canvas,
  circleMarker,
  layerGroup,
  type CircleMarker,
  type Map as LeafletMap,
} from 'leaflet';
import type { PagePin } from '../src/components/maps/map-messages';
import { send } from './bridge';
import { textElement, toLatLng } from './icons';

const CROWD = 1000;

/** Every pin as a dot on one canvas, where the pattern of their colours is what matters. */
export function createDotPins(map: LeafletMap) {
  const renderer = canvas({ tolerance: 8 });
  const group = layerGroup().addTo(map);
  let dots = new Map<string | null, CircleMarker>();
  let selectedId: string | null = null;
  let radius = 0;

  const dotOf = (pin: PagePin) =>
    circleMarker(toLatLng(pin), {
      renderer,
      radius,
      color: '#00000080',
      weight: 1,
      fillColor: pin.color,
      fillOpacity: 1,
      bubblingMouseEvents: false,
    })
      .bindTooltip(() => textElement('caption', pin.label), {
        direction: 'top',
      })
      .on('click', () => send({ type: 'pinPressed', id: pin.id }))
      .addTo(group);

  function select(id: string | null) {
    dots.get(selectedId)?.setRadius(radius);
    dots
      .get(id)
      ?.setRadius(2 * radius)
      .bringToFront();
    selectedId = id;
  }

  return {
    show(pins: PagePin[]) {
      radius = pins.length > CROWD ? 3.5 : 5.5;
      group.clearLayers();
      dots = new Map(pins.map(pin => [pin.id, dotOf(pin)]));
      select(selectedId);
    },
    select,
  };
}
