import type { Point } from '@doorproof/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks';
import type { Tone } from '../../themes';
import { IconButton } from '../buttons';
import type { Glyph, PagePin } from './map-messages';
import { MapSurface, type MapFraming } from './MapSurface';
import { useMapPage, useSentToPage } from './useMapPage';
import { useSeriesColor } from './useSeriesColor';

export interface MapPin extends Point {
  id: string;
  label: string;
  tone?: Tone;
  /** Takes its colour from `useSeriesColor` instead. */
  series?: number;
}

interface PinMapProps extends MapFraming {
  label: string;
  /** Memoise these: a new array is drawn afresh. */
  pins: readonly MapPin[];
  /** Small dots that are never clustered, to show the pattern of thousands. */
  dots?: boolean;
  selectedId?: string | null;
  /** The map fits its pins when the first arrive, and again when this changes. */
  fitKey?: string | number;
  position?: (Point & { accuracyM: number }) | null;
  onPinPress?: (id: string) => void;
  /** Adds a button that goes to the position, and that calls this while there is none. */
  onPositionWanted?: () => void;
}

/** So that a pin's meaning never rests on its colour alone. */
const GLYPHS: Partial<Record<Tone, Glyph>> = {
  amber: 'clock',
  violet: 'return',
  green: 'tick',
  red: 'cross',
};

/** Any number of pins. Fills its parent. */
export function PinMap({
  pins,
  selectedId = null,
  fitKey,
  position,
  onPinPress,
  onPositionWanted,
  ...surface
}: PinMapProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const seriesColor = useSeriesColor();
  const page = useMapPage({ onPinPress });
  const drawn = useMemo(
    () =>
      pins.map(({ id, lat, lon, label, tone = 'blue', series }): PagePin => ({
        id,
        lat,
        lon,
        label,
        color: series === undefined ? colors[tone] : seriesColor(series),
        glyph: GLYPHS[tone] ?? 'ring',
      })),
    [pins, colors, seriesColor],
  );
  useSentToPage(page, { type: 'select', id: selectedId });

  const here = position
    ? [
        {
          lat: position.lat,
          lon: position.lon,
          radiusM: position.accuracyM,
          color: colors.green,
          label: t('map.yourPosition'),
        },
      ]
    : [];

  return (
    <MapSurface
      {...surface}
      page={page}
      pins={drawn}
      overlay={{ marks: here, circles: here }}
      focus={drawn}
      focusKey={drawn.length > 0 && String(fitKey)}
    >
      {onPositionWanted && (
        <IconButton
          raised
          icon={LocateFixed}
          tone={position ? 'green' : 'muted'}
          label={t('map.cases.locate')}
          onPress={() =>
            position
              ? page.post({ type: 'focus', focus: here })
              : onPositionWanted()
          }
        />
      )}
    </MapSurface>
  );
}
