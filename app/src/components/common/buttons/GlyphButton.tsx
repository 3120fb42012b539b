import type { ReactElement } from 'react';

import type { Ink } from '../../../theme';
import type { Action } from './action';
import { Glyph } from '../art/Glyph';
import type { GlyphName } from '../art/glyphs';
import { layout } from '../layout/layout';
import { Touch } from './Touch';

export interface GlyphAction extends Action {
  glyph: GlyphName;
  tone?: Ink;
  repeats?: boolean;
}

export function GlyphButton({ glyph, tone = 'accent', ...action }: GlyphAction): ReactElement {
  return (
    <Touch {...action} style={layout.centre}>
      <Glyph name={glyph} tone={tone} size={24} weight={glyph === 'more' ? 'bold' : 'regular'} />
    </Touch>
  );
}
