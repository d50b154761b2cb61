import {
  circle,
  layerGroup,
  marker,
  polyline,
  type Map as LeafletMap,
} from 'leaflet';
import type {
  Circle,
  Mark,
  Overlay,
} from '../src/components/maps/map-messages';
import { send } from './bridge';
import { drawCaptions } from './captions';
import { dotIcon, pinIcon, TARGET, toLatLng, toPoint } from './icons';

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
    // A pin would hide a dot that lies just behind it.
    zIndexOffset: glyph ? 0 : TARGET,
    interactive: draggable,
    draggable,
    autoPan: true,
    keyboard: false,
  });
  return drawn.on('dragend', () =>
    send({ type: 'pointed', point: toPoint(drawn.getLatLng()) }),
  );
}

export function createOverlay(map: LeafletMap) {
  const shapes = layerGroup().addTo(map);
  const captions = layerGroup().addTo(map);
  let shown: Mark[] = [];
  const placeCaptions = () => drawCaptions(map, captions, shown);
  map.on('moveend', placeCaptions);

  return {
    show({ marks, circles, link }: Overlay) {
      shapes.clearLayers();
      circles.forEach(each => drawCircle(each).addTo(shapes));
      if (link) {
        polyline(link.map(toLatLng), {
          className: 'link',
          interactive: false,
        }).addTo(shapes);
      }
      marks.forEach(each => drawMark(each).addTo(shapes));
      shown = marks;
      placeCaptions();
    },
  };
}
