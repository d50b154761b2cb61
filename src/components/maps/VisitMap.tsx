import {
  describeDistance,
  distanceFromPinM,
  isMismatch,
  LIMITS,
  type Point,
} from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { useTerms, useTheme } from '../../hooks';
import type { Overlay } from './map-messages';
import { MapSurface, type MapFraming } from './MapSurface';
import { useMapPage } from './useMapPage';

interface VisitMapProps extends MapFraming {
  address: Point;
  fix?: (Point & { accuracyM: number | null }) | null;
  /** The second point of a flag. */
  other?: (Point & { label: string }) | null;
}

/** The address in its 500 m ring, against where the visit was captured. Fills its parent. */
export function VisitMap({ address, fix, other, ...framing }: VisitMapProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const { colors } = useTheme();
  const page = useMapPage();
  const distanceM = fix
    ? distanceFromPinM({ gpsLat: fix.lat, gpsLon: fix.lon }, address)
    : null;
  const distance = describeDistance(distanceM ?? 0, terms);

  const door = { lat: address.lat, lon: address.lon, color: colors.green };
  const overlay: Overlay = {
    marks: [
      {
        ...door,
        glyph: 'door',
        label: t('field.address'),
        captioned: Boolean(fix),
      },
    ],
    circles: [{ ...door, radiusM: LIMITS.mismatchDistanceM, dashed: true }],
  };
  if (fix) {
    const color = isMismatch(distanceM) ? colors.red : colors.blue;
    const captured = { lat: fix.lat, lon: fix.lon, color };
    overlay.marks.push({
      ...captured,
      label: t('map.visit.captured', { distance }),
      captioned: true,
    });
    overlay.circles.push({ ...captured, radiusM: fix.accuracyM ?? 0 });
    overlay.link = [door, captured];
  }
  if (other) {
    overlay.marks.push({
      ...other,
      color: colors.violet,
      glyph: 'ring',
      captioned: true,
    });
  }

  return (
    <MapSurface
      {...framing}
      page={page}
      label={
        fix
          ? t('map.visit.comparisonLabel', { distance })
          : t('map.visit.addressLabel')
      }
      overlay={overlay}
      focus={[...overlay.marks, ...overlay.circles]}
      // To about 100 m, so that a wandering fix doesn't keep undoing the user's zoom.
      focusKey={overlay.marks
        .map(({ lat, lon }) => [lat.toFixed(3), lon.toFixed(3)])
        .join()}
    />
  );
}
