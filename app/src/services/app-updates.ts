import noop from 'lodash/noop';

import type { AppUpdates } from './app-updates.types';

/** The stores update the phone app. */
export const appUpdates: AppUpdates = { watch: noop };
