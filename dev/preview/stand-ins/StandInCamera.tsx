import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { CameraViewProps, ShotOptions } from '../../../src/platform';
import { drawDoorway } from '../../doorway';
import { useControls } from '../controls';
import { looseFile } from './pickers';

const COVER = { objectFit: 'cover' } as const;

async function photograph(
  scene: ImageBitmapSource,
  { stamp, longEdgePx }: ShotOptions,
) {
  const frame = await createImageBitmap(scene);
  const scale = Math.min(1, longEdgePx / Math.max(frame.width, frame.height));
  const canvas = new OffscreenCanvas(frame.width * scale, frame.height * scale);
  const pen = canvas.getContext('2d')!;
  pen.drawImage(frame, 0, 0, canvas.width, canvas.height);

  const lines = stamp.split('\n');
  const lineHeight = canvas.width * 0.04;
  const top = canvas.height - (lines.length + 0.5) * lineHeight;
  pen.fillStyle = '#000000b3';
  pen.fillRect(0, top, canvas.width, canvas.height);
  pen.fillStyle = '#fff';
  pen.font = `${lineHeight * 0.7}px NotoSans-Regular`;
  lines.forEach((line, index) =>
    pen.fillText(line, lineHeight / 2, top + (index + 1) * lineHeight),
  );

  return looseFile(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 }),
  );
}

const anyDoorway = () =>
  `data:image/svg+xml,${encodeURIComponent(drawDoorway(Math.random() * 2 ** 31))}`;

function DrawnCamera({ ref, onReady }: CameraViewProps) {
  const image = useRef<HTMLImageElement>(null);
  const [doorway, setDoorway] = useState(anyDoorway);

  useImperativeHandle(
    ref,
    () => ({
      async capture(options) {
        await image.current!.decode();
        const photo = await photograph(image.current!, options);
        setDoorway(anyDoorway());
        return photo;
      },
    }),
    [],
  );

  return (
    <img
      ref={image}
      className="fill"
      style={COVER}
      src={doorway}
      alt=""
      onLoad={onReady}
    />
  );
}

function Webcam({ ref, active, onReady, onError }: CameraViewProps) {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useRef(onError);

  useImperativeHandle(
    ref,
    () => ({ capture: options => photograph(video.current!, options) }),
    [],
  );

  useEffect(() => {
    if (!active) {
      return;
    }
    const element = video.current!;
    const opening = navigator.mediaDevices
      .getUserMedia({ video: { width: 1600, height: 1200 } })
      .then(stream => (element.srcObject = stream), fail.current);
    return () =>
      void opening.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
  }, [active]);

  return (
    <video
      ref={video}
      className="fill"
      style={COVER}
      autoPlay
      muted
      onPlaying={onReady}
    />
  );
}

export function StandInCamera(props: CameraViewProps) {
  return useControls().webcam ? (
    <Webcam {...props} />
  ) : (
    <DrawnCamera {...props} />
  );
}
