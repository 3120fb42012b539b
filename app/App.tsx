import './src/locales';

import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

export function App(): ReactElement {
  return <GestureHandlerRootView />;
}
