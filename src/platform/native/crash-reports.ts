import * as Sentry from '@sentry/react-native';

/** Rebuilds a report from an allow-list. Even an error's message can quote a customer. */
const withoutCustomerData = (event: Sentry.ErrorEvent): Sentry.ErrorEvent => ({
  type: undefined,
  event_id: event.event_id,
  timestamp: event.timestamp,
  level: event.level,
  platform: event.platform,
  release: event.release,
  debug_meta: event.debug_meta,
  exception: {
    values: event.exception?.values?.map(({ type, stacktrace }) => ({
      type,
      stacktrace: {
        frames: stacktrace?.frames?.map(frame => ({
          filename: frame.filename,
          function: frame.function,
          lineno: frame.lineno,
          colno: frame.colno,
        })),
      },
    })),
  },
});

/** Returns the function that reports a caught error. Without a DSN nothing is sent. */
export function startCrashReports(
  dsn: string | undefined,
  appVersion: string,
): (error: unknown) => void {
  Sentry.init({
    dsn,
    enabled: dsn !== undefined,
    release: `doorproof@${appVersion}`,
    // The native layer would keep reports on disk and send them past the filter.
    enableNative: false,
    enableAutoSessionTracking: false,
    enableNetworkBreadcrumbs: false,
    enableAutoBreadcrumbTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: withoutCustomerData,
  });
  return error => void Sentry.captureException(error);
}
