import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { pointAt, type Shape, type Spot } from './terrain';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.

interface OsmNode {
  id: number;
  spot: Spot;
  tags: Shape['tags'];
}
interface OsmWay {
  id: number;
  refs: number[];
  tags: Shape['tags'];
}
type TagCoder = (tags: Shape['tags']) => [key: number, value: number][];

const BLOCK_SIZE = 8000;
const UNITS_PER_DEGREE = 1e7;

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

const deltas = (values: number[]) =>
  values.map((value, index) => value - (values[index - 1] ?? 0));

function fileBlock(type: 'OSMHeader' | 'OSMData', content: Uint8Array) {
  const blob = message(pbf => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function dataBlock(writeGroup: (pbf: PbfWriter, code: TagCoder) => void) {
  const strings = new Map([['', 0]]);
  const indexOf = (text: string) => {
    const index = strings.get(text) ?? strings.size;
    strings.set(text, index);
    return index;
  };
  const code: TagCoder = tags =>
    Object.entries(tags).flatMap(([key, value]) =>
      value ? [[indexOf(key), indexOf(value)]] : [],
    );
  const group = message(pbf => writeGroup(pbf, code));
  const table = message(pbf => {
    for (const text of strings.keys()) pbf.writeStringField(1, text);
  });
  return fileBlock(
    'OSMData',
    message(pbf => {
      pbf.writeBytesField(1, table);
      pbf.writeBytesField(2, group);
    }),
  );
}

const nodeBlock = (nodes: OsmNode[]) =>
  dataBlock((group, code) => {
    const points = nodes.map(({ spot }) => pointAt(spot));
    const column = (axis: 'lat' | 'lon') =>
      deltas(points.map(point => Math.round(point[axis] * UNITS_PER_DEGREE)));
    const dense = message(pbf => {
      pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
      pbf.writePackedSVarint(8, column('lat'));
      pbf.writePackedSVarint(9, column('lon'));
      pbf.writePackedVarint(
        10,
        nodes.flatMap(({ tags }) => [...code(tags).flat(), 0]),
      );
    });
    group.writeBytesField(2, dense);
  });

const wayBlock = (ways: OsmWay[]) =>
  dataBlock((group, code) => {
    const writeWay = ({ id, refs, tags }: OsmWay, pbf: PbfWriter) => {
      const pairs = code(tags);
      pbf.writeVarintField(1, id);
      pbf.writePackedVarint(
        2,
        pairs.map(([key]) => key),
      );
      pbf.writePackedVarint(
        3,
        pairs.map(([, value]) => value),
      );
      pbf.writePackedSVarint(8, deltas(refs));
    };
    for (const way of ways) group.writeMessage(3, writeWay, way);
  });

const inBlocks = <Item>(items: Item[]) =>
  Array.from({ length: Math.ceil(items.length / BLOCK_SIZE) }, (_, block) =>
    items.slice(block * BLOCK_SIZE, (block + 1) * BLOCK_SIZE),
  );

/** The bytes of an .osm.pbf extract that holds the shapes. */
export function encodeExtract(shapes: Shape[]): Buffer {
  const nodes: OsmNode[] = [];
  const ways: OsmWay[] = [];
  for (const { spots, tags, closed } of shapes) {
    const isWay = spots.length > 1;
    const refs = spots.map(spot =>
      nodes.push({ id: nodes.length + 1, spot, tags: isWay ? {} : tags }),
    );
    if (closed) refs.push(...refs.slice(0, 1));
    if (isWay) ways.push({ id: ways.length + 1, refs, tags });
  }
  const header = message(pbf => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
  });
  return Buffer.concat([
    fileBlock('OSMHeader', header),
    ...inBlocks(nodes).map(nodeBlock),
    ...inBlocks(ways).map(wayBlock),
  ]);
}
