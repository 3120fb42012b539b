import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Android's back button. */
export function useDismissKey(active: boolean, onDismiss: () => void): void {
  useEffect(() => {
    if (!active) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return (): void => listener.remove();
  }, [active, onDismiss]);
}
