import {
  type Answers,
  type FormResponse,
  type Question,
  type Client,
  fullName,
} from '@studio/core';
import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAlertsOf } from '../../data/alerts';
import { useDeleteResponse, useFormResponses, useMoveResponse } from '../../data/forms';
import { useStudio } from '../../data/sign-in';
import { space } from '../../theme';
import { formatDate, formatDateIn } from '../../utils/format';
import {
  ask,
  Glyph,
  GroupHeading,
  IconRow,
  layout,
  LinkRow,
  RowGroup,
  toast,
  Txt,
} from '../common';
import { ClientPicker } from '../data';
import { AlertList } from './AlertList';

function inWords(t: TFunction, { key, type }: Question, answers: Answers): string {
  const answer = answers[key];
  if (answer === undefined) return t('forms.answers.notAnswered');
  if (typeof answer === 'boolean') return t(answer ? 'common.yes' : 'common.no');
  if (typeof answer === 'number')
    return answer.toLocaleString(undefined, { useGrouping: false, maximumFractionDigits: 15 });
  return type === 'date' ? formatDate(answer) : answer;
}

function Response({ response, latest }: { response: FormResponse; latest: boolean }): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useStudio();
  const [open, setOpen] = useState(latest);
  const { title, fields, answers, submitted_at } = response;
  const deletion = useDeleteResponse();
  const move = useMoveResponse();
  const [moving, setMoving] = useState(false);

  async function moveTo(client: Client): Promise<void> {
    setMoving(false);
    if (await move.run({ id: response.id, body: { client_id: client.id } }))
      toast({ message: t('forms.answers.moved', { name: fullName(client) }) });
  }

  async function remove(): Promise<void> {
    const agreed = await ask({
      title: t('forms.answers.removeTitle', { title }),
      message: t('forms.answers.removeMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (agreed) await deletion.run({ id: response.id });
  }

  return (
    <RowGroup>
      <IconRow
        glyph="form"
        label={title}
        detail={formatDateIn(submitted_at, timezone)}
        onPress={() => setOpen(!open)}
        trailing={<Glyph name={open ? 'chevronUp' : 'chevronDown'} tone="muted" size={16} />}
      />
      {(open ? fields : []).map((question) => (
        <View key={question.key} style={styles.answer}>
          <Txt variant="detail" tone="muted">
            {question.label}
          </Txt>
          <Txt selectable tone={question.key in answers ? 'text' : 'muted'}>
            {inWords(t, question, answers)}
          </Txt>
        </View>
      ))}
      {open && (
        <View>
          <LinkRow glyph="client" label={t('forms.answers.move')} onPress={() => setMoving(true)} />
          {moving && (
            <ClientPicker
              title={t('forms.answers.move')}
              adjust={(all) => all.filter(({ id }) => id !== response.client_id)}
              onPick={(client) => void moveTo(client)}
              onClose={() => setMoving(false)}
            />
          )}
          <LinkRow
            glyph="delete"
            tone="danger"
            label={t('forms.answers.remove')}
            onPress={() => void remove()}
          />
        </View>
      )}
    </RowGroup>
  );
}

/** A client's answers under their own heading, with the questions as they were on the day. */
export function ClientAnswers({ clientId }: { clientId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data, error, refetch } = useFormResponses(clientId);
  const responses = data?.filter(({ fields }) => fields.length > 0) ?? [];
  const alerts = useAlertsOf(clientId);
  const failed = data === undefined && error !== null;
  if (responses.length + alerts.length === 0 && !failed) return null;
  return (
    <View style={layout.stack}>
      <GroupHeading
        title={t('forms.answers.title')}
        action={failed ? { label: t('common.retry'), onPress: () => void refetch() } : undefined}
      />
      <AlertList clientId={clientId} alerts={alerts} />
      {failed && <Txt tone="muted">{t('forms.answers.failed')}</Txt>}
      {responses.map((response) => (
        <Response
          key={response.id}
          response={response}
          latest={responses.find(({ form_id }) => form_id === response.form_id) === response}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ answer: { gap: 2, paddingVertical: space.md } });
