import sharp from 'sharp';

const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

async function drawIcon(
  file: string,
  size: number,
  logoShare: number,
): Promise<void> {
  const logo = await sharp('assets/logo.svg', { density: 720 })
    .resize(Math.round(size * logoShare))
    .toBuffer();
  await sharp({
    create: { width: size, height: size, channels: 3, background: '#000' },
  })
    .composite([{ input: logo }])
    .removeAlpha()
    .toFile(file);
}

await drawIcon(
  'ios/Doorproof/Images.xcassets/AppIcon.appiconset/icon.png',
  1024,
  0.7,
);
for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const folder = `android/app/src/main/res/mipmap-${density}`;
  await drawIcon(`${folder}/ic_launcher.png`, 48 * scale, 0.7);
  // Launchers crop an adaptive icon to a circle 66 dp across.
  await drawIcon(`${folder}/ic_launcher_foreground.png`, 108 * scale, 0.45);
}
