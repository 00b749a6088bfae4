import { scrubCrash } from './crashScrubbing';

type Sentry = typeof import('@sentry/react-native');

let sentry: Promise<Sentry> | undefined;

/** Does nothing without EXPO_PUBLIC_SENTRY_DSN, or in tests. Sentry is loaded only when it will be used. */
export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn || process.env.NODE_ENV === 'test') return;
  sentry = import('@sentry/react-native').then((loaded) => {
    loaded.init({
      dsn,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      // Native crashes would be sent without passing through `beforeSend`.
      enableNativeCrashHandling: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
      beforeSend: scrubCrash,
    });
    return loaded;
  });
}

export function reportCrash(error: unknown): void {
  void sentry?.then((loaded) => loaded.captureException(error));
}
