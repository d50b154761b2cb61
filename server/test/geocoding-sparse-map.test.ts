import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { haversineM, METRES_PER_DEGREE } from '@doorproof/domain';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { importPostcodes } from '../src/services/geocoding/import/import-postcodes';
import { placesOfRegion } from '../src/services/geocoding/import/region-places';
import { storeRegion } from '../src/services/geocoding/import/store-region';
import { metresPerDegreeOfLongitude } from '../src/services/geocoding/places';
import { startTestServer } from './support';

let server, agency, folder;

/** Positions here are metres east and north of one point. */
const at = (east, north) => ({
  lat: 20 + north / METRES_PER_DEGREE,
  lon: 80 + east / metresPerDegreeOfLongitude(20),
});
const lonLat = ([east, north]) => [at(east, north).lon, at(east, north).lat];

const feature = (type, coordinates, tags) => ({
  tags,
  geometry: { type, coordinates },
});
const node = (spot, tags) => feature('Point', lonLat(spot), tags);
const way = (spots, tags) =>
  feature('MultiLineString', [spots.map(lonLat)], tags);
const outline = (spots, tags) =>
  feature('MultiPolygon', [[[...spots, spots[0]].map(lonLat)]], tags);
const city = (spot, name) => node(spot, { place: 'city', name });
const suburb = (spot, name) => node(spot, { place: 'suburb', name });
const doorOn = (spot, number, street) =>
  node(spot, { 'addr:housenumber': number, 'addr:street': street });

const mapOf = (...features) =>
  storeRegion(server.db, 'map', placesOfRegion(features.flat()));

async function directoryOf(...offices) {
  const rows = offices.map(([name, pin, spot]) => [name, pin, lonLat(spot)]);
  const file = join(folder, 'offices.csv');
  await writeFile(
    file,
    ['officename,pincode,longitude,latitude', ...rows].join('\n'),
  );
  await importPostcodes(server.db, file);
}

const lookUp = async q =>
  (await agency.supervisor.call('geocode', { query: { q } })).results;
const best = async q => (await lookUp(q))[0];
const missM = async (q, east, north) =>
  haversineM(await best(q), at(east, north));

beforeAll(async () => {
  server = await startTestServer();
  agency = await server.addAgency();
  folder = await mkdtemp(join(tmpdir(), 'doorproof-'));
});

afterAll(async () => {
  await server.stop();
  await rm(folder, { recursive: true });
});

describe('a lettered part that the map lacks', () => {
  const sectors = range(1, 7).map(n => suburb([n * 900, 0], `Sector ${n}`));
  const shopsIn = (letter, northOf) =>
    range(1, 5).map(n =>
      node([n * 900, northOf(n)], { 'addr:suburb': `Sector ${n}${letter}` }),
    );
  const southernCs = shopsIn('C', () => -300);

  it.each([
    'Sector 5-C',
    'sec 5 (c)',
    '1151, 5 C, Sector 5',
    'Sector 5-C, S.A.S. Nagar',
    'सेक्टर ५-सी',
    'ਸੈਕਟਰ ੫ C',
  ])('lies as its neighbours\' do, written "%s"', async written => {
    await mapOf(sectors, southernCs);
    expect(await missM(written, 4500, -350)).toBeLessThan(150);
  });

  it.each(['Sector 5', '5 Sector', 'Sector #5', 'Sector 5 C.R.P. Nagar'])(
    'is not read into "%s"',
    async written => {
      await mapOf(sectors, southernCs);
      expect(await missM(written, 4500, 0)).toBeLessThan(20);
    },
  );

  it('is not guessed where the neighbours differ', async () => {
    await mapOf(
      sectors,
      shopsIn('C', n => (n % 2 ? 300 : -400)),
    );
    expect(await missM('Sector 5C', 4500, 0)).toBeLessThan(20);
  });

  it('gives way to a sector that is mapped with that letter', async () => {
    await mapOf(sectors, southernCs, suburb([4500, 2000], 'Sector 5C'));
    expect(await missM('Sector 5C', 4500, 2000)).toBeLessThan(100);
  });

  it.each([
    ['#8/5C, Alphabad', 'Sector 5C, Alphabad', -350],
    ['8/5-C, opp. Sharma Sweets, Alphabad', 'Sector 5C, Alphabad', -350],
    ['4206/46, Alphabad', 'Sector 46, Alphabad', 2000],
  ])('is read into "%s"', async (written, label, north) => {
    const last = suburb([4500, 2000], 'Sector 46');
    await mapOf(city([2000, 0], 'Alphabad'), sectors, last, southernCs);
    expect(await best(written)).toMatchObject({ label, precision: 'locality' });
    expect(await missM(written, 4500, north)).toBeLessThan(150);
  });

  it('moves the pin but not its precision where another locality is named', async () => {
    await mapOf(city([2000, 0], 'Alphabad'), sectors, southernCs);
    const written = '8/5C, Unmapped Nagar, Alphabad';
    expect(await missM(written, 4500, -350)).toBeLessThan(150);
    expect((await best(written)).precision).toBe('city');
  });

  it.each(['5C, Alphabad', '12/5, Alphabad'])(
    'leaves "%s" at the centre of its town',
    async written => {
      await mapOf(city([2000, 0], 'Alphabad'), sectors, southernCs);
      expect(await missM(written, 2000, 0)).toBeLessThan(20);
    },
  );
});

