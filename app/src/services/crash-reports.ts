import { captureException, captureMessage, init } from '@sentry/react-native';

import type { FailedCall } from '../data/api/call';
import { allowedParts } from './crash-reports.allowed';

export function startCrashReports(dsn: string): void {
  if (dsn === '') return;
  init({
    dsn,
    beforeSend: allowedParts,
    maxBreadcrumbs: 0,
    // The native SDKs would send these themselves, without passing `beforeSend`.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
  });
}

export function reportCrash(error: Error): void {
  captureException(error);
}

const reportedCalls = new Set<string>();

/** Each kind of failure goes once a launch, or an hour with no signal would send hundreds. */
export function reportFailedCall({ method, route, status }: FailedCall): void {
  const call = `${method} ${route} ${status}`;
  if (reportedCalls.has(call)) return;
  reportedCalls.add(call);
  captureMessage(call, { level: status >= 500 ? 'error' : 'warning', tags: { call } });
}
