import noop from 'lodash/noop';

import type * as Phone from './crash-reports';

// Only phones report to Sentry, which keeps its SDK out of the web bundle.
export const startCrashReports: typeof Phone.startCrashReports = noop;
export const reportFailedCall: typeof Phone.reportFailedCall = noop;
export const reportCrash: typeof Phone.reportCrash = console.error;