describe("a locality's pin", () => {
  it('moves towards its lanes', async () => {
    const lanes = range(200, 900, 100).map(east =>
      way(
        [
          [east, -400],
          [east, 400],
        ],
        { highway: 'residential' },
      ),
    );
    await mapOf(node([0, 0], { place: 'village', name: 'Khetpur' }), lanes);
    expect(await missM('Khetpur', 350, 0)).toBeLessThan(100);
  });

  it('is in the bulk of an outline with a long spur', async () => {
    const corners = [
      [0, 0],
      [4000, 0],
      [1000, 20],
      [1000, 1000],
      [0, 1000],
    ];
    await mapOf(outline(corners, { landuse: 'residential', name: 'Lampur' }));
    expect(await missM('Lampur', 500, 500)).toBeLessThan(100);
  });
});

describe('namesakes', () => {
  const twinCities = [
    city([0, 0], 'Alphabad'),
    city([9000, 0], 'Betagarh'),
    suburb([500, 0], 'Sector 3'),
  ];

  it("offers the named town before the next town's sector, and says whose that is", async () => {
    await mapOf(twinCities);
    expect(await lookUp('Sector 3, Betagarh')).toMatchObject([
      { label: 'Betagarh', precision: 'city' },
      { label: 'Sector 3, Alphabad', precision: 'locality' },
    ]);
  });

  it("does not call the next town's landmark or door exact", async () => {
    const door = { 'addr:housenumber': '40', 'addr:street': 'Mill Road' };
    await mapOf(
      city([0, 0], 'Alphabad'),
      node([9000, 0], { place: 'town', name: 'Betagarh' }),
      node([0, 900], { name: 'Water Tank' }),
      node([900, 0], door),
    );
    expect(await lookUp('Near water tank, Betagarh')).toMatchObject([
      { label: 'Betagarh', precision: 'city' },
      { label: 'Water Tank, Alphabad', precision: 'locality' },
    ]);
    expect(await best('40 Mill Road, Betagarh')).toMatchObject({
      label: '40, Mill Road, Alphabad',
      precision: 'locality',
    });
  });

  it('names the town that the addresses around give, though another is nearer', async () => {
    const shops = range(3).map(n =>
      node([5500, n * 1600 - 1600], { 'addr:city': 'ALPHABAD' }),
    );
    await mapOf(twinCities, suburb([5500, 0], 'Sector 51'), shops);
    expect((await best('Sector 51')).label).toBe('Sector 51, Alphabad');
    expect(
      await agency.executive.call('reverseGeocode', { query: at(5500, 100) }),
    ).toEqual({ address: 'Sector 51, Alphabad' });
  });

  it("keeps a town's pin in that town", async () => {
    await mapOf(twinCities, node([7000, 0], { name: 'Gulmohar Sweets' }));
    expect((await best('Gulmohar, Alphabad')).precision).toBe('city');
    expect(await missM('Gulmohar, Alphabad', 0, 0)).toBeLessThan(20);
  });

  it.each([
    ['Sector 3, Btg', 'Sector 3, Betagarh'],
    ['Sec 3 BGH (M.P.) 440009', 'Sector 3, Betagarh'],
    ['Sector 3, Abd.', 'Sector 3, Alphabad'],
    ['12, BTR', 'BTR Layout, Alphabad'],
  ])('reads the three letters of "%s" as %s', async (written, label) => {
    await mapOf(
      twinCities,
      suburb([9500, 0], 'Sector 3'),
      suburb([0, 2000], 'BTR Layout'),
    );
    expect((await best(written)).label).toBe(label);
  });

  it("keeps to the named town's sector though only the next town's has the door", async () => {
    const door = node([600, 0], { 'addr:housenumber': '214' });
    await mapOf(twinCities, door, suburb([9500, 0], 'Sector 3'));
    expect(await missM('214, Sector 3, Betagarh', 9500, 0)).toBeLessThan(100);
  });

  it("prefers the named town's phase to a better known one on the way there", async () => {
    const shops = range(6).map(n =>
      node([3400, n * 360 - 900], { 'addr:street': 'Phase 2' }),
    );
    await mapOf(twinCities, suburb([3500, 0], 'Phase 2'), shops);
    expect((await best('Phase 2, Betagarh')).label).toBe('Phase 2, Alphabad');
    const own = node([12_000, 0], { name: 'Phase 2' });
    await mapOf(twinCities, suburb([3500, 0], 'Phase 2'), shops, own);
    expect(await missM('Phase 2, Betagarh', 12_000, 0)).toBeLessThan(200);
  });

  it('gives the same pin whatever far regions are loaded', async () => {
    const here = [...twinCities, suburb([1400, 0], 'Tilak Nagar')];
    await mapOf(here);
    const alone = await best('Sector 3, Tilak Nagar, Alphabad');
    const far = range(1, 9).map(n => suburb([n * 100_000, 0], 'Sector 3'));
    await mapOf(here, far);
    expect(await best('Sector 3, Tilak Nagar, Alphabad')).toEqual(alone);
  });

  it("takes the next town's sector when the PIN is there too", async () => {
    await mapOf(twinCities, node([700, 0], { 'addr:postcode': '440003' }));
    expect(await missM('Sector 3, Betagarh 440003', 500, 0)).toBeLessThan(100);
  });

  it.each([
    ['Sector 38 (West)', 'Sector 38', 'Sector 38 West'],
    ['24, Street 18, F-6/2', 'F-7', 'F-6'],
    ['Sector G-9', 'G-8', 'G 9'],
    ['Kailash Puram 2', 'Kailash Puram I', 'Kailash Puram II'],
    ['Kailash Puram Part-III', 'Kailash Puram 1', 'Kailash Puram 3'],
    ['Phase 2, Indl Area', 'Phase 2', 'Industrial Area Phase II'],
    ['Sec-15 Part-2', 'Sector 15-I', 'Sector 15-II'],
    ['KAILASH PURAM II 440001', 'Kailash Puram I', 'Kailash Puram II'],
    ['Sector 22/23', 'Sector 2', 'Sector 22'],
    ['HAL II Stage', 'HAL 3rd Stage', 'HAL 2nd Stage'],
  ])('tells "%s" from %s', async (written, other, meant) => {
    await mapOf(suburb([0, 0], other), suburb([3000, 0], meant));
    expect(await missM(written, 3000, 0)).toBeLessThan(100);
  });

  it('finds a misspelt village among far ones that are spelt as closely', async () => {
    const far = [...'bcdefgh'].map(letter =>
      suburb([500_000, 0], `${letter}andola`),
    );
    await mapOf(twinCities, far, suburb([0, 3000], 'Kandolan'));
    expect(await missM('Kandola, Alphabad', 0, 3000)).toBeLessThan(100);
  });

  it('knows industrial land as an industrial area', async () => {
    const corners = [
      [3000, 0],
      [4000, 0],
      [4000, 1000],
      [3000, 1000],
    ];
    await mapOf(
      suburb([0, 0], 'Phase 2'),
      outline(corners, { landuse: 'industrial', name: 'Phase 2' }),
    );
    expect(await missM('Industrial Area Ph-2', 3500, 500)).toBeLessThan(100);
  });

  it('does not take one numbered gate or lane for another', async () => {
    await mapOf(
      node([0, 0], { barrier: 'gate', name: 'Gate No. 7' }),
      node([0, 900], { 'addr:street': 'Galli Number 5' }),
    );
    expect(await lookUp('Gate no 2, Gali #28')).toEqual([]);
    expect(await missM('Gali #5', 0, 900)).toBeLessThan(20);
  });
});

