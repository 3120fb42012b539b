import type { ReactElement } from 'react';

import type { Action, GlyphName } from '../common';

/** `now`: someone is waiting, or a class cannot run. `soon`: it has a date. `later`: it can wait. */
export const urgencies = ['now', 'soon', 'later'] as const;

/** One line of Today's list of things to do. */
export interface ToDo {
  id: string;
  urgency: (typeof urgencies)[number];
  glyph: GlyphName;
  label: string;
  detail?: string;
  onPress?: () => void;
  /** Opens on a tap, and stays until it closes itself, even if the line has gone by then. */
  sheet?: (close: () => void) => ReactElement;
  /** For a suggestion that she may turn down. */
  dismiss?: Action;
}
