import type { Instant } from '@studio/core';

import type { Store } from './db/store';
import type { Gateways } from './gateways/gateways';
import type { Shortcuts } from './http/shortcuts';
import type { Log } from './log';
import type { Settings } from './settings';

export type Clock = () => Instant;

/** What the server is given from outside. The stand-in passes its own. */
export interface Environment {
  settings: Settings;
  store: Store;
  clock: Clock;
  gateways: Gateways;
  log: Log;
  rateLimits: boolean;
}

export interface Services extends Environment {
  /** The origin that links in pages and messages point to. */
  publicUrl: () => string;
  shortcuts: Shortcuts;
}
