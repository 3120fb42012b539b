import {
  type Booking,
  type ClassTemplate,
  type Client,
  costOfAdding,
  fullName,
  type Term,
  termFields,
} from '@studio/core';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  Checklist,
  DateField,
  FigureStrip,
  IconRow,
  Notice,
  RowGroup,
  Screen,
  Segments,
  Sheet,
  toast,
} from '../../components/common';
import { OnlineButton } from '../../components/data';
import { useLeaveGuard, useZodForm } from '../../components/editing';
import { ReadScreen } from '../../components/schedule/ReadScreen';
import { TermFields } from '../../components/schedule/TermFields';
import { invitationMessage, replyDay } from '../../components/signups/inviting';
import { useBookings } from '../../data/bookings';
import { allOf } from '../../data/cache';
import { useClasses } from '../../data/classes';
import { useClients } from '../../data/clients';
import { useNow, useStudio, useToday } from '../../data/sign-in';
import { useCopyTerm, useTerm, useTerms } from '../../data/terms';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigation } from '../../navigation/use-navigation';
import { newId } from '../../services/ids';
import { nameWithDay, takesTermPlaces } from '../../utils/classes';
import { formatCost } from '../../utils/credits';
import { dotted } from '../../utils/format';
import { isOpen, planTerm } from '../../utils/terms';

const WAYS = ['book', 'invite'] as const;

export function NextTermScreen({ route }: ScreenProps<'NextTerm'>): ReactElement {
  const { t } = useTranslation();
  const { termId } = route.params;
  const read = allOf({
    last: useTerm(termId),
    classes: useClasses(termId),
    clients: useClients(),
    bookings: useBookings({ term_id: termId, type: 'term', status: 'booked' }),
  });
  return (
    <ReadScreen title={t('terms.next.action')} read={read}>
      {(loaded) => <NextTermForm {...loaded} />}
    </ReadScreen>
  );
}

interface Props {
  last: Term;
  classes: ClassTemplate[];
  clients: Client[];
  bookings: Booking[];
}

function NextTermForm({ last, classes, clients, bookings }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { credit_balance } = useStudio();
  const today = useToday();
  const planned = planTerm(today, last);
  const form = useZodForm(termFields, planned);
  const [replyBy, setReplyBy] = useState(() => replyDay(today, planned.start_date));
  const [way, setWay] = useState<(typeof WAYS)[number]>('book');
  const copy = useCopyTerm({ form });
  const [id] = useState(newId);
  const [leaving, setLeaving] = useState<string[]>([]);
  const [choosing, setChoosing] = useState(false);
  useLeaveGuard(form);

  // Starting it twice, here or on another phone, opens the first copy.
  const first = useTerms().data?.find(
    (term) => term.copied_from === last.id && term.id !== id && isOpen(term),
  );
  useEffect(() => {
    if (first === undefined) return;
    form.markSaved();
    toast({ message: t('terms.next.started', { name: first.name }) });
    navigation.replace('Term', { termId: first.id });
  }, [first, form, navigation, t]);

  // An ended class is not copied, so its clients have no place to keep.
  const copied = useMemo(() => classes.filter(takesTermPlaces), [classes]);
  const options = useMemo(() => {
    const byClient = groupBy(bookings, 'client_id');
    return clients.flatMap((client) => {
      const names = copied
        .filter((each) => byClient[client.id]?.some(({ class_id }) => class_id === each.id))
        .map(nameWithDay);
      return names.length > 0
        ? [{ value: client.id, label: fullName(client), detail: dotted(...names) }]
        : [];
    });
  }, [bookings, clients, copied]);
  const enrolled = options.map(({ value }) => value);
  const client_ids = difference(enrolled, leaving);
  // Nobody has a standing in a term that does not exist yet.
  const needed = costOfAdding([], client_ids, useNow());
  const short = needed - credit_balance;

  const invites = way === 'invite';

  const create = form.submit(async (values) => {
    const who = invites ? { invite_client_ids: client_ids, reply_by: replyBy } : { client_ids };
    const term = await copy.run({ id: last.id, body: { ...values, ...who, id } });
    if (term === undefined) return;
    toast({ message: t('terms.next.done', { name: term.name }) });
    navigation.replace('Term', { termId: term.id });
    if (invites && client_ids.length > 0) {
      navigation.navigate('Compose', invitationMessage(term.name, replyBy, client_ids));
    }
  });

  return (
    <Screen
      title={t('terms.next.action')}
      subtitle={t('terms.next.from', { name: last.name })}
      footer={
        <OnlineButton
          kind="main"
          label={t('terms.next.create')}
          note={
            invites
              ? t('signups.invitations.cost', { cost: formatCost(needed) })
              : t('terms.next.cost', { count: needed, cost: formatCost(needed) })
          }
          busy={copy.busy}
          onPress={create}
        />
      }
    >
      <TermFields form={form} />
      <RowGroup>
        <IconRow
          glyph="schedule"
          label={t('classes.timetable')}
          detail={t('terms.next.copies', { count: copied.length })}
        />
        {enrolled.length > 0 && (
          <IconRow
            glyph="clients"
            label={t('terms.next.who')}
            detail={t(invites ? 'signups.invitations.whoDetail' : 'terms.next.whoDetail')}
            value={t('terms.next.whoValue', { ticked: client_ids.length, total: enrolled.length })}
            onPress={() => setChoosing(true)}
          />
        )}
      </RowGroup>
      {enrolled.length > 0 && (
        <Segments
          label={t('signups.invitations.how')}
          options={WAYS.map((value) => ({ value, label: t(`signups.invitations.${value}`) }))}
          value={way}
          onChange={setWay}
        />
      )}
      {invites && (
        <DateField
          value={replyBy}
          onChange={(day) => setReplyBy(day ?? replyBy)}
          label={t('signups.invitations.replyBy')}
          min={today}
        />
      )}
      <FigureStrip
        figures={[
          {
            label: t(invites ? 'signups.invitations.needed' : 'terms.next.needed'),
            value: needed,
            tone: short > 0 ? 'warning' : 'text',
          },
          { label: t('terms.next.balance'), value: credit_balance },
        ]}
      />
      {short > 0 && <Notice tone="warning" message={t('terms.next.short', { count: short })} />}
      <Sheet
        tall
        visible={choosing}
        title={t('terms.next.who')}
        onClose={() => setChoosing(false)}
        footer={<ActionButton label={t('common.done')} onPress={() => setChoosing(false)} />}
      >
        <Checklist
          label={t('enrolment.search')}
          options={options}
          value={client_ids}
          onChange={(ticked) => setLeaving(difference(enrolled, ticked))}
        />
      </Sheet>
    </Screen>
  );
}
