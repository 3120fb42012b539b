import { create } from 'zustand';

/** Ids of the open sheets and prompts, topmost last. */
export const useLayers = create<{ open: string[] }>(() => ({ open: [] }));

/** Whether a sheet or prompt lies over the screens. */
export function useCovered(): boolean {
  return useLayers(({ open }) => open.length > 0);
}

/** Returns the function that takes the layer off again. */
export function pushLayer(id: string): () => void {
  useLayers.setState(({ open }) => ({ open: [...open, id] }));
  return () => {
    useLayers.setState(({ open }) => ({ open: open.filter((other) => other !== id) }));
  };
}
