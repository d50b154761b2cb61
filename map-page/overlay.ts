import {
  circle,
  layerGroup,
  marker,
  polyline,
  type Map as LeafletMap,
  type TooltipOptions,
} from 'leaflet';
import type {
  Circle,
  Mark,
  Overlay,
} from '../src/components/maps/map-messages';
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

const PIN_HEIGHT = 38;
const DOT_RADIUS = 8;

/** `rise` is how far the dot lies above the pin on screen. Each caption keeps to the outer side. */
function captionSide({ glyph }: Mark, rise: number): TooltipOptions {
  const isDotOnTop = rise > PIN_HEIGHT - DOT_RADIUS;
  if (glyph) {
    return isDotOnTop
      ? { direction: 'bottom' }
      : { direction: 'top', offset: [0, -PIN_HEIGHT] };
  }
  return isDotOnTop
    ? { direction: 'top', offset: [0, -DOT_RADIUS] }
    : { direction: 'bottom', offset: [0, Math.max(DOT_RADIUS, rise)] };
}

function drawMark(mark: Mark, rise: number) {
  const { glyph, draggable = false } = mark;
  const drawn = marker(toLatLng(mark), {
    icon: glyph ? pinIcon(mark, glyph) : dotIcon(mark),
    zIndexOffset: glyph ? 0 : PIN_HEIGHT,
    interactive: draggable,
    draggable,
    autoPan: true,
    keyboard: false,
  });
  drawn.on('dragend', () =>
    send({ type: 'pointed', point: toPoint(drawn.getLatLng()) }),
  );
  const caption = { permanent: true, opacity: 1, ...captionSide(mark, rise) };
  return mark.captioned
    ? drawn.bindTooltip(textElement('', mark.label), caption)
    : drawn;
}

export function createOverlay(map: LeafletMap) {
  const group = layerGroup().addTo(map);
  let overlay: Overlay = { marks: [], circles: [] };

  const screenY = (mark?: Mark) => (mark ? map.project(toLatLng(mark)).y : NaN);

  function draw() {
    const { marks, circles, link } = overlay;
    const rise =
      screenY(marks.find(({ glyph }) => glyph)) -
        screenY(marks.find(({ glyph }) => !glyph)) || 0;
    group.clearLayers();
    circles.forEach(each => drawCircle(each).addTo(group));
    if (link) {
      polyline(link.map(toLatLng), {
        className: 'link',
        interactive: false,
      }).addTo(group);
    }
    marks.forEach(each => drawMark(each, rise).addTo(group));
  }

  map.on('zoomend', draw);

  return {
    show(next: Overlay) {
      overlay = next;
      draw();
    },
  };
}
