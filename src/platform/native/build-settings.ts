import Config from 'react-native-config';

interface BuildSettings {
  apiUrl: string;
  sentryDsn: string | undefined;
}

/** What the root .env held when the app was built. */
export function readBuildSettings(): BuildSettings {
  const { API_URL = '', SENTRY_DSN } = Config;
  const scheme = __DEV__ ? /^https?:\/\/./ : /^https:\/\/./;
  if (!scheme.test(API_URL)) {
    throw new Error("Set API_URL in .env to the server's https:// address.");
  }
  return { apiUrl: API_URL, sentryDsn: SENTRY_DSN || undefined };
}
