import {
  type Audience,
  type Channel,
  channels,
  type Message,
  messageFields,
  type MessagePreview,
  type Placeholder,
  placeholdersFor,
  widestChannel,
} from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, FieldFrame, layout, Screen, Segments } from '../../components/common';
import { OnlineButton } from '../../components/data';
import { FormText, useField, useLeaveGuard, useZodForm } from '../../components/editing';
import { useClients } from '../../data/clients';
import { useSendMessage } from '../../data/messages';
import type { ScreenProps } from '../../navigation/routes';
import { AudienceField } from './AudienceField';
import { PreviewSheet } from './PreviewSheet';

/** The channel to start on: the one that reaches most of the chosen clients, or of all of them. */
function useLikelyChannel(audience: Audience | undefined): Channel {
  const clients = useClients().data ?? [];
  const chosen = audience?.type === 'manual' && new Set(audience.client_ids);
  return widestChannel(chosen ? clients.filter(({ id }) => chosen.has(id)) : clients);
}

export function ComposeScreen({ route, navigation }: ScreenProps<'Compose'>): ReactElement {
  const { t } = useTranslation();
  const likely = useLikelyChannel(route.params?.audience);
  const form = useZodForm(messageFields, { channel: likely, body: '', ...route.params });
  const { channel, body } = useWatch({ control: form.control });
  const audience = useField({ form, name: 'audience' });
  const [type, setType] = useState<Audience['type']>(route.params?.audience?.type ?? 'class');
  const [cursor, setCursor] = useState<number>();
  const [previewed, setPreviewed] = useState<Message>();
  const send = useSendMessage();
  useLeaveGuard(form);

  function insert(name: Placeholder): void {
    const text = body ?? '';
    const at = cursor ?? text.length;
    const mark = `{${name}}`;
    form.setValue('body', text.slice(0, at) + mark + text.slice(at), { shouldDirty: true });
    setCursor(cursor === undefined ? undefined : at + mark.length);
  }

  const sendTo = ({ recipient_count }: MessagePreview): void =>
    form.submit(async (message) => {
      const resend_of = route.params?.resend_of;
      const batch = await send.run({ body: { ...message, recipient_count, resend_of } });
      if (batch) navigation.replace('Batch', { batchId: batch.id });
    })();

  return (
    <Screen
      title={t('messages.compose')}
      footer={
        <OnlineButton
          kind="main"
          label={t('messages.preview')}
          onPress={form.submit(setPreviewed)}
        />
      }
    >
      <FieldFrame label={t('messages.channel')}>
        <Segments<Channel>
          label={t('messages.channel')}
          options={channels.map((value) => ({
            value,
            glyph: value,
            label: t(`messages.channels.${value}`),
          }))}
          value={channel ?? null}
          onChange={(value) => form.setValue('channel', value)}
        />
      </FieldFrame>
      <AudienceField
        type={type}
        onChangeType={(next) => {
          if (next !== type) audience.onChange({ type: 'manual', client_ids: [] });
          setType(next);
        }}
        value={audience.value as Audience | undefined}
        onChange={audience.onChange}
        invalid={audience.error !== undefined}
      />
      <FormText
        form={form}
        name="body"
        label={t('messages.body')}
        multiline
        onSelectionChange={({ nativeEvent }) => setCursor(nativeEvent.selection.end)}
      />
      <View style={layout.wrap}>
        {placeholdersFor(type).map((name) => (
          <Chip
            key={name}
            glyph="add"
            label={t(`messages.placeholders.${name}`)}
            spokenLabel={t('messages.insert', { name: t(`messages.placeholders.${name}`) })}
            onPress={() => insert(name)}
          />
        ))}
      </View>
      {previewed && (
        <PreviewSheet
          message={previewed}
          sending={send.busy}
          onSend={sendTo}
          onClose={() => setPreviewed(undefined)}
        />
      )}
    </Screen>
  );
}
