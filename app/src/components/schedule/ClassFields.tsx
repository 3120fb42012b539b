import { occurrences, type Term, weekdayOf } from '@studio/core';
import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClasses } from '../../data/classes';
import { useToday } from '../../data/sign-in';
import { overlaps } from '../../utils/classes';
import { formatWallTime } from '../../utils/format';
import { layout, Notice, SwitchRow, Txt } from '../common';
import { FormDate, FormMoney, FormNumber, FormText, FormTime, FormWeekday } from '../editing';
import type { ClassEditing } from './useClassForm';

interface Props {
  editing: ClassEditing;
  /** Left out while the term is being made on the same screen. */
  term: Term | undefined;
}

export function ClassFields({ editing: { id, form, isNew }, term }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [name, usualDay, date, start_time, duration_min, capacity, listed] = useWatch({
    control: form.control,
    name: ['name', 'weekday', 'date', 'start_time', 'duration_min', 'capacity', 'listed'],
  });
  const weekday = date ? weekdayOf(date) : usualDay;
  // A lesson for one is often named after its client and held at their home.
  const [hasChosen, setHasChosen] = useState(!isNew);
  const isForOne = capacity === 1;
  useEffect(() => {
    if (!hasChosen) form.setValue('listed', !isForOne);
  }, [form, hasChosen, isForOne]);
  const clash = useClasses().data?.find(
    (other) =>
      other.term_id === term?.id &&
      other.id !== id &&
      !other.ended &&
      (other.date === null || (date ?? other.date) === other.date) &&
      Boolean(start_time) &&
      overlaps(other, { weekday, start_time, duration_min }),
  );
  const days = term ? occurrences(term, weekday) : [];
  const past = days.filter((day) => day < today).length;
  const sessionsHint = t(past > 0 ? 'classes.midTermPriceHint' : 'classes.termPriceHint', {
    count: days.length,
    past,
  });
  const half = { form, style: layout.half };

  return (
    <>
      <FormText
        form={form}
        name="name"
        label={t('classes.name')}
        placeholder={t('classes.namePlaceholder')}
        autoCapitalize="words"
      />
      {date === null ? (
        <FormWeekday form={form} name="weekday" label={t('classes.weekday')} />
      ) : (
        <FormDate
          form={form}
          name="date"
          label={t('classes.date')}
          min={term?.start_date}
          max={term?.end_date}
        />
      )}
      <View style={layout.pair}>
        <FormTime {...half} name="start_time" label={t('classes.startTime')} />
        <FormNumber {...half} name="duration_min" label={t('classes.duration')} />
      </View>
      {/* A blank form starts from the class before it, which is no clash yet. */}
      {clash && name !== '' && (
        <Notice
          tone="warning"
          message={t('classes.clash', { name: clash.name, time: formatWallTime(clash.start_time) })}
        />
      )}
      {date === null ? (
        <>
          <View style={layout.pair}>
            <FormMoney {...half} name="drop_in_price" label={t('classes.dropInPrice')} />
            <FormMoney
              {...half}
              name="term_price"
              label={t('classes.termPrice')}
              hint={term && sessionsHint}
            />
          </View>
          <Txt variant="detail" tone="muted">
            {t('classes.zeroPriceHint')}
          </Txt>
        </>
      ) : (
        <FormMoney form={form} name="drop_in_price" label={t('classes.price')} />
      )}
      <View style={layout.pair}>
        <FormNumber {...half} name="capacity" label={t('classes.capacity')} />
        <FormText {...half} name="location" label={t('classes.location')} autoCapitalize="words" />
      </View>
      <SwitchRow
        glyph={listed ? 'globe' : 'lock'}
        label={t('classes.listed')}
        detail={t(listed ? 'classes.listedDetail' : 'classes.privateDetail')}
        value={listed ?? true}
        onChange={(shown) => {
          setHasChosen(true);
          form.setValue('listed', shown, { shouldDirty: true });
        }}
      />
    </>
  );
}
