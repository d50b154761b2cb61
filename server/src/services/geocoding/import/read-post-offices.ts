import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { MB, type Point } from '@doorproof/domain';
import { parse } from 'csv-parse/sync';
import { OperatorError } from '../../../settings/operator-error';

export interface PostOffice extends Point {
  name: string;
  pin: string;
  district: string;
}

// The whole directory unpacks to about 22 MB.
const LARGEST_DIRECTORY = 200 * MB;
const NEEDED_COLUMNS = ['officename', 'pincode', 'latitude', 'longitude'];

const isGzip = (bytes: Buffer) => bytes[0] === 0x1f && bytes[1] === 0x8b;

const isInIndia = ({ lat, lon }: Point) =>
  lat > 6 && lat < 38 && lon > 68 && lon < 98;

const plainHeading = (text: string) =>
  text.toLowerCase().replace(/[^a-z]/g, '');

function orDamaged<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (cause) {
    const message = 'The directory is cut off or damaged. Download it again.';
    throw new OperatorError(message, { cause });
  }
}

function requireColumns(csv: Buffer, file: string) {
  const [firstLine = ''] = csv.toString('utf8', 0, 2000).split('\n');
  const headings = firstLine.split(',').map(plainHeading);
  if (!NEEDED_COLUMNS.every(column => headings.includes(column))) {
    throw new OperatorError(
      `${file} is not the All India Pincode Directory, a CSV file with the columns ${NEEDED_COLUMNS.join(', ')}.`,
    );
  }
}

/** Many rows have no position, or one abroad, or latitude and longitude swapped. */
function officeOf(row: Partial<Record<string, string>>): PostOffice[] {
  const [lat, lon] = [Number(row.latitude), Number(row.longitude)];
  const point = [
    { lat, lon },
    { lat: lon, lon: lat },
  ].find(isInIndia);
  const { officename: name = '', pincode: pin = '', district = '' } = row;
  return point && /^\d{6}$/.test(pin)
    ? [{ ...point, name, pin, district }]
    : [];
}

/** The offices with a usable position in India Post's directory, as .csv or .csv.gz. */
export async function readPostOffices(file: string): Promise<PostOffice[]> {
  const bytes = await readFile(file).catch((cause: unknown) => {
    throw new OperatorError(`${file} can't be opened.`, { cause });
  });
  const csv = isGzip(bytes)
    ? orDamaged(() => gunzipSync(bytes, { maxOutputLength: LARGEST_DIRECTORY }))
    : bytes;
  requireColumns(csv, file);
  return orDamaged(() =>
    parse<Record<string, string>>(csv, {
      bom: true,
      columns: headings => headings.map(plainHeading),
      relax_quotes: true,
      skip_empty_lines: true,
      trim: true,
    }),
  ).flatMap(officeOf);
}
