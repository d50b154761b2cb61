// Puts in place what the native projects bundle but git does not hold.
import { cp } from 'node:fs/promises';
import { execa } from 'execa';
import { buildMapPage } from './build-map-page';

const WEIGHTS = { Regular: 400, Medium: 500, Bold: 700 };

// Android finds a font by its file name and iOS by its PostScript name, so the two must agree.
for (const [name, weight] of Object.entries(WEIGHTS)) {
  const style = `${weight}${name}`;
  await cp(
    `node_modules/@expo-google-fonts/noto-sans/${style}/NotoSans_${style}.ttf`,
    `assets/fonts/NotoSans-${name}.ttf`,
  );
}

// Android and iOS have Devanagari of their own.
await buildMapPage('assets/map', { withFont: false });

// Not a postinstall script, which would fail in the server-only install.
await execa({
  preferLocal: true,
  stdio: 'inherit',
})`patch-package --error-on-fail`;
