import {
  channels,
  type Client,
  type Form,
  fullName,
  LOW_CONFIDENCE,
  type ScanDraft,
} from '@studio/core';
import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShortNumberWarning } from '../../components/clients/useShortNumberWarning';
import {
  GroupHeading,
  layout,
  Notice,
  RowGroup,
  Screen,
  type TextFieldProps,
} from '../../components/common';
import { OnlineButton } from '../../components/data';
import {
  FormSwitch,
  FormTags,
  FormText,
  useLeaveGuard,
  useZodForm,
} from '../../components/editing';
import { AnswerField } from '../../components/forms/AnswerField';
import { useCreateClient, useLikelyMatches, useTags, useUpdateClient } from '../../data/clients';
import { useAddClientWithAnswers } from '../../data/forms';
import { useStudio } from '../../data/sign-in';
import {
  type ClientValues,
  clientValues,
  type ClientValuesForm,
  hasAnswers,
  startingValues,
} from './clientValues';
import { OnFileAlready } from './OnFileAlready';
import { useAddToClient } from './useAddToClient';

interface Props {
  title: string;
  /** Who is being edited. Without one, the form adds a client. */
  client?: Client;
  /** What a scan read, to start from. */
  draft?: ScanDraft['fields'];
  /** The paper form, whose questions are asked too. */
  paper?: Form;
  onSaved: (client: Client) => void;
  /** Goes above the fields. */
  children?: (form: ClientValuesForm) => ReactNode;
}

export function ClientForm({
  title,
  client,
  draft,
  paper,
  onSaved,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { country } = useStudio();
  const tags = useTags();
  const start = { country, client, questions: paper?.fields ?? [] };
  const form = useZodForm(clientValues, startingValues(start));
  const [first_name, last_name, phone, email] = useWatch({
    control: form.control,
    name: ['first_name', 'last_name', 'phone', 'email'],
  });
  const matches = useLikelyMatches({ first_name, last_name, phone, email }, client?.id);
  const twin = matches.find(({ name, shares }) => shares.length > 0 || name === 'same');
  const shortNumber = useShortNumberWarning(phone);
  const create = useCreateClient({ form });
  const createAnswered = useAddClientWithAnswers({ form });
  const update = useUpdateClient({ form });
  const addTo = useAddToClient(form, paper);
  useLeaveGuard(form);

  // A draft goes in as unsaved typing, so that leaving it asks first.
  const [scanned] = useState(() => draft && startingValues({ ...start, draft }));
  useLayoutEffect(() => {
    if (scanned) form.reset(scanned, { keepDefaultValues: true });
  }, [form, scanned]);

  function send(values: ClientValues): Promise<Client | undefined> {
    const { answers, ...details } = values;
    if (client) return update.run({ id: client.id, body: details });
    const body = { ...details, source: draft ? 'scan' : 'manual' } as const;
    return paper && hasAnswers(values)
      ? createAnswered.run({ body: { ...body, form_id: paper.id, answers } })
      : create.run({ body });
  }

  const save = form.submit(async (values) => {
    const saved = await send(values);
    if (saved) onSaved(saved);
  });

  const saveTo = (known: Client): (() => void) =>
    form.submit(async (values) => {
      if (await addTo.run(known, values)) onSaved(known);
    });

  function doubt(key: string): string | undefined {
    if ((draft?.[key]?.confidence ?? 1) >= LOW_CONFIDENCE) return undefined;
    return t(draft?.[key]?.value ? 'intake.scan.unsure' : 'intake.scan.unread');
  }

  const detail = (
    name: 'first_name' | 'last_name' | 'phone' | 'email',
    props: Partial<TextFieldProps>,
  ): ReactElement => (
    <FormText
      {...props}
      form={form}
      name={name}
      label={t(`clients.field.${name}`)}
      warning={props.warning ?? doubt(name)}
      autoCorrect={false}
    />
  );
  const button = (
    <OnlineButton
      kind="main"
      label={t(draft ? 'intake.scan.confirm' : 'common.save')}
      busy={create.busy || createAnswered.busy || update.busy || addTo.busy}
      onPress={save}
    />
  );

  return (
    <Screen title={title} footer={button}>
      {children?.(form)}
      <View style={layout.pair}>
        {detail('first_name', { style: layout.half, autoCapitalize: 'words' })}
        {detail('last_name', { style: layout.half, autoCapitalize: 'words' })}
      </View>
      {detail('phone', { inputMode: 'tel', warning: shortNumber })}
      {detail('email', { inputMode: 'email', autoCapitalize: 'none' })}
      {(paper ?? draft) ? (
        <OnFileAlready matches={matches} onChoose={(known) => saveTo(known)()} />
      ) : (
        twin && (
          <Notice
            tone="warning"
            message={t(twin.shares.length > 0 ? 'clients.duplicate' : 'clients.namesake', {
              name: fullName(twin.client),
            })}
          />
        )
      )}
      {paper && <GroupHeading title={paper.title} />}
      {paper?.fields.map((question) => (
        <AnswerField
          key={question.key}
          form={form}
          name={`answers.${question.key}`}
          question={question}
          warning={doubt(question.key)}
        />
      ))}
      <GroupHeading title={t('clients.consent.title')} />
      <RowGroup>
        {channels.map((channel) => (
          <FormSwitch
            key={channel}
            form={form}
            name={`${channel}_opt_in`}
            glyph={channel}
            label={t(`clients.consent.${channel}`)}
          />
        ))}
      </RowGroup>
      <FormTags form={form} name="tags" label={t('clients.field.tags')} suggestions={tags} />
      <FormText form={form} name="notes" label={t('clients.field.notes')} multiline />
    </Screen>
  );
}
