import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import { Buffer } from 'react-native-quick-crypto';
import type { PdfViewProps } from '../views';
import { removeIfPresent } from './files';
import { writeLooseFile } from './loose-files';

/** The renderer reads only files, so the plaintext is on disk for as long as this shows. */
export function PdfPages({ bytes, onError }: PdfViewProps) {
  const [path, setPath] = useState<string>();
  const fail = useEffectEvent(onError);

  useEffect(() => {
    // Android's renderer cannot open a PDF that has a password.
    if (Buffer.from(bytes).includes('/Encrypt')) {
      fail();
      return;
    }
    const writing = writeLooseFile('preview.pdf', bytes);
    writing.then(setPath, () => fail());
    return () => void Promise.allSettled([writing.then(removeIfPresent)]);
  }, [bytes]);

  return path ? (
    <PdfRendererView
      style={StyleSheet.absoluteFill}
      source={`file://${path}`}
      onError={onError}
    />
  ) : null;
}
