import 'react-native-gesture-handler';

export { GestureHandlerRootView } from 'react-native-gesture-handler';
