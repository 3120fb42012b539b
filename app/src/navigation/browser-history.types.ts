import type { LinkingOptions, NavigationState, ScreenListeners } from '@react-navigation/native';
import type { StackNavigationEventMap } from '@react-navigation/stack';

import type { StackParams } from './routes';

/** What makes the browser's Back button go back one screen. */
export interface BrowserHistory {
  linking?: LinkingOptions<StackParams>;
  listeners?: ScreenListeners<NavigationState, StackNavigationEventMap>;
}
