import type { Client, Session } from '@studio/core';
import intersection from 'lodash/intersection';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHoliday } from '../../data/seats';
import { useStudio } from '../../data/sign-in';
import { dotted, formatDay, formatWallTime } from '../../utils/format';
import { CheckRow, FieldFrame, Segments, Sheet, toast, toggled, Txt } from '../common';
import { OnlineButton } from '../data';

const MAKE_UP = { rules: undefined, give: true, withhold: false } as const;
const CHOICES = ['rules', 'give', 'withhold'] as const;

interface Props {
  client: Client;
  /** Those that their term places are booked on. */
  sessions: readonly Session[];
  onClose: () => void;
}

/** Frees a term client's place in one session, or a holiday's worth. */
export function CantComeSheet({ client, sessions, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { notice_hours, make_ups_per_term } = useStudio();
  const holiday = useHoliday();
  const [ticked, setTicked] = useState<string[]>([]);
  const [choice, setChoice] = useState<(typeof CHOICES)[number]>('rules');
  const session_ids = intersection(
    ticked,
    sessions.map(({ id }) => id),
  );
  const count = session_ids.length;

  const confirm = async (): Promise<void> => {
    const body = { session_ids, make_up: MAKE_UP[choice] };
    const freed = await holiday.run({ id: client.id, body });
    if (freed === undefined) return;
    const earned = freed.items.filter(({ make_up }) => make_up !== null).length;
    toast({
      message: `${t('absences.sheet.confirm', { count })}. ${t('absences.sheet.earned', { count: earned })}`,
    });
    onClose();
  };

  const rules =
    make_ups_per_term === 0
      ? t('absences.sheet.offHint')
      : t('absences.sheet.rulesHint', {
          notice: t('absences.notice', { count: notice_hours }),
          limit: t('absences.limit', { count: make_ups_per_term }),
        });
  const footer = (
    <>
      <FieldFrame
        label={t('absences.sheet.makeUps')}
        hint={choice === 'rules' ? rules : t(`absences.sheet.${choice}Hint`)}
      >
        <Segments
          label={t('absences.sheet.makeUps')}
          options={CHOICES.map((value) => ({ value, label: t(`absences.sheet.${value}`) }))}
          value={choice}
          onChange={setChoice}
        />
      </FieldFrame>
      <OnlineButton
        kind="main"
        label={t('absences.sheet.confirm', { count })}
        disabled={count === 0}
        busy={holiday.busy}
        onPress={() => void confirm()}
      />
    </>
  );

  return (
    <Sheet
      title={t('absences.sheet.title', { name: client.first_name })}
      onClose={onClose}
      footer={footer}
    >
      {sessions.length === 0 && <Txt tone="secondary">{t('absences.sheet.none')}</Txt>}
      <View>
        {sessions.map(({ id, name, date, start_time }) => (
          <CheckRow
            key={id}
            label={formatDay(date)}
            detail={dotted(name, formatWallTime(start_time))}
            value={ticked.includes(id)}
            onChange={() => setTicked(toggled(ticked, id))}
          />
        ))}
      </View>
    </Sheet>
  );
}
