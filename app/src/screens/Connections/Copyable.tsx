import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldFrame, GlyphButton, layout, toast, Txt } from '../../components/common';
import { copyText } from '../../services/clipboard';

export function copyAndSay(text: string): void {
  void copyText(text).then((copied) =>
    toast({ message: t(copied ? 'common.copied' : 'connections.copyFailed') }),
  );
}

interface Props {
  label: string;
  copyLabel: string;
  text: string;
}

export function Copyable({ label, copyLabel, text }: Props): ReactElement {
  return (
    <FieldFrame label={label}>
      <View style={layout.row}>
        <Txt selectable variant="detail" style={layout.fill}>
          {text}
        </Txt>
        <GlyphButton glyph="copy" label={copyLabel} onPress={() => copyAndSay(text)} />
      </View>
    </FieldFrame>
  );
}
