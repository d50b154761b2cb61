import { haversineM, type Point } from '@doorproof/domain';

const METRES_PER_DEGREE = haversineM({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });

export const northOf = ({ lat, lon }: Point, metres: number): Point => ({
  lat: lat + metres / METRES_PER_DEGREE,
  lon,
});
