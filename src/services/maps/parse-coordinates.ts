import type { Point } from '@doorproof/domain';

const DECIMAL = String.raw`[-+]?\d{1,3}\.\d+`;

/** In order of trust: a link's marked place comes before the middle of its view. */
const LINK_PATTERNS = [
  `!3d(${DECIMAL})!4d(${DECIMAL})(?!.*!3d)`,
  `mlat=(${DECIMAL})&mlon=(${DECIMAL})`,
  String.raw`(?:[?&](?:q|query|ll|destination|daddr|coordinate)=(?:loc:)?|/place/|/search/)(${DECIMAL}),[+\s]*(${DECIMAL})`,
  `(?:@|geo:)(${DECIMAL}),(${DECIMAL})`,
  String.raw`#map=\d+/(${DECIMAL})/(${DECIMAL})`,
].map(pattern => new RegExp(pattern));

const PART = String.raw`\d{1,3}(?:\.\d+)?`;
const ANGLE = String.raw`[-+]?${PART}(?:\s*°)?(?:\s*${PART}\s*'(?:\s*${PART}\s*")?)?`;
const BETWEEN = String.raw`[\s,;/]`;

/** With the compass letters after the angles, before them, or absent. */
const PAIR_PATTERNS = [
  String.raw`(${ANGLE}\s*[NSEW])${BETWEEN}*(${ANGLE}\s*[NSEW])`,
  String.raw`([NSEW]\s*${ANGLE}(?:\s*[NSEW])?)${BETWEEN}*([NSEW]\s*${ANGLE}(?:\s*[NSEW])?)`,
  `(${ANGLE})${BETWEEN}+(${ANGLE})`,
].map(pattern => new RegExp(`^${pattern}$`));

function firstMatch(patterns: RegExp[], text: string): string[] {
  const match = patterns.map(pattern => pattern.exec(text)).find(Boolean);
  return match?.slice(1) ?? [];
}

function tidy(text: string): string {
  const plain = text
    .toUpperCase()
    .replace(/"?LAT(?:ITUDE)?"?\s*[:=.]?/, 'N')
    .replace(/"?(?:LONGITUDE|LONG|LON|LNG)"?\s*[:=.]?/, 'E')
    .replace(/[’′]/g, "'")
    .replace(/[”″]|''/g, '"')
    .replace(/[º˚]/g, '°')
    .replace(/−/g, '-')
    .replace(/[()[\]{}\u200e\u200f]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  const hasDecimalCommas =
    !plain.includes('.') && plain.match(/\d,\d/g)?.length === 2;
  return hasDecimalCommas ? plain.replace(/(\d),(\d)/g, '$1.$2') : plain;
}

function degreesOf(angle: string): number {
  // Whole degrees are 100 km apart, so they are a house number or unfinished typing.
  if (!/[.']/.test(angle)) return NaN;
  const parts = angle.match(/[\d.]+/g) ?? [];
  const [degrees = NaN, minutes = 0, seconds = 0] = parts.map(Number);
  if (minutes >= 60 || seconds > 60) return NaN;
  const size = Number((degrees + minutes / 60 + seconds / 3600).toFixed(6));
  return /[-SW]/.test(angle) ? -size : size;
}

/** Reads a point as people paste one: decimals, degrees and minutes, or a link from a maps app. */
export function parseCoordinates(text: string): Point | null {
  const isLink = /https?:\/\/|geo:/.test(text);
  const [first = '', second = ''] = isLink
    ? firstMatch(LINK_PATTERNS, text.replace(/%2C/gi, ',').replace(/%20/g, ' '))
    : firstMatch(PAIR_PATTERNS, tidy(text));
  const [north, east] = /[EW]/.test(first) ? [second, first] : [first, second];
  if (/[EW]/.test(north) || /[NS]/.test(east)) return null;
  const point = { lat: degreesOf(north), lon: degreesOf(east) };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180 ? point : null;
}
