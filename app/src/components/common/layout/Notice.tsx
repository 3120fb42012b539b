import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, useLook } from '../../../theme';
import type { Tone } from '../../../theme';
import type { Action } from '../buttons/action';
import { Glyph } from '../art/Glyph';
import type { GlyphName } from '../art/glyphs';
import { layout } from './layout';
import { LinkRow } from '../rows/LinkRow';
import { Txt } from './Txt';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  glyph?: GlyphName;
  action?: Action;
}

const TONE_GLYPHS: Record<Tone, GlyphName> = {
  neutral: 'info',
  accent: 'info',
  good: 'checkCircle',
  warning: 'warning',
  danger: 'alert',
};

export function Notice({ message, title, tone = 'accent', glyph, action }: Props): ReactElement {
  const { wash } = useLook();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, action && styles.withAction, { backgroundColor: wash[tone] }]}
    >
      <Glyph name={glyph ?? TONE_GLYPHS[tone]} tone={tone} size={20} weight="duotone" />
      <View style={layout.fill}>
        {title ? <Txt variant="strong">{title}</Txt> : null}
        <Txt variant="detail">{message}</Txt>
        {action && <LinkRow {...action} tone={tone} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: corner.card },
  withAction: { paddingBottom: 0 },
});
