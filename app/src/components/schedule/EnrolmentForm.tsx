import {
  bookingApi,
  type ClassTemplate,
  type Day,
  fromDecimal,
  joiningTerms,
  meetingDays,
  type PriceLimit,
  priceWithin,
  proRataPrice,
  type Session,
  sessionsFrom,
  type Term,
  toDecimal,
} from '@studio/core';
import uniq from 'lodash/uniq';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEnrol, usePriceLimits } from '../../data/bookings';
import { allOf } from '../../data/cache';
import { useMoney, useNow, useStudio, useToday } from '../../data/sign-in';
import { useSessionsOf } from '../../data/sessions';
import { useTerm } from '../../data/terms';
import { DateField, layout, SwitchRow, toast, Txt } from '../common';
import { useCreditCost } from '../credits/useCreditCost';
import { OnlineButton, QueryView } from '../data';
import { FormMoney, useField, useZodForm } from '../editing';
import { HeldSeatNotice } from '../signups/HeldSeatNotice';

const termsOfJoining = bookingApi.enrol.body.pick({ starts_on: true, amount: true });

interface Props {
  template: ClassTemplate;
  clientIds: string[];
  /** Offers to enrol them as having paid elsewhere, which is at no price. */
  offersPaid?: boolean;
  onEnrolled: () => void;
}

/** The last step of enrolling, for a sheet: from when, at what price, and for how many credits. */
export function EnrolmentForm(props: Props): ReactElement {
  const { id, term_id } = props.template;
  const read = allOf({
    term: useTerm(term_id),
    sessions: useSessionsOf({ class_id: id }),
    limits: usePriceLimits(id),
  });
  return (
    <QueryView read={read} quiet>
      {(loaded) => <PricedForm {...props} {...loaded} />}
    </QueryView>
  );
}

interface Loaded {
  term: Term;
  sessions: Session[];
  limits: PriceLimit[];
}

function PricedForm(props: Props & Loaded): ReactElement {
  const { template, clientIds, term, sessions, limits, onEnrolled } = props;
  const { t } = useTranslation();
  const studio = useStudio();
  const money = useMoney();
  const days = meetingDays(term, template.weekday, sessions);
  const termPrice = fromDecimal(template.term_price, studio);
  const pricesFrom = (day: Day | null): number[] =>
    clientIds.map((client_id) =>
      priceWithin(
        limits,
        { client_id, class_id: template.id, session_id: null },
        proRataPrice(termPrice, days, day),
      ),
    );
  // Where prices differ, the server is sent the usual one, which it lowers for those who rejoin.
  const priceFrom = (day: Day | null): string => {
    const [first = 0, ...others] = uniq(pricesFrom(day));
    return toDecimal(others.length > 0 ? proRataPrice(termPrice, days, day) : first, studio);
  };

  const usual = joiningTerms(
    { term, weekday: template.weekday, termPrice, sessions },
    { now: useNow(), today: useToday() },
  );
  const form = useZodForm(termsOfJoining, {
    starts_on: usual.starts_on,
    amount: priceFrom(usual.starts_on),
  });
  const startField = useField({ form, name: 'starts_on' });
  const startsOn = useWatch({ control: form.control, name: 'starts_on' }) ?? term.start_date;
  const left = sessionsFrom(days, startsOn);
  const usualPrice = proRataPrice(termPrice, days, startsOn);
  const rejoining = pricesFrom(startsOn).filter((price) => price < usualPrice).length;
  const [paid, setPaid] = useState(false);
  const enrol = useEnrol({ form });
  const cost = useCreditCost(term.id, clientIds);

  const confirm = form.submit(async (values) => {
    const body = { ...values, ...(paid && { amount: 0 }), client_ids: clientIds };
    const booked = await enrol.run({ id: template.id, body });
    if (booked === undefined) return;
    toast({ message: t('enrolment.done', { count: booked.items.length }) });
    onEnrolled();
  });

  return (
    <>
      {props.offersPaid && (
        <SwitchRow
          label={t('clients.alreadyPaid')}
          detail={t('clients.alreadyPaidDetail')}
          value={paid}
          onChange={setPaid}
        />
      )}
      <View style={layout.pair}>
        <DateField
          label={t('enrolment.from')}
          value={startsOn}
          error={startField.error}
          min={term.start_date}
          max={term.end_date}
          style={layout.half}
          onChange={(day) => {
            const joins = day !== null && day > term.start_date ? day : null;
            startField.onChange(joins);
            form.setValue('amount', priceFrom(joins), { shouldValidate: true });
          }}
        />
        {!paid && (
          <FormMoney
            form={form}
            name="amount"
            label={t(clientIds.length > 1 ? 'enrolment.priceEach' : 'enrolment.price')}
            style={layout.half}
          />
        )}
      </View>
      {!paid && rejoining > 0 && (
        <Txt variant="detail" tone="secondary">
          {t(clientIds.length > 1 ? 'enrolment.someRejoin' : 'enrolment.again', {
            count: rejoining,
          })}
        </Txt>
      )}
      {!paid && rejoining < clientIds.length && (
        <Txt variant="detail" tone="secondary">
          {startsOn > term.start_date && left < days.length
            ? t('enrolment.proRata', {
                left,
                count: days.length,
                price: money(template.term_price),
              })
            : t('enrolment.fullPrice', { count: left })}
        </Txt>
      )}
      <HeldSeatNotice
        sessions={sessions.filter(({ date }) => date >= startsOn)}
        clientIds={clientIds}
      />
      <OnlineButton
        kind="main"
        label={t('enrolment.confirm', { count: clientIds.length })}
        note={cost.note}
        busy={enrol.busy}
        onPress={confirm}
      />
    </>
  );
}
