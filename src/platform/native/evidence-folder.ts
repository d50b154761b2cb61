import * as fs from '@dr.pogodin/react-native-fs';
import type { EvidenceFolder } from '../field-kit';
import { privateFolder, readRange, removeIfPresent, toBase64 } from './files';
import { sweepLooseFiles } from './loose-files';

const folder = () => privateFolder('evidence');
const pathOf = async (name: string) => `${await folder()}/${name}`;

export const evidenceFolder: EvidenceFolder = {
  append: async (name, bytes) =>
    fs.appendFile(await pathOf(name), toBase64(bytes), 'base64'),
  read: async (name, position, length) =>
    readRange(await pathOf(name), position, length),
  remove: async name => removeIfPresent(await pathOf(name)),
  list: async () => fs.readdir(await folder()),
  freeBytes: async () => (await fs.getFSInfo()).freeSpace,
  sweepLooseFiles,
};
