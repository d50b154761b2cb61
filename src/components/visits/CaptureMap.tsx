import { pointOf, type Capture, type Point } from '@doorproof/domain';
import { VisitMap } from '../maps';

interface CaptureMapProps {
  address: Point;
  capture: Capture | undefined;
  still?: boolean;
}

export function CaptureMap({ capture, ...map }: CaptureMapProps) {
  const point = capture && pointOf(capture.gpsLat, capture.gpsLon);
  return (
    <VisitMap
      {...map}
      fix={point && { ...point, accuracyM: capture.gpsAccuracyM }}
    />
  );
}
