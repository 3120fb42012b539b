import './src/services/gestures';

import { registerRootComponent } from 'expo';

import { App } from './App';
import { watchForUpdates } from './src/data/app-update';

registerRootComponent(App);
watchForUpdates();
