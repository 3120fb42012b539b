import { type ClassTemplate, type Client, type Session, spacesLeft } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet, NothingYet, RowList, Screen, toast } from '../../components/common';
import { ClientPicker, OnlineButton } from '../../components/data';
import { ReadScreen } from '../../components/schedule/ReadScreen';
import { RequestRow } from '../../components/signups/RequestRow';
import { allOf } from '../../data/cache';
import { useClass } from '../../data/classes';
import { useSessionsOf } from '../../data/sessions';
import { useNow } from '../../data/sign-in';
import { useAddRequest, usePendingRequests } from '../../data/signups';
import type { ScreenProps } from '../../navigation/routes';
import { nameWithDay } from '../../utils/classes';
import { formatDay } from '../../utils/format';
import { isToCome } from '../../utils/terms';

interface AddProps {
  template: ClassTemplate;
  sessions: Session[];
}

/** For someone who asked in person: who, and then for what. */
function AddToQueue({ template, sessions }: AddProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const add = useAddRequest();
  const [step, setStep] = useState<'who' | Client | null>(null);
  const options = [
    ...(template.date === null ? [{ value: null, label: t('signups.queue.termPlace') }] : []),
    ...sessions
      .filter((session) => isToCome(session, now))
      .map((session) => ({
        value: session.id,
        label: formatDay(session.date),
        detail: t('signups.placesLeft', { count: spacesLeft(session) }),
      })),
  ];

  async function queue(client: Client, session_id: string | null): Promise<void> {
    const request = await add.run({
      body: { client_id: client.id, class_id: template.id, session_id },
    });
    if (request?.position)
      toast({
        message: t('signups.queue.added', {
          name: request.client_name,
          position: request.position,
        }),
      });
  }

  return (
    <>
      <OnlineButton
        kind="outlined"
        glyph="addClient"
        label={t('signups.queue.add')}
        busy={add.busy}
        onPress={() => setStep('who')}
      />
      {step === 'who' && (
        <ClientPicker
          title={t('signups.queue.who')}
          onPick={setStep}
          onClose={() => setStep(null)}
        />
      )}
      {step !== null && step !== 'who' && (
        <ChoiceSheet<string | null | undefined>
          title={t('signups.queue.what', { name: step.first_name })}
          options={options}
          value={undefined}
          onChange={(sessionId) => void queue(step, sessionId ?? null)}
          onClose={() => setStep(null)}
        />
      )}
    </>
  );
}

export function WaitingListScreen({ route }: ScreenProps<'WaitingList'>): ReactElement {
  const { t } = useTranslation();
  const { classId } = route.params;
  const read = allOf({
    template: useClass(classId),
    sessions: useSessionsOf({ class_id: classId }),
    requests: usePendingRequests(),
  });
  return (
    <ReadScreen title={t('signups.queue.title')} read={read}>
      {({ requests, ...ofClass }) => (
        <Screen
          title={t('signups.queue.title')}
          subtitle={nameWithDay(ofClass.template)}
          help={t('signups.help')}
          scroll={false}
          footer={<AddToQueue {...ofClass} />}
        >
          <RowList
            items={requests.filter(({ class_id }) => class_id === classId)}
            keyOf={({ id }) => id}
            renderRow={(request) => <RequestRow request={request} />}
            empty={
              <NothingYet
                glyph="waiting"
                title={t('signups.queue.count', { count: 0 })}
                message={t('signups.queue.empty')}
              />
            }
            onRefresh={read.refetch}
          />
        </Screen>
      )}
    </ReadScreen>
  );
}
