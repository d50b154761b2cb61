export type Target = 'android' | 'ios';

const SIGNING: Record<Target, string[]> = {
  android: [
    'ANDROID_KEYSTORE_FILE',
    'ANDROID_KEYSTORE_PASSWORD',
    'ANDROID_KEY_ALIAS',
    'ANDROID_KEY_PASSWORD',
  ],
  ios: ['APPLE_TEAM_ID'],
};

const APP_SETTINGS = ['API_URL', 'SENTRY_DSN'];

interface Workspace {
  hasTilePack: boolean;
  /** The contents of the root .env. */
  appSettings: Record<string, string>;
  environment: Record<string, string | undefined>;
}

/** What must be put right before a release can be built, a sentence each. */
export function* releaseBlockers(
  target: Target,
  { hasTilePack, appSettings, environment }: Workspace,
): Iterable<string> {
  if (!hasTilePack) {
    yield 'There is no tile pack. Make one from an OpenStreetMap extract of your region: npm run build:tiles -- FILE.osm.pbf';
  }
  if (!appSettings.API_URL?.startsWith('https://')) {
    yield "Copy .env.example to .env and set API_URL to your server's https:// address.";
  }
  for (const name of Object.keys(appSettings)) {
    if (!APP_SETTINGS.includes(name)) {
      yield `Take ${name} out of .env, which is compiled into the app. Server settings go in server/.env.`;
    }
  }
  for (const name of SIGNING[target]) {
    if (!environment[name]) {
      yield `Set ${name} in the environment, to sign the release.`;
    }
  }
}
