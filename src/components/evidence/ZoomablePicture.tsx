import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useKeys, useSize } from '../../hooks';
import { SPACE } from '../../themes';
import { IconButton } from '../buttons';
import { Column } from '../layout';
import { useZoom } from './useZoom';

interface ZoomablePictureProps {
  uri: string;
  label: string;
}

const ZOOM_STEP = 1.6;
const MOVE_STEP = 160;

export function ZoomablePicture({ uri, label }: ZoomablePictureProps) {
  const { t } = useTranslation();
  const frame = useSize();
  const { gesture, style, zoomBy, moveBy } = useZoom(frame);
  const zoomIn = () => zoomBy(ZOOM_STEP);
  const zoomOut = () => zoomBy(1 / ZOOM_STEP);

  useKeys(
    {
      '+': zoomIn,
      '=': zoomIn,
      '-': zoomOut,
      arrowup: () => moveBy(0, MOVE_STEP),
      arrowdown: () => moveBy(0, -MOVE_STEP),
      home: () => moveBy(MOVE_STEP, 0),
      end: () => moveBy(-MOVE_STEP, 0),
    },
    'dialog',
  );

  return (
    <View onLayout={frame.onLayout} style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, style]}>
            <Image
              accessible
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Column gap="sm" style={styles.buttons}>
        <IconButton
          raised
          icon={ZoomIn}
          label={t('common.zoomIn')}
          onPress={zoomIn}
        />
        <IconButton
          raised
          icon={ZoomOut}
          label={t('common.zoomOut')}
          onPress={zoomOut}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, overflow: 'hidden' },
  // At the top, because a photo's stamp runs along its foot.
  buttons: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
});
