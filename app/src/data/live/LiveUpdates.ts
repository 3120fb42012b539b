import { useEffect } from 'react';

import { followChanges } from './follow';

/** While signed in, makes open screens follow what other phones, clients and assistants do. */
export function LiveUpdates(): null {
  useEffect(followChanges, []);
  return null;
}
