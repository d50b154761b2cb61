import { useImperativeHandle, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../field-kit';
import { stampPhoto } from './stamp-photo';

export function EvidenceCamera({
  ref,
  active,
  onReady,
  onError,
}: CameraViewProps) {
  // An iPhone would otherwise write HEIC.
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });
  const outputs = useMemo(() => [output], [output]);

  useImperativeHandle(
    ref,
    () => ({
      async capture(options) {
        const { filePath } = await output.capturePhotoToFile({}, {});
        return stampPhoto(filePath, options);
      },
    }),
    [output],
  );

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={outputs}
      isActive={active}
      onStarted={onReady}
      onError={onError}
    />
  );
}
