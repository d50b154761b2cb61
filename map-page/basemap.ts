import type { TilePack } from '@doorproof/domain';
import { toByteArray } from 'base64-js';
import { layerGroup, type Layer, type Map as LeafletMap } from 'leaflet';
import { leafletLayer, type PmtilesSource } from 'protomaps-leaflet';
import { send } from './bridge';
import type { Palette } from './palettes';
import { labelRules, paintRules } from './style';

type Archive = PmtilesSource['p'];

/** Streets and names, drawn from tiles that the app reads for us. The page itself loads nothing. */
export function createBasemap(map: LeafletMap) {
  const group = layerGroup().addTo(map);
  const waiting = new Map<string, ((base64: string | null) => void)[]>();
  // A tile is painted once, so its names can't wait for a font as a caption does.
  const fontsLoaded = Promise.allSettled(
    Array.from(document.fonts, face => face.load()),
  );

  const request = (key: string) =>
    new Promise<string | null>(resolve => {
      const earlier = waiting.get(key) ?? [];
      waiting.set(key, [...earlier, resolve]);
      if (earlier.length === 0) send({ type: 'tile', key });
    });

  /** The renderer reads from a PMTiles archive, of which it calls only this method. */
  function archiveOf(pack: TilePack): Pick<Archive, 'getZxy'> {
    const keys = new Set(pack.tiles);
    return {
      async getZxy(z, x, y) {
        const key = [z, x, y].join('/');
        const base64 = keys.has(key) ? await request(key) : null;
        await fontsLoaded;
        return base64
          ? { data: toByteArray(base64).slice().buffer }
          : undefined;
      },
    };
  }

  return {
    show(pack: TilePack | null, palette: Palette) {
      map.getContainer().style.background = palette.land;
      group.clearLayers();
      if (!pack) return;
      const layer: unknown = leafletLayer({
        url: archiveOf(pack) as Archive,
        maxDataZoom: pack.maxZoom,
        paintRules: paintRules(palette),
        labelRules: labelRules(palette),
        attribution: '© OpenStreetMap contributors',
        // Two keeps tiles sharp between zooms, and three would double a cheap phone's work.
        devicePixelRatio: 2,
      });
      group.addLayer(layer as Layer);
    },

    receiveTile(key: string, base64: string | null) {
      waiting.get(key)?.forEach(resolve => resolve(base64));
      waiting.delete(key);
    },
  };
}
