// The stack has no swipe in a browser, so the library and the animation engine it brings stay out.
export { Fragment as GestureHandlerRootView } from 'react';
