import {
  describePoint,
  isApproximate,
  LIMITS,
  type PinPrecision,
  type Point,
} from '@doorproof/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks';
import { covers } from '../../services/maps/pack-coverage';
import { RADIUS } from '../../themes';
import { Banner } from '../feedback';
import { FieldError } from '../inputs';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { CoordinatesField } from './CoordinatesField';
import { MapSurface } from './MapSurface';
import { PrecisionChip } from './PrecisionChip';
import { useMapPage } from './useMapPage';

export interface PlacedPin extends Point {
  precision: PinPrecision;
}

interface PinFieldProps {
  pin: PlacedPin | null;
  onPinChange: (pin: PlacedPin) => void;
  error?: string;
  /** The screen already says that the pin is approximate. */
  warned?: boolean;
}

/** How much ground is shown around a new pin. */
const VIEW_RADIUS_M = { exact: 120, approximate: 600 };

/** A map on which the pin is tapped into place, dragged, or pasted as coordinates. */
export function PinField({ pin, onPinChange, error, warned }: PinFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const placeByHand = (point: Point) =>
    onPinChange({ ...point, precision: 'manual' });

  // The map follows a pin that comes from elsewhere, and holds still under the user's finger.
  const [pointed, setPointed] = useState({ at: '', focusKey: '' });
  const pinAt = pin ? describePoint(pin) : '';
  const focusKey = pinAt === pointed.at ? pointed.focusKey : pinAt;
  const page = useMapPage({
    onPoint(point) {
      setPointed({ at: describePoint(point), focusKey });
      placeByHand(point);
    },
  });

  const approximate = pin !== null && isApproximate(pin.precision);
  const color = approximate ? colors.amber : colors.green;
  const spots = pin ? [{ lat: pin.lat, lon: pin.lon, color }] : [];
  const pack = page.started?.pack;
  const swapped = pin && { lat: pin.lon, lon: pin.lat };
  const seemsSwapped =
    pack && swapped && !covers(pack, pin) && covers(pack, swapped);

  return (
    <Column gap="sm">
      <Row spread wrap>
        <Text variant="small" tone="muted">
          {t(pin ? 'map.pin.move' : 'map.pin.place')}
        </Text>
        {pin && <PrecisionChip precision={pin.precision} />}
      </Row>
      {approximate && !warned && (
        <Banner
          tone="amber"
          title={t('map.pin.approximateTitle')}
          message={t('map.pin.approximate')}
        />
      )}
      <View
        style={[
          styles.map,
          { borderColor: error ? colors.red : colors.outline },
        ]}
      >
        <MapSurface
          page={page}
          label={t('map.pin.mapLabel')}
          overlay={{
            marks: spots.map(spot => ({
              ...spot,
              label: t('field.pin'),
              glyph: 'door',
              draggable: true,
            })),
            circles: spots.map(spot => ({
              ...spot,
              radiusM: LIMITS.mismatchDistanceM,
              dashed: true,
            })),
          }}
          focus={spots.map(spot => ({
            ...spot,
            radiusM: VIEW_RADIUS_M[approximate ? 'approximate' : 'exact'],
          }))}
          focusKey={focusKey}
        />
      </View>
      <FieldError message={error} />
      <CoordinatesField point={pin} onChange={placeByHand} />
      {seemsSwapped && (
        <Banner
          tone="amber"
          message={t('map.pin.swapped')}
          action={{
            label: t('map.pin.swap'),
            onPress: () => placeByHand(swapped),
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 280,
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    borderWidth: 1,
  },
});
