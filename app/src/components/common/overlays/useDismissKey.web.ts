import { useEffect } from 'react';

/** The Escape key. Listens on key-up, as text inputs keep key-down to themselves. */
export function useDismissKey(active: boolean, onDismiss: () => void): void {
  useEffect(() => {
    if (!active) return;
    const onKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape') onDismiss();
    };
    document.addEventListener('keyup', onKey);
    return (): void => document.removeEventListener('keyup', onKey);
  }, [active, onDismiss]);
}
