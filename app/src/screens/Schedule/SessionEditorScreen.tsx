import { type Session, sessionChanges } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout, Screen, Txt } from '../../components/common';
import { OnlineButton } from '../../components/data';
import { FormDate, FormText, FormTime, useLeaveGuard, useZodForm } from '../../components/editing';
import { confirmWarnings, foresee, warningsOf } from '../../components/schedule/foresee';
import { ReadScreen } from '../../components/schedule/ReadScreen';
import { atPlace, offerMessage } from '../../components/schedule/tellBooked';
import { useSession, useUpdateSession } from '../../data/sessions';
import { useTerm } from '../../data/terms';
import { fetchEffects } from '../../data/timetable';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigation } from '../../navigation/use-navigation';
import { dotted, formatLongDay, formatWallTime } from '../../utils/format';

export function SessionEditorScreen({ route }: ScreenProps<'SessionEditor'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ReadScreen title={t('schedule.edit.title')} read={useSession(route.params.sessionId)}>
      {(session) => <SessionForm session={session} />}
    </ReadScreen>
  );
}

function SessionForm({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, date, start_time, location } = session;
  const term = useTerm(session.term_id).data;
  const form = useZodForm(sessionChanges, { date, start_time, location });
  const update = useUpdateSession({ form });
  useLeaveGuard(form);
  const was = t('schedule.when', { day: formatLongDay(date), time: formatWallTime(start_time) });

  const save = form.submit(async (body) => {
    const changes = update.changesIn(body);
    const effects = await foresee(fetchEffects({ session_id: id, changes }), form);
    const title = t('schedule.edit.confirmTitle');
    if (!effects || !(await confirmWarnings(title, warningsOf(effects)))) return;
    const saved = await update.run({ id, body });
    if (saved === undefined) return;
    navigation.goBack();
    const moved = saved.starts_at !== session.starts_at;
    const place = saved.location === location ? '' : atPlace(saved.location);
    void offerMessage({
      title: t('schedule.edit.saved'),
      count: (moved || place !== '') && !effects.into_past ? saved.booked_count : 0,
      audience: { type: 'session', id },
      body: moved
        ? t('schedule.edit.movedBody', { was, place })
        : t('schedule.edit.relocatedBody', { place }),
    });
  });

  return (
    <Screen
      title={t('schedule.edit.title')}
      subtitle={dotted(session.name, was)}
      footer={
        <OnlineButton kind="main" label={t('common.save')} busy={update.busy} onPress={save} />
      }
    >
      <Txt tone="secondary">{t('schedule.edit.hint')}</Txt>
      <View style={layout.pair}>
        <FormDate
          form={form}
          name="date"
          label={t('schedule.edit.date')}
          min={term?.start_date}
          max={term?.end_date}
          style={layout.half}
        />
        <FormTime
          form={form}
          name="start_time"
          label={t('classes.startTime')}
          style={layout.half}
        />
      </View>
      <FormText form={form} name="location" label={t('classes.location')} autoCapitalize="words" />
    </Screen>
  );
}