describe('a house that the map gives only a number', () => {
  beforeAll(() =>
    mapOf(
      range(1, 6).map(n => suburb([n * 1500, 0], `Sector ${n}`)),
      suburb([9000, 0], 'Model Town 2'),
      node([3680, 300], { 'addr:housenumber': '4206' }),
      node([9600, 0], { 'addr:housenumber': '2' }),
    ),
  );

  it('is found at the edge of its sector', async () => {
    expect(await best('H.No. 4206, Sec 2')).toMatchObject({
      label: '4206, Sector 2',
      precision: 'building',
    });
    expect(await missM('H.No. 4206, Sec 2', 3680, 300)).toBeLessThan(1);
  });

  it.each(['Room 2, H.No. 4206, Sec 2', 'H.No. 4206, near Sweet Shop, Sec 2'])(
    'is found as "%s"',
    async written => {
      expect(await missM(written, 3680, 300)).toBeLessThan(1);
    },
  );

  it.each([
    ['H.No. 4206, Sec 3', 'Sector 3'],
    ['Shop 4206, Sec 2', 'Sector 2'],
    ['Model Town 2', 'Model Town 2'],
  ])('is not taken for "%s"', async (written, label) => {
    expect(await best(written)).toMatchObject({ label, precision: 'locality' });
  });

  it('is imported from a map with no locality', async () => {
    const house = node([0, 0], { 'addr:housenumber': '4206' });
    expect((await mapOf(house)).places).toBeGreaterThan(0);
  });
});

