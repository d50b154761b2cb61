import { METRES_PER_DEGREE, type Point } from '@doorproof/domain';

export const northOf = ({ lat, lon }: Point, metres: number): Point => ({
  lat: lat + metres / METRES_PER_DEGREE,
  lon,
});
