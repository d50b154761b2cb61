import path from 'node:path';
import { build } from 'esbuild';
import serverPackage from '../server/package.json';

const SERVER = path.join(import.meta.dirname, '../server');

/** Bundles main.js and admin.js. The domain goes in, since it is TypeScript; libraries stay out. */
export async function buildServer(outDir: string): Promise<void> {
  await build({
    absWorkingDir: SERVER,
    entryPoints: ['src/main.ts', 'src/admin.ts'],
    outdir: outDir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(serverPackage.dependencies).filter(
      name => name !== '@doorproof/domain',
    ),
  });
}