describe('the numbers of houses, shops and flats', () => {
  beforeAll(() =>
    mapOf(
      suburb([0, 0], 'Sector 5'),
      doorOn([200, 0], 'SCO 83-84', 'Sector 5'),
      doorOn([0, 200], 'Plot No. 2', 'Sector 5'),
      way(
        [
          [5000, 0],
          [5600, 0],
        ],
        { highway: 'residential', name: 'Mill Road' },
      ),
      doorOn([5000, 0], '14', 'Mill Road'),
      doorOn([5600, 0], '40', 'Mill Road'),
    ),
  );

  it.each([
    'Flat 14, 40 Mill Road',
    'Apt. 14, 40 Mill Rd',
    'Mill Road 40, Office No. 14',
    'Shop #14, 40, Mill Road',
    'F.No. 14, Plot 40, Mill Road',
    'Flat 40, 40 Mill Road',
    'Shop 40, Mill Road',
    'SCO 40, 9D, Mill Road',
  ])('finds the building of "%s"', async written => {
    expect(await best(written)).toMatchObject({
      label: '40, Mill Road',
      precision: 'building',
    });
  });

  it.each([
    ['S.C.O. 84, Sector 5', 'SCO 83-84, Sector 5'],
    ['H.No. 2, Sector 5', 'Plot No. 2, Sector 5'],
  ])('takes "%s" for %s', async (written, label) => {
    expect(await best(written)).toMatchObject({ label, precision: 'building' });
  });

  it.each([
    ['H.No. 83, Sector 5', 'Sector 5'],
    ['#84, Sector 5', 'Sector 5'],
    ['Shop 83, SCO 45, Sector 5', 'Sector 5'],
    ['Flat 2, Sector 5', 'Sector 5'],
    ['Flat 14, Mill Road', 'Mill Road'],
    ['Shop 14, 77 Mill Road', 'Mill Road'],
  ])('gives "%s" no door, only %s', async (written, label) => {
    expect((await best(written)).label).toBe(label);
  });
});

describe('a number that is not on the door', () => {
  const house = (spot, number, street = 'Tilak Vihar') =>
    doorOn(spot, number, street);

  beforeAll(() =>
    mapOf(
      city([0, 0], 'Alphabad'),
      suburb([0, 0], 'Tilak Vihar'),
      house([300, 0], '3'),
      house([0, 300], '91'),
      house([0, -300], '440'),
      house([-300, 0], 'C-91'),
      house([3000, 0], '42', 'Gali No. 10'),
    ),
  );

  it.each([
    'H NO 436, Tilak Vihar, +91 9876543210',
    'Tilak Vihar, Alphabad-3',
    '436 GALI 3 TILAK VIHAR',
    'Near Gate No 3, Tilak Vihar',
    'Tower 3, Tilak Vihar',
    '436-3, Tilak Vihar',
    '436, 3 Floor, Tilak Vihar',
    'Old No. 3, New No. 436, Tilak Vihar',
    'BG-91, Tilak Vihar',
    'GF-3, Tilak Vihar',
    '91, Tilak Vihar Extn',
    'Khasra No 91, Tilak Vihar',
    '91, S.R. Apartments, Tilak Vihar',
    'H.No 91 S/O Ram Lal Garhi, Tilak Vihar',
    'Tilak Vihar, Alphabad - 440 102, Maharashtra',
    'R/O D-91 TILAK VIHAR',
    'H.No. 91, Block D, Tilak Vihar',
    '91, Sai Krupa Apartments, Tilak Vihar',
    'H.No. 42, Gali No. 10, Alphabad',
  ])('gives "%s" only a rough pin', async written => {
    expect((await best(written)).precision).toBe('locality');
  });

  it.each([
    'R/O C-91 TILAK VIHAR',
    'RAJESH SHARMA C 91 TILAK VIHAR',
    'H.No. 91, Block C, Tilak Vihar',
    'H.N. C-91, Tilak Vihar',
  ])('keeps the block of "%s"', async written => {
    expect(await best(written)).toMatchObject({
      label: 'C-91, Tilak Vihar, Alphabad',
      precision: 'building',
    });
  });
});

