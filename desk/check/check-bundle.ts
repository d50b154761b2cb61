import { BUNDLE_FILES, MB, type SealedRecord } from '@doorproof/domain';
import { strFromU8, unzipSync, type UnzipFileInfo } from 'fflate';

type Bytes = Uint8Array<ArrayBuffer>;

export interface Fault {
  name: string;
  kind: 'changed' | 'missing' | 'added';
}

export type Verdict =
  | { kind: 'intact'; record: SealedRecord; report: Bytes }
  | { kind: 'altered'; faults: Fault[] }
  | { kind: 'forged' | 'unsealed' | 'unreadable' | 'too_large' };

export const MAX_BUNDLE_BYTES = 1024 * MB;
const MAX_ENTRIES = 2000;

/** A zip's listing, read without unpacking anything. */
function entriesOf(zip: Bytes): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(zip, {
    filter(entry) {
      if (entries.push(entry) > MAX_ENTRIES)
        throw new RangeError('Too many entries');
      return false;
    },
  });
  return entries.filter(
    ({ name, originalSize }) => !name.endsWith('/') || originalSize > 0,
  );
}

const unpack = (zip: Bytes, name: string) =>
  new Uint8Array(
    unzipSync(zip, { filter: entry => entry.name === name })[name] ?? [],
  );

async function sha256(bytes: Bytes): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}

async function findFaults(
  zip: Bytes,
  names: string[],
  sums: Bytes,
): Promise<Fault[]> {
  const listed = strFromU8(sums).matchAll(/^(\w{64}) {2}(.+)$/gm);
  // Each name is struck off when it is met, so a second file of one name counts as added.
  const awaited = new Map(
    Array.from(listed, ([, hash, name = '']) => [name, hash]),
  );
  const seal = new Set<string>([BUNDLE_FILES.sums, BUNDLE_FILES.signature]);
  const faults: Fault[] = [];
  for (const name of names.filter(each => !seal.delete(each))) {
    const hash = awaited.get(name);
    if (!awaited.delete(name)) faults.push({ name, kind: 'added' });
    else if (hash !== (await sha256(unpack(zip, name))))
      faults.push({ name, kind: 'changed' });
  }
  for (const name of awaited.keys()) faults.push({ name, kind: 'missing' });
  return faults;
}

async function judge(zip: Bytes, key: CryptoKey): Promise<Verdict> {
  const entries = entriesOf(zip);
  const names = entries.map(({ name }) => name);
  const unpackedBytes = entries.reduce(
    (sum, entry) => sum + Math.max(entry.size, entry.originalSize),
    0,
  );
  if (unpackedBytes > MAX_BUNDLE_BYTES) return { kind: 'too_large' };
  if (
    !names.includes(BUNDLE_FILES.sums) ||
    !names.includes(BUNDLE_FILES.signature)
  ) {
    return { kind: 'unsealed' };
  }
  const sums = unpack(zip, BUNDLE_FILES.sums);
  if (
    !(await crypto.subtle.verify(
      'Ed25519',
      key,
      unpack(zip, BUNDLE_FILES.signature),
      sums,
    ))
  ) {
    return { kind: 'forged' };
  }
  const faults = await findFaults(zip, names, sums);
  if (faults.length > 0) return { kind: 'altered', faults };
  return {
    kind: 'intact',
    record: JSON.parse(
      strFromU8(unpack(zip, BUNDLE_FILES.record)),
    ) as SealedRecord,
    report: unpack(zip, BUNDLE_FILES.report),
  };
}

/** A bundle is intact when the key signed its list, and it holds exactly the listed files. */
export async function checkBundle(
  file: Blob,
  key: CryptoKey,
): Promise<Verdict> {
  if (file.size > MAX_BUNDLE_BYTES) return { kind: 'too_large' };
  try {
    return await judge(new Uint8Array(await file.arrayBuffer()), key);
  } catch {
    return { kind: 'unreadable' };
  }
}
