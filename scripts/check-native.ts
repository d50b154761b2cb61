// Checks the phone apps as far as that goes without Apple's or Google's SDK.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { execa } from 'execa';
import manifest from '../package.json' with { type: 'json' };
import type { Target } from './release-checklist';

const TARGETS: Target[] = ['android', 'ios'];
const OUT = 'out/native';
const HERMES_BUILDS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMES_BUILDS[process.platform] ?? 'linux64-bin'}/hermesc`;

const run = execa({ preferLocal: true });

interface Autolinking {
  dependencies: Record<string, { platforms: Record<Target, object | null> }>;
}

async function checkAutolinking(target: Target): Promise<void> {
  const { dependencies } = JSON.parse(
    (await run`react-native config`).stdout,
  ) as Autolinking;
  const unlinked = Object.keys(manifest.dependencies).filter(
    name =>
      existsSync(`node_modules/${name}/android`) &&
      !dependencies[name]?.platforms[target],
  );
  assert.deepEqual(unlinked, [], 'These libraries are not autolinked');
}

async function checkCodegen(target: Target): Promise<void> {
  const folder = `${OUT}/codegen-${target}`;
  await run`node node_modules/react-native/scripts/generate-codegen-artifacts.js -p . -t ${target} -o ${folder}`;
  const files = await readdir(folder, { recursive: true });
  assert(
    files.some(file => file.endsWith('.h')),
    'Codegen wrote no headers',
  );
}

async function checkBundle(target: Target): Promise<void> {
  const bundle = `${OUT}/${target}.js`;
  await run`react-native bundle --platform ${target} --dev false --minify false
    --entry-file index.js --bundle-output ${bundle} --assets-dest ${OUT}/${target}`;
  await run`${HERMESC} -O -w -emit-binary -out ${OUT}/${target}.hbc ${bundle}`;
  assert(
    !(await readFile(bundle, 'utf8')).includes('@agency.example'),
    'A test login is in the bundle',
  );
}

await rm(OUT, { recursive: true, force: true });
await mkdir(OUT, { recursive: true });
await import('./prepare-app');
for (const target of TARGETS) {
  await Promise.all([
    checkAutolinking(target),
    checkCodegen(target),
    checkBundle(target),
  ]);
  console.log(
    `${target}: autolinking, codegen and the Hermes release bundle are fine`,
  );
}
