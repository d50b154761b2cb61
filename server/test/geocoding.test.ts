import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { haversineM } from '@doorproof/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { generateTown, sampleAddresses, writeTown } from '../../dev/town';
import { importPlaces } from '../src/services/geocoding/import/import-places';
import { importPostcodes } from '../src/services/geocoding/import/import-postcodes';
import { placesOf } from '../src/services/geocoding/import/osm-places';
import { storeRegion } from '../src/services/geocoding/import/store-region';
import { joinRings, stretchesOf } from '../src/services/osm/rings';
import { northOf, startTestServer } from './support';

const town = generateTown();
const house = town.houses.find(({ locality }) => locality === 'Sector 2');
const onStreet = town.houses.find(
  ({ street, locality }) =>
    street === 'Godavari Gali' && locality === 'Kila Ward',
);

let server, agency, folder, files, beforeAnyRegion;

const lookUp = async (q, user = agency.supervisor) =>
  (await user.call('geocode', { query: { q } })).results;
const best = async (q, user?) => (await lookUp(q, user))[0];
const addressAt = async ({ lat, lon }) =>
  (await agency.executive.call('reverseGeocode', { query: { lat, lon } }))
    .address;

async function saved(name, content) {
  await writeFile(join(folder, name), content);
  return join(folder, name);
}

async function* mapped(...points) {
  for (const [lat, lon, tags] of points) {
    yield* placesOf({
      tags,
      geometry: { type: 'Point', coordinates: [lon, lat] },
    });
  }
}

beforeAll(async () => {
  server = await startTestServer();
  agency = await server.addAgency();
  beforeAnyRegion = await agency.executive.call('geocode', {
    query: { q: 'Sector 2' },
  });
  folder = await mkdtemp(join(tmpdir(), 'doorproof-'));
  files = await writeTown(town, folder);
  await importPlaces(server.db, files.extract);
  await importPostcodes(server.db, files.postcodes);
});

afterAll(async () => {
  await server.stop();
  await rm(folder, { recursive: true });
});

describe('looking up an address', () => {
  it('says so when no region is loaded', () => {
    expect(beforeAnyRegion).toEqual({ results: [], regionLoaded: false });
  });

  it.each([
    ['in full', `House No. ${house.number}, Sector 2, Nandigarh 489006`],
    ['abbreviated', `H.No.${house.number} Sec-2 nandigarh`],
    ['backwards', `Nandigarh, Sector II, #${house.number}`],
    ['misspelt', `${house.number}, Secter 2, Nandigrah`],
    ['with a wrong PIN', `${house.number}, Sector 2, Nandigarh - 489 001`],
    [
      'with a floor and a relative',
      `C/o Ram Lal, ${house.number}, 2nd Floor, Sector 2`,
    ],
    [
      'with a relative and no commas',
      `H NO ${house.number} C/O ASHOK KUMAR SECTOR 2 NANDIGARH`,
    ],
    [
      'after a long name',
      `S/O LATE SH. R. RAM LAL SHARMA H NO ${house.number} SEC 2`,
    ],
    ['with a floor by its initials', `H NO ${house.number} G/F SECTOR 2`],
    ['after its floor', `2 FLOOR ${house.number} SECTOR 2`],
    ['with a ward', `H NO ${house.number} W NO 95 SECTOR 2`],
    ['with a leading zero', `H.No. 0${house.number}, Sector 2`],
    ['with its old number', `Old No. 1, New No. ${house.number}, Sector 2`],
    ['in Hinglish', `${house.number} Sector 2 pani ki tanki ke paas`],
    ['in Devanagari', `मकान नं. ${house.number}, सेक्टर २, नन्दीगढ़`],
  ])('finds a house that is written %s', async (_, written) => {
    const match = await best(written);
    expect(match.precision).toBe('building');
    expect(haversineM(match, house)).toBeLessThan(10);
  });

  it('finds a house by its street, however that is spelt', async () => {
    const match = await best(`${onStreet.number} Godawari Gali Kila Ward`);
    expect(match.label).toBe(
      `${onStreet.number}, Godavari Gali, Kila Ward, Nandigarh`,
    );
  });

  it('finds nearly all of a batch to the door, in their order', async () => {
    const samples = sampleAddresses(town, 100);
    const { matches } = await agency.supervisor.call('geocodeBatch', {
      body: { addresses: samples.map(({ address }) => address) },
    });
    const found = samples.filter(
      (door, at) => haversineM(matches[at], door) < 50,
    );
    expect(found.length).toBeGreaterThanOrEqual(95);
  });

  it.each([
    ['Opp. Agarwal Public School, Sadar Bazar', 'landmark'],
    ['Godavari Gali, Kila Ward', 'street'],
    ['Gandhinagar, Nandigarh', 'locality'],
    ['गांधी नगर', 'locality'],
    ['Unheard-of Towers, Nandigarh 489004', 'postcode'],
    [`House ${house.number}, Nandigarh`, 'city'],
    ['Sector 92, Nandigarh', 'city'],
  ])('calls "%s" no better than a %s', async (written, precision) => {
    expect(await best(written)).toMatchObject({ precision });
  });

  it('weighs names that only resemble, or that other addresses mention', async () => {
    await storeRegion(
      server.db,
      'hills',
      mapped(
        [10, 70, { place: 'suburb', name: 'Sector 71' }],
        [10.05, 70, { shop: 'mall', name: 'Emporiums' }],
        [10.1, 70, { highway: 'bus_stop', name: 'Sector 72 & 4' }],
        [10.15, 70, { 'addr:housenumber': 'C180, Phase 88' }],
        [10.2, 70, { building: 'yes', postal_code: '999123' }],
      ),
    );
    expect((await best('Emporium, Sector 71')).lat).toBeCloseTo(10);
    expect(await lookUp('Sector 724')).toEqual([]);
    expect((await best('Phase 88')).lat).toBeCloseTo(10.15);
    expect((await best('999123')).lat).toBeCloseTo(10.2);
  });

  it('completes a word that is still being typed', async () => {
    expect((await best('Govindp')).label).toBe('Govindpura, Nandigarh');
  });

  it('reads a plus code beside its town', async () => {
    expect(await best('J6C6+22, Nandigarh')).toMatchObject({
      lat: expect.closeTo(23.62, 3),
      lon: expect.closeTo(78.21, 3),
    });
  });

  it.each(['Zzyzx Qwerty', "%_\\'; --", '# , #', '12'])(
    'finds nothing for %s',
    async written => {
      expect(await lookUp(written)).toEqual([]);
    },
  );
});

