import { create } from 'zustand';

/** Ids of the open sheets and prompts, topmost last. */
export const useLayers = create<{ open: string[] }>(() => ({ open: [] }));

/** Returns the function that takes the layer off again. */
export function pushLayer(id: string): () => void {
  useLayers.setState(({ open }) => ({ open: [...open, id] }));
  return () => {
    useLayers.setState(({ open }) => ({ open: open.filter((other) => other !== id) }));
  };
}
