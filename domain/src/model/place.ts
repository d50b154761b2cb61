export interface Point {
  lat: number;
  lon: number;
}

export const PIN_PRECISIONS = [
  'building',
  'landmark',
  'street',
  'locality',
  'postcode',
  'city',
  'visited',
  'manual',
] as const;
export type PinPrecision = (typeof PIN_PRECISIONS)[number];

/** These pins mark the centre of an area, which can be far from the door. */
const APPROXIMATE_PRECISIONS: readonly PinPrecision[] = [
  'locality',
  'postcode',
  'city',
];

export const isApproximate = (precision: PinPrecision): boolean =>
  APPROXIMATE_PRECISIONS.includes(precision);

export const pointOf = (
  lat: number | null,
  lon: number | null,
): Point | null => (lat === null || lon === null ? null : { lat, lon });

export const pinOf = (place: { addrLat: number; addrLon: number }): Point => ({
  lat: place.addrLat,
  lon: place.addrLon,
});