describe('naming a point', () => {
  it('gives the door, street, locality, town and PIN', async () => {
    expect(await addressAt(onStreet)).toMatch(
      new RegExp(
        `^${onStreet.number}, Godavari Gali, .*Kila Ward, Nandigarh 489001$`,
      ),
    );
  });

  it("fills in a visit's address when it arrives", async () => {
    const visited = await agency.addCase();
    await agency.submitVisit(visited, { at: northOf(onStreet, 0) });
    const [visit] = (await agency.caseFile(visited)).verifications;
    expect(visit.geocodedAddress).toContain('Godavari Gali');
  });

  it.each([
    { lat: 0, lon: 0 },
    { lat: 90, lon: 180 },
  ])('gives null at $lat, $lon', async point => {
    expect(await addressAt(point)).toBeNull();
  });
});

describe('importing a region', () => {
  it('keeps regions side by side, and tells namesakes apart by their town', async () => {
    const door = {
      'addr:housenumber': '12a',
      'addr:street': 'Fürstenstraße',
      'addr:postcode': '9490',
    };
    await storeRegion(
      server.db,
      'alps',
      mapped(
        [47.14, 9.52, { place: 'town', name: 'Bergdorf' }],
        [47.15, 9.52, { place: 'suburb', name: 'Sector 2' }],
        [47.141, 9.521, door],
      ),
    );
    expect((await best('Sector 2, Bergdorf')).lat).toBeCloseTo(47.15);
    expect((await best('Sector 2, Nandigarh')).lat).toBeCloseTo(house.lat, 1);
    expect(await best('Fuerstenstr. 12 A, 9490 Bergdorf')).toMatchObject({
      lat: 47.141,
      precision: 'building',
    });
  });

  it('knows a postcode that is mapped as a locality', async () => {
    await storeRegion(
      server.db,
      'plains',
      mapped([20, 20, { 'addr:suburb': '771234' }]),
    );
    expect((await best('771234')).precision).toBe('postcode');
  });

  it('serves the old places until the new are whole', async () => {
    await storeRegion(
      server.db,
      'isle',
      mapped([10, 10, { place: 'town', name: 'Oldhaven' }]),
    );
    let meanwhile;
    async function* update() {
      yield* mapped([10, 10, { place: 'town', name: 'Freshport' }]);
      meanwhile = await lookUp('Oldhaven');
    }
    await storeRegion(server.db, 'isle', update());
    expect(meanwhile).toHaveLength(1);
    expect(await lookUp('Oldhaven')).toEqual([]);
    expect(await lookUp('Freshport')).toHaveLength(1);
  });

  it('refuses a cut-off extract and keeps the region as it was', async () => {
    const cut = await saved(
      'town-latest.osm.pbf',
      (await readFile(files.extract)).subarray(0, 50_000),
    );
    await expect(importPlaces(server.db, cut)).rejects.toThrow('cut off');
    expect(await best('Gandhi Nagar')).toBeDefined();
  });

  it('refuses each kind of file in place of the other', async () => {
    for (const path of [files.postcodes, folder]) {
      await expect(importPlaces(server.db, path)).rejects.toThrow(
        'not an OpenStreetMap extract',
      );
    }
    await expect(importPostcodes(server.db, files.extract)).rejects.toThrow(
      'not the All India Pincode Directory',
    );
  });

  it("finds a PIN's centre despite missing, swapped and wild positions, unless the file is cut off", async () => {
    const packed = gzipSync(`officename,pincode,district,latitude,longitude
      Alpur B.O,515004,ANANTAPUR,14.70,77.58
      Betpur B.O,515004,ANANTAPUR,77.59,14.71
      Gampur B.O,515004,ANANTAPUR,NA,NA
      Delpur S.O,515004,ANANTAPUR,28.60,88.20`);
    const load = async bytes =>
      importPostcodes(server.db, await saved('pins.csv.gz', bytes), {
        region: 'south',
      });
    await expect(load(packed.subarray(0, -20))).rejects.toThrow('cut off');
    await load(packed);
    expect(await best('515004')).toEqual({
      label: '515004, Anantapur',
      lat: 14.71,
      lon: 77.59,
      precision: 'postcode',
    });
    expect((await best('Betpur, Nandigarh')).label).toBe('Nandigarh');
  });

  it('joins an outline from ways that run either way, and drops one with an absent node', () => {
    const [a, b, c, d] = [
      [0, 0],
      [1, 0],
      [1, 1],
      [0, 1],
    ];
    expect(
      joinRings([
        [a, b, c],
        [a, d, c],
      ]),
    ).toEqual([[a, b, c, d, a]]);
    expect(joinRings(stretchesOf([a, b, undefined, d, a]))).toEqual([]);
  });
});

