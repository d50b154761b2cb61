import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlatform, useTheme } from '../../hooks';
import { coverageGap } from '../../services/maps/pack-coverage';
import { RADIUS, SIZE, SPACE } from '../../themes';
import { IconButton } from '../buttons';
import { Text } from '../text';
import type { Focus, Overlay, PagePin } from './map-messages';
import { useSentToPage, type MapPage } from './useMapPage';

export interface MapFraming {
  /** The height of a panel that is docked over the map. */
  bottomInset?: number;
  /** No panning or zooming, for a map inside a scroll view. */
  still?: boolean;
}

interface MapSurfaceProps extends MapFraming {
  page: MapPage;
  label: string;
  overlay: Overlay;
  focus: Focus;
  /** The map returns to its focus when this changes. */
  focusKey: unknown;
  pins?: PagePin[];
  dots?: boolean;
  /** More buttons, below the map's own. */
  children?: ReactNode;
}

const NO_PINS: PagePin[] = [];

/** What every map shares: the page, its buttons, and the note where it has no streets. */
export function MapSurface({
  page,
  label,
  overlay,
  focus,
  focusKey,
  pins = NO_PINS,
  dots = false,
  bottomInset = 0,
  still = false,
  children,
}: MapSurfaceProps) {
  const { t, i18n } = useTranslation();
  const { colors, dark } = useTheme();
  const { Frame } = usePlatform().map;
  const { started, post } = page;
  const pack = started?.pack ?? null;
  const gap = useMemo(
    () => started && coverageGap(started.pack, focus),
    [started, focus],
  );
  const look = {
    dark,
    still,
    bottomInset,
    language: i18n.language,
    clusterLabel: t('map.cluster', { number: '{count}' }),
  };

  useSentToPage(
    page,
    { type: 'setup', setup: { ...look, pack } },
    JSON.stringify(look),
  );
  useSentToPage(page, { type: 'focus', focus }, focusKey);
  useSentToPage(page, { type: 'pins', pins, dots }, pins);
  useSentToPage(page, { type: 'overlay', overlay });

  return (
    <View
      style={[
        styles.map,
        still && styles.untouchable,
        { backgroundColor: colors.quietCard },
      ]}
    >
      <Frame ref={page.frame} label={label} onMessage={page.onMessage} />
      <View style={[styles.above, { bottom: bottomInset }]}>
        <View style={[styles.notes, still && styles.clearOfCorner]}>
          {gap && (
            <Text
              variant="caption"
              style={[styles.note, { backgroundColor: colors.card }]}
            >
              {t(`map.coverage.${gap}`)}
            </Text>
          )}
        </View>
        {!still && (
          <View style={styles.buttons}>
            <IconButton
              raised
              icon={Plus}
              label={t('common.zoomIn')}
              onPress={() => post({ type: 'zoom', by: 1 })}
            />
            <IconButton
              raised
              icon={Minus}
              label={t('common.zoomOut')}
              onPress={() => post({ type: 'zoom', by: -1 })}
            />
            <IconButton
              raised
              icon={Scan}
              label={t('map.fit')}
              onPress={() => post({ type: 'focus', focus })}
            />
            {children}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  untouchable: { pointerEvents: 'none' },
  above: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    flexDirection: 'row',
    gap: SPACE.sm,
    padding: SPACE.sm,
    // Clear of the map's credit.
    paddingBottom: SPACE.xxl,
    pointerEvents: 'box-none',
  },
  notes: { flex: 1, alignItems: 'flex-start', pointerEvents: 'none' },
  clearOfCorner: { marginRight: SIZE.touch + SPACE.sm },
  note: {
    overflow: 'hidden',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
  },
  buttons: {
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
});
