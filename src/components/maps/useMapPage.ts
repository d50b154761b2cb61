import { tilePath, type Point, type TilePack } from '@doorproof/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { usePlatform } from '../../hooks';
import type { MapFrameHandle } from '../../platform';
import { readTilePack } from '../../services/maps/pack-coverage';
import { parseJson } from '../../services/parse-json';
import type { FromPage, ToPage } from './map-messages';

interface MapEvents {
  onPinPress?: (id: string) => void;
  /** The map was tapped, or a draggable mark was dropped. */
  onPoint?: (point: Point) => void;
}

export type MapPage = ReturnType<typeof useMapPage>;

/** The app's end of the conversation with the map page. */
export function useMapPage({ onPinPress, onPoint }: MapEvents = {}) {
  const { map: kit } = usePlatform();
  const frame = useRef<MapFrameHandle>(null);
  // A new object each time the page starts, which it does again after the system kills its process.
  const [started, setStarted] = useState<{ pack: TilePack | null }>();

  const post = (message: ToPage) =>
    frame.current?.post(JSON.stringify(message));

  async function sendTile(key: string) {
    const pack = started?.pack;
    const base64 = pack?.tiles.includes(key)
      ? await kit.readPackFile(tilePath(pack, key)).catch(() => null)
      : null;
    post({ type: 'tile', key, base64 });
  }

  function onMessage(text: string) {
    const message = parseJson(text) as FromPage | undefined;
    switch (message?.type) {
      case 'ready':
        return void readTilePack(kit).then(pack => setStarted({ pack }));
      case 'tile':
        return void sendTile(message.key);
      case 'pinPressed':
        return onPinPress?.(message.id);
      case 'pointed':
        return onPoint?.(message.point);
    }
  }

  return { frame, started, post, onMessage };
}

/** Sends the message when the page starts, and again whenever `version` changes. */
export function useSentToPage(
  { started, post }: MapPage,
  message: ToPage,
  version: unknown = JSON.stringify(message),
) {
  const send = useEffectEvent(() => post(message));
  useEffect(() => {
    if (started) send();
  }, [started, version]);
}
