import { expect, test } from 'vitest';
import { parseCoordinates } from '../../src/services/maps/parse-coordinates';

test.each([
  '30.7333, 76.7794',
  '30.7333,76.7794',
  ' 30.7333\t76.7794\n',
  '(30.7333, 76.7794)',
  '30,7333; 76,7794',
  '30,7333, 76,7794',
  '30.7333° N, 76.7794° E',
  'N30.7333 E76.7794',
  '76.7794E 30.7333N',
  `30°43'59.9"N 76°46'45.8"E`,
  '30° 43′ 59.9″ N, 76° 46′ 45.8″ E',
  "30°43.998'N 76°46.764'E",
  'Lat 30.7333° Long 76.7794°',
  'Longitude: 76.7794, Latitude: 30.7333',
  '{"lat": 30.7333, "lng": 76.7794}',
  'geo:30.7333,76.7794?z=17',
  'My location https://maps.google.com/?q=30.7333%2C76.7794',
  'https://www.google.com/maps/@30.7333,76.7794,17z',
  'https://www.google.com/maps/place/Plaza/@30.1,76.1,12z/data=!8m2!3d30.7333!4d76.7794',
  'https://maps.apple.com/?ll=30.7333,76.7794&q=Pin',
  'https://www.openstreetmap.org/?mlat=30.7333&mlon=76.7794#map=9/30.1/76.1',
])('reads %j as a point', text => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(30.7333, 4),
    lon: expect.closeTo(76.7794, 4),
  });
});

test.each(['-33.45, −70.66', '33.45 S 70.66 W', 'Lat: 33.45 S, Lon: 70.66 W'])(
  'reads %j as south and west',
  text => {
    expect(parseCoordinates(text)).toEqual({ lat: -33.45, lon: -70.66 });
  },
);

test.each([
  '',
  '30.7333',
  '30,7333',
  '30.7333, 7',
  '12, 35',
  '91.5, 76.7',
  '30.7, 181.2',
  '30.7 N 76.7 N',
  "30°61'N 76°46'E",
  '30.7, 76.7, 12.5',
  'House 12.5, Sector 35.2',
  'https://maps.app.goo.gl/Xy12AbC',
])('finds no point in %j', text => {
  expect(parseCoordinates(text)).toBeNull();
});
