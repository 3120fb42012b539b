import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../../theme';
import type { Tone } from '../../../theme';
import type { Action } from '../buttons/action';
import { Glyph } from '../art/Glyph';
import { layout } from '../layout/layout';
import { Touch } from '../buttons/Touch';
import { Txt } from '../layout/Txt';

export function LinkRow({
  glyph,
  tone = 'accent',
  ...action
}: Action & { tone?: Tone }): ReactElement {
  return (
    <Touch {...action} style={styles.link}>
      {glyph && <Glyph name={glyph} tone={tone} size={18} weight="bold" />}
      <Txt variant="label" tone={tone} style={layout.shrink}>
        {action.label}
      </Txt>
      {!glyph && <Glyph name="chevronRight" tone={tone} size={14} weight="bold" />}
    </Touch>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.xs },
});
