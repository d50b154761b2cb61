import type { AreaLayer, LineLayer, TileLayer } from '@doorproof/domain';
import { canPrint } from '../pdf/fonts';
import type { PageFlow } from '../pdf/page-flow';
import { INK, type Box, type TextStyle } from '../pdf/print-style';
import { lineHeight } from '../pdf/typesetter';
import { contains, overlap, type Spot } from './map-window';
import type { PlacedFeature, Streets } from './read-streets';

// Roads are grey on a pale ground, so that the map survives a photocopier.
const AREAS: [AreaLayer, color: string][] = [
  ['green', '#D9ECD5'],
  ['water', '#C3DEF0'],
  ['building', '#E6E6E3'],
];

const LINES: [LineLayer, color: string, width: number][] = [
  ['river', '#C3DEF0', 1.5],
  ['path', '#DADADA', 0.4],
  ['lane', '#CFCFCF', 0.8],
  ['street', '#C6C6C6', 1.8],
  ['road', '#C6C6C6', 2.6],
  ['highway', '#E8D49A', 3.4],
  ['rail', '#8F8F8F', 0.6],
];

/** Earlier ones win the space. */
const NAMES: [TileLayer, TextStyle][] = [
  ['suburb', { size: 7, bold: true, color: INK.muted }],
  ['highway', { size: 6, color: INK.text }],
  ['road', { size: 6, color: INK.text }],
  ['street', { size: 6, color: INK.text }],
  ['city', { size: 8, bold: true, color: INK.muted }],
  ['neighbourhood', { size: 6, color: INK.muted }],
  ['landmark', { size: 5.5, color: INK.muted }],
];

const MOST_NAMES = 18;
/** Measuring a name is slow, and a city centre has thousands. */
const MOST_TRIED = 15;
const NAME_GAP = 5;

/** Writes PDF's path operators in one piece, where PDFKit would make a buffer for each point. */
function trace(pdf: PDFKit.PDFDocument, features: PlacedFeature[]) {
  const step = ({ x, y }: Spot, index: number) =>
    `${x.toFixed(1)} ${y.toFixed(1)} ${index ? 'l' : 'm'}`;
  return pdf.addContent(
    features
      .flatMap(({ lines }) => lines.flatMap(line => line.map(step)))
      .join(' '),
  );
}

/** A name sits on the middle of what is in view of its feature, and turns with it. */
function anchorOf({ name, lines }: PlacedFeature, box: Box) {
  const inView = lines[0]?.filter(spot => contains(box, spot)) ?? [];
  const [from, to = from] = inView.slice(Math.floor((inView.length - 1) / 2));
  if (!name || !from || !to) return [];
  const angle = Math.atan((to.y - from.y) / (to.x - from.x)) || 0;
  return { name, angle, x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
}

function drawNames(
  { pdf, type }: PageFlow,
  streets: Streets,
  box: Box,
  keepClear: Box[],
) {
  const taken = [...keepClear];
  const written = new Set<string>();
  const fromMiddle = ({ x, y }: Spot) =>
    Math.hypot(x - box.x - box.width / 2, y - box.y - box.height / 2);
  for (const [layer, style] of NAMES) {
    const anchors = streets(layer)
      .flatMap(feature => anchorOf(feature, box))
      .sort((a, b) => fromMiddle(a) - fromMiddle(b));
    for (const { name, angle, x, y } of anchors.slice(0, MOST_TRIED)) {
      if (written.size === MOST_NAMES || written.has(name) || !canPrint(name))
        continue;
      const length = type.widthOf(name, style);
      const width = length * Math.cos(angle) + style.size + NAME_GAP;
      const height = length * Math.abs(Math.sin(angle)) + style.size + NAME_GAP;
      const room = { x: x - width / 2, y: y - height / 2, width, height };
      const fits =
        contains(box, room) &&
        contains(box, { x: room.x + width, y: room.y + height });
      if (!fits || taken.some(other => overlap(room, other))) continue;
      pdf.save().rotate((angle * 180) / Math.PI, { origin: [x, y] });
      type.draw(name, style, x - length / 2, y - lineHeight(style) / 2);
      pdf.restore();
      taken.push(room);
      written.add(name);
    }
  }
}

export function drawStreets(
  flow: PageFlow,
  streets: Streets,
  box: Box,
  keepClear: Box[],
): void {
  const { pdf } = flow;
  pdf.lineCap('round').lineJoin('round');
  for (const [layer, color] of AREAS) {
    const areas = streets(layer);
    if (areas.length > 0) trace(pdf.fillColor(color), areas).fill();
  }
  for (const [layer, color, width] of LINES) {
    const lines = streets(layer);
    if (lines.length > 0)
      trace(pdf.strokeColor(color).lineWidth(width), lines).stroke();
  }
  drawNames(flow, streets, box, keepClear);
}
