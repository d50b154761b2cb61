import Marker, { ImageFormat, Position } from 'react-native-image-marker';
import type { LooseFile, ShotOptions } from '../field-kit';
import { removeIfPresent } from './files';
import { looseFileAt } from './loose-files';

/** Turns the camera's file upright, shrinks and stamps it, and deletes the original. */
export async function stampPhoto(
  path: string,
  { stamp, longEdgePx }: ShotOptions,
): Promise<LooseFile> {
  try {
    const stamped = await Marker.markText({
      // Without the scheme, Android looks for a drawable of that name.
      backgroundImage: { src: { uri: `file://${path}` } },
      maxSize: longEdgePx,
      quality: 85,
      saveFormat: ImageFormat.jpg,
      watermarkTexts: [
        {
          text: stamp,
          position: { position: Position.bottomLeft },
          style: {
            color: '#FFFFFF',
            fontSizeRatio: 0.025,
            textBackgroundStyle: { color: '#000000', padding: 12 },
          },
        },
      ],
    });
    return await looseFileAt(stamped.uri);
  } finally {
    await removeIfPresent(path);
  }
}
