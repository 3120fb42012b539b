import { fullName, type Term, type TermCharge } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTermCharge } from '../../data/credits';
import { useToday } from '../../data/sign-in';
import { useActivateTerm, useTerm } from '../../data/terms';
import { space } from '../../theme';
import {
  FigureStrip,
  GroupHeading,
  layout,
  LinkRow,
  Notice,
  Pill,
  Sheet,
  toast,
  Txt,
} from '../common';
import { OnlineButton, QueryView } from '../data';
import { costNote } from './costNote';

const NAMES_AT_FIRST = 24;

interface Props {
  termId: string;
  visible?: boolean;
  onClose: () => void;
  onActivated?: (term: Term) => void;
}

/** Shows who will be charged and the balance afterwards, then activates a draft term. */
export function ActivateTermSheet({ visible = true, ...props }: Props): ReactElement | null {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ termId, onClose, onActivated }: Omit<Props, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const draft = useTerm(termId).data;
  const today = useToday();
  const charge = useTermCharge(termId);
  const activate = useActivateTerm();
  const quote = charge.data;

  async function confirm(): Promise<void> {
    const term = await activate.run({ id: termId });
    if (term === undefined) return;
    toast({ message: t('credits.activate.done', { term: term.name }) });
    onClose();
    onActivated?.(term);
  }

  const footer = quote && (
    <OnlineButton
      kind="main"
      label={t('credits.activate.confirm')}
      note={quote.needed > 0 ? costNote(quote.needed, quote.balance) : t('credits.cost.free')}
      busy={activate.busy || charge.isFetching}
      onPress={() => void confirm()}
    />
  );
  return (
    <Sheet
      title={t('credits.activate.title', { term: draft?.name ?? '' })}
      onClose={onClose}
      footer={footer}
    >
      {draft && draft.end_date < today && (
        <Notice tone="warning" message={t('credits.activate.alreadyOver')} />
      )}
      <QueryView read={charge}>{(loaded) => <Quote {...loaded} />}</QueryView>
    </Sheet>
  );
}

function Quote({ needed, balance, clients }: TermCharge): ReactElement {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? clients : clients.slice(0, NAMES_AT_FIRST);
  const outcome =
    needed > balance
      ? ({ label: t('credits.activate.short'), value: needed - balance, tone: 'warning' } as const)
      : ({ label: t('credits.activate.after'), value: balance - needed, tone: 'good' } as const);
  return (
    <>
      <FigureStrip
        figures={[
          { label: t('credits.activate.balance'), value: balance },
          { label: t('credits.activate.cost'), value: needed },
          outcome,
        ]}
      />
      <Txt variant="detail" tone="secondary">
        {t(needed > 0 ? 'credits.activate.explain' : 'credits.activate.nobody')}
      </Txt>
      {needed > 0 && (
        <>
          <GroupHeading title={t('credits.activate.who')} count={needed} />
          <View style={[layout.wrap, styles.names]}>
            {shown.map((client) => (
              <Pill key={client.id} label={fullName(client)} />
            ))}
          </View>
        </>
      )}
      {shown.length < clients.length && (
        <LinkRow
          label={t('credits.activate.showAll', { count: clients.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ names: { rowGap: space.sm } });
