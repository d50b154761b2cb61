import { describeDistance, LIMITS, type Point } from '@doorproof/domain';
import type { PageFlow } from '../pdf/page-flow';
import { INK, TEXT, type Box } from '../pdf/print-style';
import { drawStreets } from './draw-streets';
import { windowOnto, type MapWindow, type Spot } from './map-window';
import { readStreets } from './read-streets';

interface MapSubject {
  pin: Point;
  fix: (Point & { radiusM: number }) | null;
  fixColor: string;
  mapFolder: string | undefined;
}

const FOOT_HEIGHT = 13;
const CREDIT = '© OpenStreetMap contributors';

export function drawPin(pdf: PDFKit.PDFDocument, { x, y }: Spot): void {
  pdf.save().translate(x, y).lineWidth(0.8);
  pdf
    .path('M0 0c-1.6-3-5.5-5.5-5.5-10a5.5 5.5 0 0 1 11 0c0 4.5-3.9 7-5.5 10z')
    .fillAndStroke(INK.green, INK.paper);
  pdf.circle(0, -10, 2).fill(INK.paper).restore();
}

export function drawFix(
  pdf: PDFKit.PDFDocument,
  { x, y }: Spot,
  color: string,
): void {
  pdf.lineWidth(1).circle(x, y, 3.6).fillAndStroke(color, INK.paper);
}

function drawMarks(
  { pdf }: PageFlow,
  view: MapWindow,
  { pin, fix, fixColor }: MapSubject,
) {
  const door = view.spotOf(pin);
  pdf.lineWidth(0.9).dash(4, { space: 3 });
  pdf
    .circle(door.x, door.y, view.lengthOf(LIMITS.mismatchDistanceM, pin))
    .stroke(INK.green)
    .undash();
  if (fix) {
    const { x, y } = view.spotOf(fix);
    pdf
      .save()
      .fillOpacity(0.18)
      .circle(x, y, view.lengthOf(fix.radiusM, fix))
      .fill(fixColor)
      .restore();
    pdf
      .dash(1, { space: 2 })
      .moveTo(door.x, door.y)
      .lineTo(x, y)
      .stroke(INK.text)
      .undash();
  }
  drawPin(pdf, door);
  if (fix) drawFix(pdf, view.spotOf(fix), fixColor);
}

/** A scale bar of a round length, and the credit when there are streets. */
function drawFoot(
  { pdf, type }: PageFlow,
  foot: Box,
  pointsPerMetre: number,
  credit: string,
) {
  const longestM = 70 / pointsPerMetre;
  const power = 10 ** Math.floor(Math.log10(longestM));
  const metres = power * ([5, 2].find(step => step * power <= longestM) ?? 1);
  const length = metres * pointsPerMetre;
  pdf
    .save()
    .fillOpacity(0.85)
    .rect(foot.x, foot.y, foot.width, foot.height)
    .fill(INK.paper)
    .restore();
  pdf.rect(foot.x + 6, foot.y + 6, length, 1.5).fill(INK.muted);
  type.draw(
    describeDistance(metres),
    TEXT.fine,
    foot.x + length + 10,
    foot.y + 2,
  );
  type.draw(
    credit,
    TEXT.fine,
    foot.x + foot.width - type.widthOf(credit, TEXT.fine) - 6,
    foot.y + 2,
  );
}

/** The address in its ring and the captured position, over streets when the server has them. */
export async function drawMap(
  flow: PageFlow,
  box: Box,
  subject: MapSubject,
): Promise<void> {
  const { pdf } = flow;
  const { pin, fix } = subject;
  const circles = [
    { ...pin, radiusM: LIMITS.mismatchDistanceM },
    ...(fix ? [fix] : []),
  ];
  const view = windowOnto(box, circles);
  const streets = await readStreets(subject.mapFolder, view);
  const foot = {
    ...box,
    y: box.y + box.height - FOOT_HEIGHT,
    height: FOOT_HEIGHT,
  };
  const frame = () => pdf.rect(box.x, box.y, box.width, box.height);

  pdf.save();
  frame().fill(INK.quiet);
  frame().clip();
  if (streets) {
    const marks = circles
      .map(view.spotOf)
      .map(({ x, y }) => ({ x: x - 6, y: y - 16, width: 12, height: 20 }));
    drawStreets(flow, streets, box, [foot, ...marks]);
  }
  drawMarks(flow, view, subject);
  drawFoot(flow, foot, view.lengthOf(1, pin), streets ? CREDIT : '');
  pdf.restore().lineWidth(0.5);
  frame().stroke(INK.rule);
}
