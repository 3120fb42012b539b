import type { ReactElement } from 'react';

import { Notice } from '../common';
import { useNextTermToDos } from './useNextTermToDos';

export function NextTermNudge(): ReactElement | null {
  const [toDo] = useNextTermToDos();
  if (!toDo) return null;
  const { glyph, detail, label, onPress } = toDo;
  return <Notice glyph={glyph} message={detail} action={{ label, onPress }} />;
}