describe('learning doors', () => {
  const door = northOf(house, 120);

  async function visit(address, record = {}, decision = 'approve') {
    const visited = await agency.addCase({
      address,
      addrLat: house.lat,
      addrLon: house.lon,
    });
    await agency.submitVisit(visited, { at: door, ...record });
    await agency.review(visited, decision);
  }

  beforeAll(() => visit('H.No. 9104, Sec 2-C, opp. Gurudwara, Nandigarh'));

  it.each([
    '#9104 Sector 2C',
    'Nandigarh 489006, Sector-2, House 9104',
    'मकान नं 9104, सेक्टर 2, नंदीगढ़',
  ])('finds an approved door again as "%s"', async written => {
    expect(await best(written)).toMatchObject({
      lat: door.lat,
      lon: door.lon,
      precision: 'visited',
    });
  });

  it.each([
    '9105, Sector 2C',
    '9104, Sector 3',
    '9104, Sector 2D',
    '9104, Nandigarh',
    'Flat 3, 9104, Sector 2C',
  ])('does not take "%s" for that door', async written => {
    expect((await best(written)).precision).not.toBe('visited');
  });

  it.each([
    ['9301, Block A, Gandhi Nagar', '9301, Block B, Gandhi Nagar'],
    ['9306, Block C1, Gandhi Nagar', '9306, C2 Block, Gandhi Nagar'],
    ['9307, Phase 3B-1, Nandigarh', '9307, Ph 3B2, Nandigarh'],
    ['9302, Ramnagar, Nandigarh', '9302, Rajnagar, Nandigarh'],
    ['9303, 4th Cross, Nandigarh', '9303, 4th Cross, Govindpura, Nandigarh'],
    ['9304, Nandigarh Road, Nandigarh', '9304, Mill Road, Nandigarh'],
    ['9305, Ambedkar Bypass, 999001', '9305, Ambedkar Bypass, 999002'],
    ['SCO 9308, Sector 2', 'H.No. 9308, Sector 2'],
    ['Booth 9309, Sector 2', '#9309, Sector 2'],
    ['Shop 9310, Green Towers', 'Flat 9310, Green Towers'],
    ['Flat 931, 932 Mill Road', 'Flat 932, 931 Mill Road'],
    ['SCO 9311, Sector 2', 'Booth 9311, Sector 2'],
    ['Plot 9312, Industrial Area, Phase 7', 'Kothi 9312, Phase 7'],
    ['9313, Gandhi Nagar', '9313, New Gandhi Nagar'],
    ['9314, Sector 2 West', '9314, Sector 2'],
    ['9315, Village Burail, Sector 2', '9315, Sector 2'],
    ['H NO 916 GALI 917 GANDHI NAGAR', 'H NO 917 GALI 916 GANDHI NAGAR'],
    ['NO 9318 4 CROSS 5 MAIN GOVINDPURA', 'NO 9318 5 CROSS 4 MAIN GOVINDPURA'],
    ['R/O WZ-9319 GANDHI NAGAR', '9319 GANDHI NAGAR'],
    ['Flat 9320, Tower 2, Green Towers', 'Flat 9320, Tower 3, Green Towers'],
    ['S/O Ram Singh, VPO Kansal, Ward 5', 'S/O Mohan Lal, VPO Kansal, Ward 5'],
    ...[
      'H.No 9501, S/O Ram Lal {Rampur|Katesar}, PO Bihta',
      'S/O {Ram Lal|Suresh Yadav}, H.No 0, Vill Rampur, PO Bihta',
      'S/O {Ram Das|Sukumar Mondal}, Vill Amtala, South 24 Parganas',
      'S/O {Ramesh|Rajesh} Kumar, Vill Katesar, PO Bihta',
      '9502, {M.G. Road, |}Velachery',
      '{FF|GF}-9503, Shivalik Plaza, Ambawadi',
      'A-9504, Sector {15|15A}',
      '{951|952}, Shanti Society Part {952|951}, Maninagar',
      'Qtr No {953|954}, Type {954|953}, Railway Colony',
      'Flat 955, Old No {12|48}, Kutchery Road',
      'Flat 956, Off {Link|SV} Road, Malad West',
      'Shop 958, Opp {Bus Stand|Civil Hospital}, Kothrud',
      '959, Block A-1, Pocket {B-2|B-3}, Rohini',
      '960, Sector {15|15 Part 2}',
      '{12345|12347} Ventura Blvd Apt 4, Studio City 91604',
      'Flat 957, Sai {Krishna |}Residency, Kondapur',
    ].map(both =>
      ['$1', '$2'].map(choice => both.replace(/\{(.*?)\|(.*?)\}/g, choice)),
    ),
  ])('knows "%s" again, but not as "%s"', async (visited, other) => {
    await visit(visited);
    expect((await best(other))?.precision).not.toBe('visited');
    await visit(other);
    expect(await best(visited)).toMatchObject({
      label: visited,
      precision: 'visited',
    });
  });

  it.each([
    ['Flat 9401, Green Towers', 'H.No. 9401, Green Tower'],
    ['Shop 9402, Green Towers', '9402 Green Towers'],
    ['Flat 941, 942 Mill Road', '942 Mill Rd, Apt 941'],
    ['SCO 9403, Sector 2', 'Shop No. 9403, Sec 2'],
    ['9404, Sector 2', 'S/O RAM KUMAR H NO 9404 G/F SECTOR 2 +91 98765 43210'],
    ['9405/1, Sector 2, Nandigarh', '9405-1, Sector 2, Nandigarh-6'],
    ['C-9406, Jaya Nagar', 'H.No. 9406, Block C, Jayanagar'],
    ['9407, 4th Cross, Govindpura', 'NO 9407 IV CROSS GOVINDPURA NANDIGARH'],
    ['S/O Ram Singh, VPO Kansal', 'Village Kansal, s/o Sh. Ram Singh'],
    ['Quillon Traders, Gandhi Nagar', 'QUILLON TRADERS, GANDHINAGAR'],
  ])('knows "%s" again as "%s"', async (visited, other) => {
    await visit(visited);
    expect((await best(other)).label).toBe(visited);
  });

  it('shows a door to neither an executive nor another organisation', async () => {
    expect((await best('#9104 Sector 2C', agency.executive)).precision).toBe(
      'locality',
    );
    const other = await server.addAgency();
    expect((await best('#9104 Sector 2C', other.supervisor)).precision).toBe(
      'locality',
    );
  });

  it.each([
    ['mocked', '9201, Sector 2', { gpsMocked: true }],
    ['inaccurate', '9202, Sector 2', { gpsAccuracyM: 80, failedCaptures: 3 }],
    [
      'negative',
      '9203, Sector 2',
      { outcome: 'negative', reasonCode: 'shifted' },
    ],
    ['rejected', '9204, Sector 2', {}, 'reject'],
    ['to a whole locality', 'Gandhi Nagar, Nandigarh', {}],
    ['to a whole ward', 'Ward No 95, Govindpura, Nandigarh', {}],
    ['to an unmapped village', 'VPO Burail, Sector 2, Nandigarh', {}],
    ['only near something', 'Near Quillon Dairy, Govindpura', {}],
  ])(
    'learns nothing from a visit that was %s',
    async (_, address, record, ...decision) => {
      await visit(address, record, ...decision);
      expect((await best(address)).precision).toBe('locality');
    },
  );
});
