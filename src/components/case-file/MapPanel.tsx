import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE } from '../../themes';
import { IconButton } from '../buttons';
import { FullScreen } from '../evidence';
import { Column } from '../layout';
import { VisitMap } from '../maps';

type MapPanelProps = Pick<
  ComponentProps<typeof VisitMap>,
  'address' | 'fix' | 'other'
>;

const SHARE_OF_SCREEN = 0.28;

/** A map that lets the page scroll past it, and opens full screen to be explored. */
export function MapPanel(places: MapPanelProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [enlarged, setEnlarged] = useState(false);

  return (
    <View style={[styles.panel, { height: height * SHARE_OF_SCREEN }]}>
      <VisitMap still {...places} />
      <View style={styles.corner}>
        <IconButton
          raised
          icon={Maximize}
          label={t('review.map.enlarge')}
          onPress={() => setEnlarged(true)}
        />
      </View>
      {enlarged && (
        <FullScreen
          title={t('review.map.title')}
          onClose={() => setEnlarged(false)}
        >
          <Column grow>
            <VisitMap {...places} />
          </Column>
        </FullScreen>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { minHeight: 190, overflow: 'hidden', borderRadius: RADIUS.sm },
  corner: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
});
