import { type ClassTemplate, type Session } from '@studio/core';
import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading, Txt } from '../../components/common';
import { OnlineButton, QueryView } from '../../components/data';
import { SessionRow } from '../../components/schedule/SessionRow';
import { useToday } from '../../data/sign-in';
import { useGenerateSessions, useSessionsOf } from '../../data/sessions';
import { useNavigation } from '../../navigation/use-navigation';

export function ClassSessions({ template }: { template: ClassTemplate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const read = useSessionsOf({ class_id: template.id });
  const generate = useGenerateSessions();

  const group = (title: string, sessions: Session[]): ReactElement | false =>
    sessions.length > 0 && (
      <>
        <GroupHeading title={title} count={t('schedule.sessions', { count: sessions.length })} />
        {sessions.map((session) => (
          <SessionRow
            key={session.id}
            dated
            session={session}
            onPress={() => navigation.navigate('Register', { sessionId: session.id })}
          />
        ))}
      </>
    );

  return (
    <QueryView read={read} quiet>
      {(sessions) => {
        const [past, toCome] = partition(sessions, ({ date }) => date < today);
        return (
          <>
            {sessions.length === 0 && (
              <Txt tone="secondary" centred>
                {t('classes.noSessions')}
              </Txt>
            )}
            {!template.generated && !template.ended && (
              <OnlineButton
                kind="outlined"
                glyph="calendarAdd"
                label={t('terms.generate.action')}
                busy={generate.busy}
                onPress={() => void generate.run({ body: { term_id: template.term_id } })}
              />
            )}
            {group(t('classes.toCome'), toCome)}
            {group(t('classes.past'), past.reverse())}
          </>
        );
      }}
    </QueryView>
  );
}
