import { fromByteArray } from 'base64-js';
import { useEffect, useImperativeHandle, useRef } from 'react';
import type { MapFrameProps, MapKit } from '../../src/platform';

const PACK_URL = '/desk/map';

function MapIframe({ ref, label, onMessage }: MapFrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);

  // A sandboxed frame has no origin to address, so it is known by its window.
  useImperativeHandle(
    ref,
    () => ({
      post: message => frame.current?.contentWindow?.postMessage(message, '*'),
    }),
    [],
  );

  useEffect(() => {
    const receive = ({ source, data }: MessageEvent<unknown>) => {
      if (source === frame.current?.contentWindow && typeof data === 'string') {
        onMessage(data);
      }
    };
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      className="fill"
      title={label}
      src={`${PACK_URL}/page.html`}
      sandbox="allow-scripts"
    />
  );
}

export const mapKit: MapKit = {
  Frame: MapIframe,
  async readPackFile(path) {
    const reply = await fetch(`${PACK_URL}/${path}`);
    return reply.status === 200
      ? fromByteArray(new Uint8Array(await reply.arrayBuffer()))
      : null;
  },
};
