import * as z from 'zod';
import { LIMITS } from '../limits';
import {
  latitude,
  longitude,
  numberAsText,
  requiredText,
} from '../model/fields';
import { PIN_PRECISIONS } from '../model/place';
import type { Route } from './route';

export const placeMatchSchema = z.object({
  label: z.string(),
  lat: latitude,
  lon: longitude,
  precision: z.enum(PIN_PRECISIONS),
});
export type PlaceMatch = z.infer<typeof placeMatchSchema>;

export const GEOCODE_BATCH = 100;

export const GEOCODING_ROUTES = {
  geocode: {
    method: 'get',
    path: '/geocode',
    summary: 'Find a written address, best match first',
    access: 'user',
    query: z.object({ q: requiredText(LIMITS.text.address) }),
    reply: z.object({
      results: z.array(placeMatchSchema),
      regionLoaded: z.boolean(),
    }),
  },
  geocodeBatch: {
    method: 'post',
    path: '/geocode/batch',
    summary: 'Find the best match for each of many addresses',
    access: 'supervisor',
    body: z.object({
      addresses: z.array(requiredText(LIMITS.text.address)).max(GEOCODE_BATCH),
    }),
    reply: z.object({
      matches: z.array(placeMatchSchema.nullable()),
      regionLoaded: z.boolean(),
    }),
  },
  reverseGeocode: {
    method: 'get',
    path: '/reverse',
    summary: 'Name the place at a point',
    access: 'user',
    query: z.object({
      lat: numberAsText(latitude),
      lon: numberAsText(longitude),
    }),
    reply: z.object({ address: z.string().nullable() }),
  },
} as const satisfies Record<string, Route>;
