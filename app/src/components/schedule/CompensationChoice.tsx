import type { CancellationSums, Compensation } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMoney } from '../../data/sign-in';
import { space } from '../../theme';
import { CheckRow, Txt } from '../common';

const CHOICES = ['make_up', 'money', 'none'] as const;

interface Props {
  sums: CancellationSums;
  first: Compensation;
  onChange: (chosen: Compensation) => void;
}

/** What the term clients get for cancelled sessions, with what each choice comes to. */
export function CompensationChoice({ sums, first, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const [chosen, setChosen] = useState(first);
  const total = money(sums.money);
  const someHaveOne = sums.make_ups > 0 && sums.earlier_make_ups > 0;
  const details = {
    make_up: t(`schedule.compensate.${someHaveOne ? 'makeUpsForRest' : 'makeUps'}`, {
      count: sums.make_ups,
    }),
    money:
      sums.money_each !== null && sums.term_clients > 1
        ? t('schedule.compensate.moneyEach', { each: money(sums.money_each), total })
        : t('schedule.compensate.moneyInAll', { total }),
    none: t('schedule.compensate.priceStays'),
  };
  const question = t('schedule.compensate.question', { count: sums.term_clients });

  return (
    <View role="radiogroup" aria-label={question} style={styles.group}>
      <Txt variant="strong">{question}</Txt>
      <View>
        {CHOICES.map((choice) => (
          <CheckRow
            key={choice}
            radio
            label={t(`schedule.compensate.${choice}`)}
            detail={details[choice]}
            value={choice === chosen}
            onChange={() => {
              setChosen(choice);
              onChange(choice);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.xs, marginTop: space.sm } });
