import type { GlyphName } from '../art/glyphs';

/** Something a notice, toast, empty state or heading offers to do. */
export interface Action {
  label: string;
  onPress: () => void;
  glyph?: GlyphName;
  disabled?: boolean;
}
