import type { IssuedMcpToken } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionButton,
  FieldFrame,
  GlyphButton,
  layout,
  Notice,
  Sheet,
  toast,
  Txt,
} from '../../components/common';
import { copyText } from '../../services/clipboard';

function clientConfiguration({ url, token }: IssuedMcpToken): string {
  const server = { type: 'http', url, headers: { Authorization: `Bearer ${token}` } };
  return JSON.stringify({ mcpServers: { 'fitness-studio': server } }, null, 2);
}

interface Props {
  issued: IssuedMcpToken;
  onClose: () => void;
}

export function TokenSheet({ issued, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const copy = (text: string) => (): void => {
    void copyText(text).then((copied) =>
      toast({ message: t(copied ? 'common.copied' : 'connections.copyFailed') }),
    );
  };
  const copyable = (label: string, copyLabel: string, text: string): ReactElement => (
    <FieldFrame label={label}>
      <View style={layout.row}>
        <Txt selectable variant="detail" style={layout.fill}>
          {text}
        </Txt>
        <GlyphButton glyph="copy" label={copyLabel} onPress={copy(text)} />
      </View>
    </FieldFrame>
  );

  return (
    <Sheet
      title={t('connections.issuedTitle')}
      onClose={onClose}
      footer={
        <ActionButton
          glyph="code"
          label={t('connections.copyConfiguration')}
          onPress={copy(clientConfiguration(issued))}
        />
      }
    >
      <Notice tone="warning" message={t('connections.shownOnce')} />
      {copyable(t('connections.address'), t('connections.copyAddress'), issued.url)}
      {copyable(t('connections.token'), t('connections.copyToken'), issued.token)}
    </Sheet>
  );
}