describe('a name', () => {
  it.each([
    ['11th Cross', '11th Cross Road'],
    ['Kalpana', 'Kalpana Talkies'],
    ['100ft Rd', '100 Feet Road'],
    ['Vijay Char Rasta', 'Vijay Cross Roads'],
    ['OppositeKalpana Talkies', 'Kalpana Talkies'],
    ['B/H Kalpana Talkies', 'Kalpana Talkies'],
    ['Gomati Nagar Dairy', 'Gomtinagar Dairy'],
    ['Rajajipuram Dairy', 'Rajaji Puram Dairy'],
  ])('written "%s" is the map\'s %s', async (written, name) => {
    await mapOf(node([0, 0], { highway: 'bus_stop', name }));
    expect((await best(written)).label).toBe(name);
  });

  it("is its owner's for a cash machine that has none", async () => {
    await mapOf(node([0, 0], { amenity: 'atm', operator: 'Narmada Bank' }));
    expect(await missM('near Narmada Bank', 0, 0)).toBeLessThan(20);
  });

  it('may be in a script whose letters take four bytes', async () => {
    await mapOf(suburb([0, 0], '𑀫𑀳𑀸𑀯𑀺𑀳𑀸𑀭'));
    expect(await missM('𑀫𑀳𑀸𑀯𑀺𑀳𑀸𑀭', 0, 0)).toBeLessThan(20);
  });
});

describe('the postal directory', () => {
  beforeAll(async () => {
    await mapOf(
      city([0, 0], 'Alphabad'),
      suburb([500, 0], 'Sector 3'),
      node([550, 0], { 'addr:housenumber': '214' }),
      node([0, 2000], { name: 'Royal Kalpana Talkies' }),
      node([900, 0], { 'addr:city': 'Mandi' }),
    );
    await directoryOf(
      ['Mandi H.O', '445001', [0, 200_000]],
      ['Alphabad H.O', '441001', [0, 0]],
      ['Dariyapur B.O', '441002', [0, 0]],
      ['Hallopur B.O', '441002', [0, 0]],
      ['Manipura S.O', '441002', [12_000, 0]],
      ['Navpura H.O', '441003', [0, 9000]],
      ['Navpura East S.O', '441003', [0, -500_000]],
      ['Navpura West S.O', '441003', [0, -700_000]],
      ['Shantigram B.O', '781005', [900_000, 0]],
    );
  });

  it.each(['Sector 3, Mandi', 'H.No. 214 Sec 3 Mandi'])(
    'puts "%s" in its own town, which the map has only by a slip',
    async written => {
      expect(await lookUp(written)).toMatchObject([
        { label: 'Mandi', precision: 'city' },
        { label: expect.stringContaining('Alphabad'), precision: 'locality' },
      ]);
    },
  );

  it.each(['Sector 3, Sabzi Mandi', 'Sector 3, Mandi Road'])(
    'does not read that town into "%s"',
    async written => {
      expect(await missM(written, 500, 0)).toBeLessThan(20);
    },
  );

  it("does not place a village at the head office's point", async () => {
    expect(await lookUp('Dariyapur')).toEqual([]);
    expect(await missM('Dariyapur 441002', 12_000, 0)).toBeLessThan(20);
  });

  it('places a PIN in its district though most of its offices are not', async () => {
    expect(await missM('441003', 0, 9000)).toBeLessThan(20);
  });

  it('still places a PIN that has no point of its own', async () => {
    expect(await missM('441001', 0, 0)).toBeLessThan(20);
  });

  it('offers the named landmark after a PIN that may be wrong', async () => {
    expect(await lookUp('Opp. Royal Kalpana Talkies, 781005')).toMatchObject([
      { label: '781005', precision: 'postcode' },
      { label: expect.stringContaining('Kalpana'), precision: 'locality' },
    ]);
  });

  it("prefers the PIN to a village's namesake in another state", async () => {
    expect(await missM('Shantigram 441002', 12_000, 0)).toBeLessThan(20);
  });
});
