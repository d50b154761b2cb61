import { circle, layerGroup, marker, polyline, type Map as LeafletMap } from 'leaflet';
import type { Circle, Mark, Overlay } from '../src/components/maps/map-messages';
import { send } from './bridge';
import { dotIcon, pinIcon, textElement, toLatLng, toPoint } from './icons';

const drawCircle = ({ radiusM, color, dashed, ...centre }: Circle) =>
  circle(toLatLng(centre), {
    radius: radiusM,
    color,
    weight: dashed ? 1.5 : 1,
    dashArray: dashed ? '6 6' : undefined,
    fillOpacity: dashed ? 0.05 : 0.18,
    interactive: false,
  });

function drawMark(mark: Mark) {
  const { glyph, draggable = false } = mark;
  const drawn = marker(toLatLng(mark), {
    icon: glyph ? pinIcon(mark, glyph) : dotIcon(mark),
    interactive: draggable,
    draggable,
    autoPan: true,
    keyboard: false,
  });
  drawn.on('dragend', () => send({ type: 'pointed', point: toPoint(drawn.getLatLng()) }));
  if (!mark.captioned) return drawn;
  // A pin's caption goes above it and a dot's below, so the two never cover each other at one door.
  return drawn.bindTooltip(textElement('', mark.label), {
    permanent: true,
    direction: glyph ? 'top' : 'bottom',
    offset: [0, glyph ? -38 : 8],
    opacity: 1,
  });
}

export function createOverlay(map: LeafletMap) {
  const group = layerGroup().addTo(map);
  return {
    show({ marks, circles, link }: Overlay) {
      group.clearLayers();
      circles.forEach(each => drawCircle(each).addTo(group));
      if (link) {
        polyline(link.map(toLatLng), { className: 'link', interactive: false }).addTo(group);
      }
      marks.forEach(each => drawMark(each).addTo(group));
    },
  };
}
