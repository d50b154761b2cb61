import {
  describeDistance,
  describePoint,
  english,
  LIMITS,
  pinOf,
  pointOf,
  type Verification,
} from '@doorproof/domain';
import type { Dossier } from '../dossier';
import {
  columnOf,
  factBlock,
  type Fact,
  type PageFlow,
} from '../pdf/page-flow';
import { BODY, GUTTER, INK } from '../pdf/print-style';
import { drawFix, drawMap, drawPin } from './draw-map';

const MAP_HEIGHT = 200;
/** A circle wider than this would shrink the map to nothing. */
const WIDEST_ACCURACY_M = 5000;

function captureFacts(visit: Verification): Fact[] {
  const fix = pointOf(visit.gpsLat, visit.gpsLon);
  if (!fix || visit.distanceM === null) {
    return [['Captured position', english('flagReason.no_fix')]];
  }
  const accuracy =
    visit.gpsAccuracyM && `Accurate to ${describeDistance(visit.gpsAccuracyM)}`;
  const side = visit.locationMismatch ? 'outside' : 'inside';
  const ring = describeDistance(LIMITS.mismatchDistanceM);
  return [
    ['Captured position', [describePoint(fix), accuracy].join('\n')],
    [
      'Distance from the pin',
      `${describeDistance(visit.distanceM)}, ${side} the ${ring} ring`,
    ],
    ['Captured near', visit.geocodedAddress],
  ];
}

/** The map, with its key and figures beside it. */
export async function writeLocation(
  flow: PageFlow,
  dossier: Dossier,
  visit: Verification,
  mapFolder: string | undefined,
): Promise<void> {
  const pin = pinOf(dossier.case);
  const fix = pointOf(visit.gpsLat, visit.gpsLon);
  const fixColor = visit.locationMismatch ? INK.red : INK.blue;
  const key = columnOf(2, 3);
  const pinFact: Fact = [
    'Address pin',
    `${describePoint(pin)}\n${english(`precision.${dossier.case.pinPrecision}`)}`,
  ];
  const captured = captureFacts(visit);
  const keyHeight =
    flow.heightOf([pinFact, ...captured].flatMap(factBlock), key) + 2 * GUTTER;

  flow.heading('Location', Math.max(MAP_HEIGHT, keyHeight));
  const top = flow.y;
  await drawMap(
    flow,
    {
      x: BODY.x,
      y: top,
      width: key.x - BODY.x - 1.75 * GUTTER,
      height: MAP_HEIGHT,
    },
    {
      pin,
      fix: fix && {
        ...fix,
        radiusM: Math.min(visit.gpsAccuracyM ?? 0, WIDEST_ACCURACY_M),
      },
      fixColor,
      mapFolder,
    },
  );
  drawPin(flow.pdf, { x: key.x - 11, y: flow.y + 18 });
  flow.facts([pinFact], 1, key);
  if (fix) drawFix(flow.pdf, { x: key.x - 11, y: flow.y + 6 }, fixColor);
  flow.facts(captured, 1, key);
  flow.y = Math.max(flow.y, top + MAP_HEIGHT + GUTTER / 2);
}
