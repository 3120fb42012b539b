import { type IssuedMcpToken, type McpToken } from '@studio/core';
import sortBy from 'lodash/sortBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ask,
  Card,
  GlyphButton,
  NothingYet,
  RowList,
  Screen,
  StripeRow,
  Txt,
} from '../../components/common';
import { QueryView } from '../../components/data';
import { useAssistantAddress, useConnections, useRevokeConnection } from '../../data/connections';
import { useStudio } from '../../data/sign-in';
import { formatInstant } from '../../utils/format';
import { Copyable } from './Copyable';
import { NewConnectionSheet } from './NewConnectionSheet';
import { SCOPE_KEYS } from './scopes';
import { TokenSheet } from './TokenSheet';

function ConnectionRow({ id, label, scopes, last_used_at, revoked }: McpToken): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useStudio();
  const revoke = useRevokeConnection();
  const title = t('connections.revokeNamed', { name: label });

  async function askToRevoke(): Promise<void> {
    const message = t('connections.revokeMessage');
    if (await ask({ title, message, confirmLabel: t('connections.revoke'), danger: true })) {
      await revoke.run({ id });
    }
  }

  return (
    <StripeRow
      title={label}
      detail={
        last_used_at
          ? t('connections.lastUsed', { when: formatInstant(last_used_at, timezone) })
          : t('connections.neverUsed')
      }
      pill={revoked ? { label: t('connections.revoked'), tone: 'danger' } : undefined}
      pills={scopes.map((scope) => ({ label: t(`connections.scopes.${SCOPE_KEYS[scope]}`) }))}
      trailing={
        !revoked && (
          <GlyphButton
            glyph="delete"
            tone="danger"
            label={title}
            onPress={() => void askToRevoke()}
          />
        )
      }
    />
  );
}

function AddressCard(): ReactElement | null {
  const { t } = useTranslation();
  const url = useAssistantAddress();
  if (url === undefined) return null;
  return (
    <Card>
      <Txt variant="strong">{t('connections.signInTitle')}</Txt>
      <Txt variant="detail" tone="secondary">
        {t('connections.signInSteps')}
      </Txt>
      <Copyable
        label={t('connections.address')}
        copyLabel={t('connections.copyAddress')}
        text={url}
      />
    </Card>
  );
}

export function ConnectionsScreen(): ReactElement {
  const { t } = useTranslation();
  const connections = useConnections();
  const [adding, setAdding] = useState(false);
  const [issued, setIssued] = useState<IssuedMcpToken>();

  return (
    <Screen
      title={t('connections.title')}
      scroll={false}
      add={{ label: t('connections.add'), onPress: () => setAdding(true) }}
    >
      <QueryView read={connections}>
        {(tokens) => (
          <RowList
            items={sortBy(tokens, 'revoked')}
            keyOf={(token) => token.id}
            renderRow={(token) => <ConnectionRow {...token} />}
            header={<AddressCard />}
            onRefresh={connections.refetch}
            empty={
              <NothingYet
                glyph="assistant"
                title={t('connections.emptyTitle')}
                message={t('connections.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
      {adding && <NewConnectionSheet onIssued={setIssued} onClose={() => setAdding(false)} />}
      {issued && <TokenSheet issued={issued} onClose={() => setIssued(undefined)} />}
    </Screen>
  );
}
