import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useCallback, useRef, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Banner, Chip, Icon, Touchable } from '../../../components';
import { usePlatform, useTheme } from '../../../hooks';
import type { CameraHandle } from '../../../platform';
import { selectFix, useAppSelector, useField } from '../../../redux';
import { RADIUS, SPACE } from '../../../themes';
import { useCameraPermission } from './useCameraPermission';

interface ViewfinderProps {
  shutterLabel: string;
  busy: boolean;
  onShutter: (camera: CameraHandle) => unknown;
}

const SHARE_OF_WINDOW = 0.44;
const SHUTTER_SIZE = 68;

/** The live camera with its shutter, or else why there is none. */
export function Viewfinder({ shutterLabel, busy, onShutter }: ViewfinderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { foreground } = usePlatform();
  const { CameraView, permissions } = useField().kit;
  const permission = useCameraPermission();
  const active = useSyncExternalStore(foreground.subscribe, foreground.get);
  const located = useAppSelector(state => selectFix(state) !== null);
  const camera = useRef<CameraHandle>(null);
  const [phase, setPhase] = useState<'starting' | 'ready' | 'failed'>(
    'starting',
  );
  const onReady = useCallback(() => setPhase('ready'), []);
  const onError = useCallback(() => setPhase('failed'), []);

  if (permission === 'denied' || permission === 'blocked') {
    return (
      <Banner
        tone="red"
        icon={CameraOff}
        title={t('visit.camera.deniedTitle')}
        message={t('visit.camera.deniedMessage')}
        action={{
          label: t('common.openSettings'),
          onPress: () => permissions.openSettings('app'),
        }}
      />
    );
  }
  if (phase === 'failed') {
    return (
      <Banner
        tone="red"
        icon={CameraOff}
        message={t('visit.camera.failed')}
        action={{
          label: t('common.retry'),
          onPress: () => setPhase('starting'),
        }}
      />
    );
  }
  return (
    <View
      style={[
        styles.frame,
        { height: height * SHARE_OF_WINDOW, backgroundColor: colors.quietCard },
      ]}
    >
      <View style={StyleSheet.absoluteFill}>
        {permission && (
          <CameraView
            ref={camera}
            active={active}
            onReady={onReady}
            onError={onError}
          />
        )}
      </View>
      {!located && (
        <View style={[styles.notice, { backgroundColor: colors.page }]}>
          <Chip
            icon={LocateOff}
            tone="amber"
            label={t('visit.camera.noPosition')}
          />
        </View>
      )}
      <Touchable
        aria-label={shutterLabel}
        aria-busy={busy}
        disabled={busy || phase !== 'ready'}
        onPress={() => camera.current && onShutter(camera.current)}
        style={[
          styles.shutter,
          { backgroundColor: colors.primary, borderColor: colors.onPrimary },
        ]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.onPrimary} />
        ) : (
          <Icon icon={Camera} tone="onPrimary" size={SPACE.huge} />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
  },
  notice: { position: 'absolute', top: SPACE.sm, borderRadius: RADIUS.xs },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
  },
});
