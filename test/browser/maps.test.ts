import { join } from 'node:path';
import { describePoint, haversineM } from '@doorproof/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { generateTown } from '../../dev/town';
import { importPlaces } from '../../server/src/services/geocoding/import/import-places';
import { DOOR, startTestServer } from '../../server/test/support';
import { parseCoordinates } from '../../src/services/maps/parse-coordinates';
import { launchChromium, openPhone } from './support';
import { PREVIEW_FOLDER } from './support/global-setup';

const { houses } = generateTown();
const MARKUP = '<img src=x> & "Sons"';

let server, agency, browser;

beforeAll(async () => {
  server = await startTestServer();
  agency = await server.addAgency();
  browser = await launchChromium();
  const at = ({ lat, lon }) => ({ addrLat: lat, addrLon: lon });
  await agency.addCase({ customerName: 'Asha Verma', ...at(houses[0]) });
  await agency.addCase({ customerName: 'Ravi Verma', ...at(houses[0]) });
  const referred = await agency.addCase({
    customerName: MARKUP,
    ...at(houses.at(-1)),
  });
  await agency.submitVisit(referred);
  await agency.review(referred, 'refer_back');
});
afterAll(async () => {
  await browser.close();
  await server.stop();
});

const eventually = read => expect.poll(read, { timeout: 20_000 });

describe("an executive's Map tab", () => {
  const mapRequests = [];
  let phone, page, map;

  beforeAll(async () => {
    phone = await openPhone(browser, server.url);
    ({ page } = phone);
    page.on('request', request => {
      if (request.frame() !== page.mainFrame())
        mapRequests.push(new URL(request.url()).pathname);
    });
    await phone.signIn(agency.executive);
    await page.getByRole('tab', { name: 'Map' }).click();
    map = page.getByTitle('Map of open cases').contentFrame();
  });

  test('draws streets with their credit, and the page asks the network for nothing', async () => {
    await map.getByText('© OpenStreetMap contributors').waitFor();
    const shadesDrawn = () =>
      map
        .locator('canvas.leaflet-tile-loaded')
        .evaluateAll(tiles =>
          Math.max(
            ...tiles.map(
              tile =>
                new Set(tile.getContext('2d').getImageData(0, 0, 256, 256).data)
                  .size,
            ),
          ),
        );
    await eventually(shadesDrawn).toBeGreaterThan(50);
    expect(mapRequests).toEqual(['/desk/map/page.html']);
  });

  test('brings its own font for Hindi', async () => {
    const loaded = await map.locator('#map').evaluate(async element => {
      const { font } = getComputedStyle(element);
      const faces = await document.fonts.load(font, 'पता');
      return faces.map(face => face.status);
    });
    expect(loaded).toEqual(['loaded']);
    expect(mapRequests).toEqual(['/desk/map/page.html']);
  });

  test('shows a name as text', async () => {
    await map
      .getByRole('button', { name: `${MARKUP}, Referred back` })
      .waitFor();
    expect(await map.locator('img').count()).toBe(0);
  });

  test('shows one status alone when its count is pressed', async () => {
    const assigned = page.getByRole('checkbox', {
      name: 'Show only Assigned (2)',
    });
    await assigned.click();
    await map
      .getByRole('button', { name: MARKUP })
      .waitFor({ state: 'detached' });
    await assigned.click();
    await map.getByRole('button', { name: MARKUP }).waitFor();
  });

  test('says how to allow the position, and shows it once allowed', async () => {
    const locate = page.getByRole('button', { name: 'Show my position' });
    await phone.steer({ location: 'blocked' });
    await locate.click();
    await page.getByText('Allow precise location').waitFor();

    await phone.steer({ location: 'granted' });
    await locate.click();
    await map.getByRole('img', { name: 'Your position' }).waitFor();
  });

  test('opens a cluster into the cases at one door, and a pin into its case', async () => {
    await page.getByRole('button', { name: 'Show all pins' }).click();
    await map.getByRole('button', { name: '2 cases, zoom in' }).click();
    await map
      .getByRole('button', { name: 'Asha Verma' })
      .click({ trial: true });
    await map.getByRole('button', { name: 'Ravi Verma' }).click();
    await page.getByTitle('Map of the address').waitFor();
    await page.getByRole('heading', { name: 'Ravi Verma' }).waitFor();
  });
});

describe('the pin of a new case', () => {
  const [house] = houses;
  let page, complaints, frame, address, coordinates;

  const pin = async () => parseCoordinates(await coordinates.inputValue());

  beforeAll(async () => {
    const phone = await openPhone(browser, server.url);
    ({ page, complaints } = phone);
    await phone.signIn(agency.supervisor);
    await page.getByRole('tab', { name: 'Cases' }).click();
    await page.getByRole('button', { name: 'New case' }).click();
    frame = page.getByTitle('Map for placing the pin');
    address = page.getByRole('textbox', { name: 'Address' });
    coordinates = page.getByRole('textbox', { name: 'Coordinates' });
  });

  test('is not looked up while no region is loaded, and the form says so', async () => {
    await address.fill('Gandhi Nagar');
    await page.getByText('No region is loaded').waitFor();
    await importPlaces(server.db, join(PREVIEW_FOLDER, 'town.osm.pbf'));
  });

  test("goes to a city's centre only when that is chosen, and with a warning", async () => {
    await address.fill('Nandigarh');
    const match = page.getByRole('button', { name: /Somewhere in the city/ });
    await match.waitFor();
    expect(await pin()).toBeNull();
    await match.click();
    await page.getByText('This pin is only approximate').waitFor();
  });

  test('goes to the chosen building, and the address stays as it was typed', async () => {
    const written = `H.No. ${house.number}, 2nd floor, ${house.street}, ${house.locality}`;
    await address.fill(written);
    await page
      .getByRole('button', { name: /Building/ })
      .first()
      .click();

    expect(haversineM(await pin(), house)).toBeLessThan(15);
    expect(await address.inputValue()).toBe(written);
    expect(await page.getByText('only approximate').count()).toBe(0);
    // The scale shows that the map has followed the pin, which it does a moment later.
    await frame
      .contentFrame()
      .getByText(/^(50|100) m$/)
      .waitFor();
  });

  test('moves with a tap, and with a drag', async () => {
    await frame.click({ position: { x: 90, y: 90 } });
    await page.getByText('Placed by hand').waitFor();
    const tapped = await pin();
    expect(tapped.lon).toBeLessThan(house.lon);

    await frame.contentFrame().getByRole('img', { name: 'Pin' }).hover();
    const { x, y } = await frame.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + 240, y + 150, { steps: 4 });
    await page.mouse.up();
    await eventually(async () => (await pin()).lon).toBeGreaterThan(house.lon);
  });

  test('can be pasted, with a note outside the pack and an offer to mend a swapped pair', async () => {
    await coordinates.fill(
      `https://maps.google.com/?q=${DOOR.lat},${DOOR.lon}`,
    );
    await page.getByText("Outside the street map's area").waitFor();

    await coordinates.fill(`${house.lon} ${house.lat}`);
    await page.getByText('Swap them').click();
    expect(await coordinates.inputValue()).toBe(describePoint(house));
  });

  test('stays put when what was pasted holds no coordinates', async () => {
    await coordinates.fill('https://maps.app.goo.gl/Xy12AbC');
    await coordinates.blur();
    await page.getByRole('alert').getByText('the pin has not moved').waitFor();
    expect(complaints).toEqual([]);
  });
});
