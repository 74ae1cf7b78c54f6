import type { ReactNativeOptions } from '@sentry/react-native';
import { Platform } from 'react-native';
import { scrubEvent } from './scrubEvent';

/** Options under which Sentry receives scrubbed JavaScript errors and nothing else. */
export function createSentryOptions(dsn: string, appVersion: string): ReactNativeOptions {
  return {
    dsn,
    release: `pixdrobe@${appVersion}`,
    dist: Platform.OS,
    // Native crash reports bypass beforeSend, and their messages can hold file paths.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend(event, hint) {
      hint.attachments = [];
      return scrubEvent(event, hint.originalException);
    },
  };
}
