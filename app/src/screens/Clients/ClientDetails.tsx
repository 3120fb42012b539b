import { channels, type Client, formatPhone } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SharedDetailsNotice } from '../../components/clients/SharedDetailsNotice';
import {
  ActionButton,
  Card,
  layout,
  PillRow,
  RowGroup,
  toast,
  Txt,
  ValueRow,
} from '../../components/common';
import { useSettlePending } from '../../data/clients';
import { useStudio } from '../../data/sign-in';
import { dial, writeTo } from '../../services/dialling';
import { dotted } from '../../utils/format';
import { useFollowMerge } from './useFollowMerge';

function PendingDetails({ client }: { client: Client }): ReactElement | null {
  const { t } = useTranslation();
  const settling = useSettlePending();
  const { country } = useStudio();
  const { pending_phone, pending_email } = client;
  const details = dotted(pending_phone && formatPhone(pending_phone, country), pending_email);
  if (details === '') return null;
  const settle = (approve: boolean) => (): void =>
    void settling.run({ id: client.id, body: { approve } });
  return (
    <Card style={layout.stack}>
      <Txt variant="strong" tone="warning">
        {t('clients.page.pendingTitle')}
      </Txt>
      <Txt selectable>{details}</Txt>
      <View style={layout.wrap}>
        <ActionButton
          compact
          label={t('clients.page.approve')}
          disabled={settling.busy}
          onPress={settle(true)}
        />
        <ActionButton
          compact
          kind="quiet"
          label={t('clients.page.discard')}
          disabled={settling.busy}
          onPress={settle(false)}
        />
      </View>
    </Card>
  );
}

export function ClientDetails({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { country } = useStudio();
  const follow = useFollowMerge();
  const { phone, email, notes, tags, source } = client;
  const agreed = channels.filter((channel) => client[`${channel}_opt_in`]);
  const pills = [
    ...(source === 'self' ? [{ label: t('clients.selfRegistered'), tone: 'accent' } as const] : []),
    ...tags.map((label) => ({ label, glyph: 'tag' }) as const),
  ];
  const noApp = (): void => toast({ message: t('clients.page.noApp') });
  return (
    <>
      {pills.length > 0 && <PillRow pills={pills} />}
      <PendingDetails client={client} />
      <SharedDetailsNotice client={client} tone="neutral" onMerged={follow} />
      <RowGroup>
        {phone !== null && (
          <ValueRow
            label={t('clients.field.phone')}
            value={formatPhone(phone, country)}
            onPress={() => void dial(phone).catch(noApp)}
          />
        )}
        {email !== null && (
          <ValueRow
            label={t('clients.field.email')}
            value={email}
            onPress={() => void writeTo(email).catch(noApp)}
          />
        )}
        <ValueRow
          label={t('clients.consent.label')}
          value={
            dotted(...agreed.map((channel) => t(`clients.consent.${channel}`))) ||
            t('clients.consent.none')
          }
          tone={agreed.length > 0 ? 'good' : 'muted'}
        />
        {notes !== '' && <ValueRow label={t('clients.field.notes')} value={notes} />}
      </RowGroup>
    </>
  );
}
