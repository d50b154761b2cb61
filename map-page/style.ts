import type { AreaLayer, RoadLayer } from '@doorproof/domain';
import {
  CenteredTextSymbolizer,
  exp,
  Justify,
  LineLabelPlacement,
  LineLabelSymbolizer,
  LineSymbolizer,
  PolygonSymbolizer,
  type LabelRule,
  type PaintRule,
} from 'protomaps-leaflet';
import type { Palette } from './palettes';

/** From the bottom up. */
const AREAS: AreaLayer[] = ['farm', 'built', 'campus', 'green', 'water'];

/** Widths in pixels at zooms 11, 15 and 19, and the zoom at which names appear. */
const ROADS: [RoadLayer, widths: number[], namedFrom: number][] = [
  ['path', [0.1, 0.7, 8], 18],
  ['lane', [0.2, 2, 22], 16],
  ['street', [0.7, 4, 32], 14],
  ['road', [1.2, 5.5, 40], 14],
  ['highway', [1.8, 7, 48], 13],
];

/** Earlier labels win the space. */
const PLACES = [
  { layer: 'city', zooms: [0, 12], weight: 700, size: 15 },
  { layer: 'suburb', zooms: [13, 17], weight: 500, size: 12 },
  { layer: 'neighbourhood', zooms: [15, 18], weight: 500, size: 11 },
] as const;

const DETAILS = [
  { layer: 'landmark', zooms: [16, 20], weight: 500, size: 11 },
  { layer: 'house', zooms: [18, 20], weight: 400, size: 10 },
] as const;

const font = (weight: number, size: number) =>
  `${weight} ${size}px "Noto Sans", "Noto Sans Devanagari", system-ui, sans-serif`;

const widthByZoom = (widths: number[], extra = 0) =>
  exp(
    1.6,
    widths.map((width, step) => [11 + 4 * step, width + extra]),
  );

const stroke = (color: string, width: (zoom: number) => number) =>
  new LineSymbolizer({ color, width, lineCap: 'round', lineJoin: 'round' });

export function paintRules(palette: Palette): PaintRule[] {
  const area = (layer: AreaLayer) => ({
    dataLayer: layer,
    symbolizer: new PolygonSymbolizer({ fill: palette[layer] }),
  });
  return [
    ...AREAS.map(area),
    {
      dataLayer: 'river',
      symbolizer: stroke(palette.river, widthByZoom([1, 3, 14])),
    },
    { ...area('building'), minzoom: 15 },
    ...ROADS.map(([layer, widths, namedFrom]) => ({
      dataLayer: layer,
      minzoom: namedFrom > 14 ? namedFrom - 1 : 0,
      symbolizer: stroke(palette.kerb, widthByZoom(widths, 1.4)),
    })),
    ...ROADS.map(([layer, widths]) => ({
      dataLayer: layer,
      symbolizer: stroke(palette[layer], widthByZoom(widths)),
    })),
    {
      dataLayer: 'rail',
      symbolizer: new LineSymbolizer({
        color: palette.rail,
        width: widthByZoom([1, 1.6, 4]),
        dash: [7, 4],
      }),
    },
  ];
}

export function labelRules(palette: Palette): LabelRule[] {
  const halo = { stroke: palette.built };
  const atPoint = (label: (typeof PLACES | typeof DETAILS)[number]) => ({
    dataLayer: label.layer,
    minzoom: label.zooms[0],
    maxzoom: label.zooms[1],
    symbolizer: new CenteredTextSymbolizer({
      ...halo,
      width: label.layer === 'house' ? 0 : 1.2,
      fill: palette[label.layer],
      font: font(label.weight, label.size),
      justify: Justify.Center,
      lineHeight: 1.4,
    }),
  });
  const alongLine = (dataLayer: string, minzoom: number, fill: string) => ({
    dataLayer,
    minzoom,
    symbolizer: new LineLabelSymbolizer({
      ...halo,
      width: 2.5,
      fill,
      font: font(400, 11),
      offset: 1,
      position: LineLabelPlacement.Center,
      repeatDistance: 320,
    }),
  });
  return [
    ...PLACES.map(atPoint),
    ...ROADS.map(([layer, , namedFrom]) =>
      alongLine(layer, namedFrom, palette.roadName),
    ).reverse(),
    alongLine('river', 14, palette.riverName),
    ...DETAILS.map(atPoint),
  ];
}
