import { type RefObject, useEffect, useState } from 'react';
import type { View } from 'react-native';

function tabStopsIn(panel: HTMLElement): HTMLElement[] {
  return [...panel.querySelectorAll<HTMLElement>('input, textarea, [tabindex]')].filter(
    (element) => element.tabIndex >= 0 && !element.matches(':disabled'),
  );
}

/** Moves focus into a panel, keeps Tab going round it, and hands focus back when it closes. */
export function useFocusTrap(panelRef: RefObject<View | null>, active: boolean): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => (): void => opener?.focus({ preventScroll: true }), [opener]);

  useEffect(() => {
    const panel = panelRef.current as unknown as HTMLElement | null;
    if (!active || !panel) return;
    panel.tabIndex = -1;
    panel.style.outline = 'none';
    if (!panel.contains(document.activeElement)) panel.focus({ preventScroll: true });

    const onKey = (event: KeyboardEvent): void => {
      if (event.key !== 'Tab') return;
      const stops = event.shiftKey ? tabStopsIn(panel).reverse() : tabStopsIn(panel);
      const focused = document.activeElement;
      if (focused !== panel && focused !== stops.at(-1) && panel.contains(focused)) return;
      event.preventDefault();
      stops[0]?.focus();
    };
    // Captured, as text inputs keep key-down to themselves.
    document.addEventListener('keydown', onKey, true);
    return (): void => document.removeEventListener('keydown', onKey, true);
  }, [panelRef, active]);
}
