import type { Point } from '../model/place';

/** To about a metre, in the form that maps apps take. */
export const describePoint = ({ lat, lon }: Point): string =>
  `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
