import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { build } from 'esbuild';

async function bundle() {
  const { outputFiles } = await build({
    entryPoints: [path.join(import.meta.dirname, '../map-page/main.ts')],
    outdir: 'page',
    write: false,
    bundle: true,
    minify: true,
    target: ['chrome80', 'safari15'],
    loader: { '.png': 'dataurl' },
  });
  const output = (extension: string) =>
    outputFiles.find(file => file.path.endsWith(extension))?.text ?? '';
  // A browser turns CRLF into LF before it hashes a script.
  return {
    script: output('.js').replaceAll('\r\n', '\n'),
    style: output('.css'),
  };
}

/** A computer may have no font for Hindi, so the page carries the one that the server prints with. */
async function devanagariFace(): Promise<string> {
  const server = createRequire(new URL('../server/', import.meta.url));
  const file = server.resolve(
    '@expo-google-fonts/noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf',
  );
  return `@font-face {
  font-family: 'Noto Sans Devanagari';
  font-weight: 400 700;
  unicode-range: U+900-97F, U+200C-200D;
  src: url(data:font/ttf;base64,${await readFile(file, 'base64')});
}`;
}

/** Writes page.html: the whole map page in one file, whose policy allows it no request. */
export async function buildMapPage(
  folder: string,
  { withFont = true } = {},
): Promise<void> {
  const { script, style } = await bundle();
  const font = withFont ? await devanagariFace() : '';
  const policy = [
    "default-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    'img-src data:',
    'font-src data:',
    "style-src 'unsafe-inline'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  ].join('; ');
  await mkdir(folder, { recursive: true });
  await writeFile(
    path.join(folder, 'page.html'),
    `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Map</title>
<style>${style}${font}</style>
<div id="map"></div>
<script>${script}</script>
</html>
`,
  );
}
