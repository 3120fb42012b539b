import type { IssuedMcpToken } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Notice, Sheet } from '../../components/common';
import { Copyable, copyAndSay } from './Copyable';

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
  return (
    <Sheet
      title={t('connections.issuedTitle')}
      onClose={onClose}
      footer={
        <ActionButton
          glyph="code"
          label={t('connections.copyConfiguration')}
          onPress={() => copyAndSay(clientConfiguration(issued))}
        />
      }
    >
      <Notice tone="warning" message={t('connections.shownOnce')} />
      <Copyable
        label={t('connections.address')}
        copyLabel={t('connections.copyAddress')}
        text={issued.url}
      />
      <Copyable
        label={t('connections.token')}
        copyLabel={t('connections.copyToken')}
        text={issued.token}
      />
    </Sheet>
  );
}
