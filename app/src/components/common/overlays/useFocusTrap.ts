import type { RefObject } from 'react';
import type { View } from 'react-native';

/** On a phone, hiding what lies beneath a panel already keeps focus inside it. */
export function useFocusTrap(_panel: RefObject<View | null>, _active: boolean): void {}
