import type { BrowserHistory } from './browser-history.types';

/** A phone has its own way back. */
export const browserHistory: BrowserHistory = {};
