import type { ImportResult } from '@studio/core';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useClients } from '../../data/clients';
import { useNavigation } from '../../navigation/use-navigation';
import { openSystemSettings } from '../../services/system-settings';
import { space } from '../../theme';
import { ActionButton, Chrome, layout, LinkRow, LoadFailed, Loading, NothingYet } from '../common';
import { OnlineButton, QueryView } from '../data';
import { ContactChecklist } from './ContactChecklist';
import { ImportSummary } from './ImportSummary';
import { SpreadsheetRows } from './SpreadsheetRows';
import { useAddressBook } from './useAddressBook';
import { useSpreadsheet } from './useSpreadsheet';

interface Props {
  onDone?: () => void;
  /** True from when a file is picked, or contacts are imported, until the import is left. */
  onUnderWay?: (isUnderWay: boolean) => void;
}

/** The whole import, as the body of a `<Screen scroll={false}>`. */
export function ContactImporter({ onDone, onUnderWay }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clients = useClients();
  const { book, retry } = useAddressBook();
  const spreadsheet = useSpreadsheet();
  const [result, setResult] = useState<ImportResult>();
  const isUnderWay = Boolean(result ?? spreadsheet.open) || spreadsheet.busy;
  useEffect(() => onUnderWay?.(isUnderWay), [onUnderWay, isUnderWay]);
  const settings = { label: t('intake.openSettings'), onPress: () => void openSystemSettings() };
  const byHand = { label: t('intake.byHand'), onPress: () => navigation.navigate('ClientEditor') };
  const fromFile = {
    glyph: 'grid',
    label: t('intake.sheet.pick'),
    onPress: spreadsheet.pick,
  } as const;

  if (result) {
    const finish = (): void => {
      setResult(undefined);
      // A workbook may hold a sheet for each class, so the next one is offered.
      const { sheet = '', sheets = [] } = spreadsheet.open?.preview ?? {};
      const next = sheets[sheets.indexOf(sheet) + 1];
      if (next !== undefined) {
        spreadsheet.readAgain({ sheet: next });
        return;
      }
      spreadsheet.close();
      onDone?.();
    };
    return (
      <ScrollView contentContainerStyle={styles.page}>
        <ImportSummary result={result} onDone={finish} />
      </ScrollView>
    );
  }
  if (spreadsheet.busy) return <Loading />;
  if (spreadsheet.open) {
    const { preview } = spreadsheet.open;
    return (
      <View style={[layout.fill, layout.column, styles.page]}>
        <SpreadsheetRows
          preview={preview}
          onChoose={spreadsheet.readAgain}
          onImported={setResult}
        />
        <Chrome>
          <ActionButton
            kind="quiet"
            compact
            label={t('intake.sheet.close')}
            onPress={spreadsheet.close}
          />
        </Chrome>
      </View>
    );
  }
  if (book === 'loading') return <Loading />;
  if (book === 'failed')
    return <LoadFailed message={t('intake.contacts.failed')} onRetry={retry} />;

  const { access, contacts } = book;
  if (contacts.length === 0) {
    const why = access === 'denied' || access === 'unavailable' ? access : 'empty';
    const settingsHelp = access === 'denied' || access === 'limited';
    return (
      <ScrollView contentContainerStyle={styles.page}>
        <NothingYet
          glyph="contacts"
          title={t(`intake.contacts.${why}Title`)}
          message={t(`intake.contacts.${why}Message`)}
          action={settingsHelp ? settings : fromFile}
        >
          {settingsHelp && <OnlineButton kind="outlined" {...fromFile} />}
          <ActionButton kind="quiet" {...byHand} />
        </NothingYet>
      </ScrollView>
    );
  }
  return (
    <View style={[layout.fill, layout.column, styles.page]}>
      <Chrome>
        <LinkRow {...fromFile} />
        {access === 'limited' && <LinkRow {...settings} label={t('intake.contacts.limited')} />}
      </Chrome>
      <QueryView read={clients} quiet>
        {(known) => <ContactChecklist contacts={contacts} clients={known} onImported={setResult} />}
      </QueryView>
      <Chrome>
        <ActionButton kind="quiet" compact {...byHand} />
      </Chrome>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
