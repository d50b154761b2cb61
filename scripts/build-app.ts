import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseEnv } from 'node:util';
import { execa } from 'execa';
import manifest from '../package.json' with { type: 'json' };
import { releaseBlockers, type Target } from './release-checklist';

const [target, artefact] = process.argv.slice(2) as [Target, string];
const run = execa({ cwd: target, stdio: 'inherit' });

async function buildAndroid(): Promise<string> {
  const gradle = resolve(
    'android',
    process.platform === 'win32' ? 'gradlew.bat' : 'gradlew',
  );
  await run`${gradle} ${artefact === 'apk' ? 'assembleRelease' : 'bundleRelease'}`;
  return `android/app/build/outputs/${artefact}/release`;
}

async function buildIos(): Promise<string> {
  const archive = [
    '-archivePath',
    'build/Doorproof.xcarchive',
    '-allowProvisioningUpdates',
  ];
  await run`bundle install`;
  await run`bundle exec pod install`;
  await run`xcodebuild archive ${archive}
    -workspace Doorproof.xcworkspace -scheme Doorproof -configuration Release
    -destination generic/platform=iOS
    DEVELOPMENT_TEAM=${process.env.APPLE_TEAM_ID ?? ''}
    MARKETING_VERSION=${manifest.version}
    CURRENT_PROJECT_VERSION=${process.env.BUILD_NUMBER ?? 1}`;
  await run`xcodebuild -exportArchive ${archive} -exportOptionsPlist ExportOptions.plist -exportPath build/ipa`;
  return 'ios/build/ipa';
}

// ENVFILE is how react-native-config chooses among settings files.
const settingsFile = process.env.ENVFILE ?? '.env';
const blockers = [
  ...releaseBlockers(target, {
    hasTilePack: existsSync('assets/map/pack.json'),
    appSettings: existsSync(settingsFile)
      ? (parseEnv(readFileSync(settingsFile, 'utf8')) as Record<string, string>)
      : {},
    environment: process.env,
  }),
];
if (blockers.length > 0) {
  console.error(blockers.join('\n'));
  process.exit(1);
}

await import('./prepare-app');
const folder = await (target === 'android' ? buildAndroid() : buildIos());
console.log(`The release is in ${folder}`);
