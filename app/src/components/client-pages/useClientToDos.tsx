import { classColour, type ClientChange } from '@studio/core';
import i18next from 'i18next';
import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClientChanges, useMarkChangesSeen, useUntold } from '../../data/client-pages';
import { useNavigation } from '../../navigation/use-navigation';
import { dotted, formatDay, formatWallTime } from '../../utils/format';
import { ActionButton, Sheet, StripeRow } from '../common';
import type { ToDo } from '../to-do/to-do';
import { UntoldSheet } from './UntoldSheet';

function whoDid({ kind, client_name }: ClientChange): string {
  return i18next.t(`clientPages.changes.${kind}`, { name: client_name });
}

function where({ name, date, start_time }: ClientChange): string {
  const day = date === null ? i18next.t('clientPages.changes.termPlace') : formatDay(date);
  return dotted(name, day, formatWallTime(start_time));
}

function useChangeToDos(): ToDo[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changes = useClientChanges().data ?? [];
  const seen = useMarkChangesSeen();
  const [latest] = changes;
  if (!latest) return [];

  const clear = (): void => void seen.run({ body: { through: latest.created_at } });
  const open = ({ session_id, client_id }: ClientChange): void =>
    session_id === null
      ? navigation.navigate('Client', { clientId: client_id })
      : navigation.navigate('Register', { sessionId: session_id });
  const sheet = (close: () => void): ReactElement => (
    <Sheet
      title={t('clientPages.changes.title')}
      onClose={close}
      footer={
        <ActionButton
          kind="outlined"
          label={t('clientPages.changes.seen')}
          onPress={() => {
            close();
            clear();
          }}
        />
      }
    >
      {changes.map((change) => (
        <StripeRow
          key={change.id}
          title={whoDid(change)}
          detail={where(change)}
          stripe={classColour(change.name)}
          onPress={() => {
            close();
            open(change);
          }}
        />
      ))}
    </Sheet>
  );
  const line =
    changes.length === 1
      ? { label: whoDid(latest), detail: where(latest), onPress: () => open(latest) }
      : {
          label: t('clientPages.changes.more', { count: changes.length }),
          detail: changes.slice(0, 2).map(whoDid).join(', '),
          sheet,
        };
  const dismiss = { label: t('clientPages.changes.seenAll'), onPress: clear };
  return [{ ...line, id: 'client-changes', urgency: 'soon', glyph: 'client', dismiss }];
}

function useUntoldToDos(): ToDo[] {
  const { t } = useTranslation();
  const notices = useUntold().data ?? [];
  const [first] = notices;
  if (!first) return [];
  const count = notices.length;
  return [
    {
      id: 'untold',
      urgency: 'now',
      glyph: 'send',
      label: t('clientPages.untold.label', { count, name: first.client_name }),
      detail: count === 1 ? upperFirst(first.news) : undefined,
      sheet: (close) => <UntoldSheet onClose={close} />,
    },
  ];
}

/** Who is yet to be told of an answer, and what clients changed themselves. */
export function useClientToDos(): ToDo[] {
  return [...useUntoldToDos(), ...useChangeToDos()];
}
