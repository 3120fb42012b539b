import { useLayers } from '../theme/layers';
import type { BrowserHistory } from './browser-history.types';

export const browserHistory: BrowserHistory = {
  // Each screen gets a history entry at the same address, so a reload starts at home.
  linking: {
    prefixes: [],
    getPathFromState: () => window.location.pathname,
    getStateFromPath: () => undefined,
  },
  listeners: {
    // Over a sheet, Back acts as Escape, so that the sheet can ask about unsaved typing.
    beforeRemove: (event) => {
      // A screen that goes back by itself is named as the source.
      const byBrowser = event.data.action.source === undefined;
      if (!byBrowser || useLayers.getState().open.length === 0) return;
      event.preventDefault();
      document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
    },
  },
};
