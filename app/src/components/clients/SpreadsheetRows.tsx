import { formatPhone, fullName, type ImportResult, type SheetPreview } from '@studio/core';
import type { TFunction } from 'i18next';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useImportContacts } from '../../data/clients';
import { useStudio } from '../../data/sign-in';
import { dotted } from '../../utils/format';
import {
  Checklist,
  type ChecklistOption,
  Chip,
  ChoiceSheet,
  Chrome,
  layout,
  NothingYet,
} from '../common';
import { OnlineButton } from '../data';
import { ColumnsSheet } from './ColumnsSheet';
import type { SheetChoice } from './useSpreadsheet';

type Row = SheetPreview['rows'][number];

const IMPORTED = ['first_name', 'last_name', 'phone', 'email', 'tags', 'notes'] as const;

function optionOf(t: TFunction, row: Row, index: number, country: string): ChecklistOption {
  const details = dotted(row.phone && formatPhone(row.phone, country), row.email, ...row.tags);
  const matches = row.matches && t('intake.contacts.matches', { name: row.matches });
  const flag = row.duplicate ? t('intake.contacts.duplicate') : t('intake.sheet.check');
  const lines = [matches, details, ...row.problems].filter(Boolean);
  return {
    value: String(index),
    label: fullName(row) || t('intake.sheet.noName'),
    detail: lines.join('\n') || undefined,
    pill: row.duplicate || row.problems.length > 0 ? { label: flag, tone: 'warning' } : undefined,
    byHandOnly: row.duplicate || row.first_name === '',
  };
}

interface Props {
  preview: SheetPreview;
  onChoose: (choice: SheetChoice) => void;
  onImported: (result: ImportResult) => void;
}

/** A file's rows to tick, those that need a look first. */
export function SpreadsheetRows({ preview, onChoose, onImported }: Props): ReactElement {
  const { t } = useTranslation();
  const { country } = useStudio();
  const { rows, columns, sheet, sheets } = preview;
  const options = useMemo(
    () =>
      sortBy(
        rows.map((row, index) => optionOf(t, row, index, country)),
        ({ pill }) => !pill,
      ),
    [rows, t, country],
  );
  const [ticked, setTicked] = useState(() =>
    options.filter(({ byHandOnly }) => !byHandOnly).map(({ value }) => value),
  );
  const used = uniq(columns.map(({ use }) => use).filter((use) => use !== 'skip'));
  const named = used.some((use) => use.endsWith('name'));
  const [choosing, setChoosing] = useState<'columns' | 'sheet' | null>(named ? null : 'columns');
  const close = (): void => setChoosing(null);
  const importing = useImportContacts();

  async function send(): Promise<void> {
    const wanted = new Set(ticked);
    const chosen = rows.filter((_, index) => wanted.has(String(index)));
    const contacts = chosen.map((row) => pick(row, IMPORTED));
    const result = await importing.run({ body: { contacts } });
    if (result) onImported(result);
  }

  const chip = { role: 'button', endGlyph: 'chevronDown', selected: false } as const;
  return (
    <>
      <Chrome>
        <View style={layout.wrap}>
          {sheets.length > 1 && (
            <Chip
              {...chip}
              label={t('intake.sheet.sheetOf', { name: sheet })}
              onPress={() => setChoosing('sheet')}
            />
          )}
          <Chip
            {...chip}
            label={t('intake.sheet.columnsUsed', {
              used: columns.filter(({ use, example }) => use !== 'skip' && example).length,
              count: columns.filter(({ example }) => example).length,
            })}
            onPress={() => setChoosing('columns')}
          />
        </View>
      </Chrome>
      {rows.length === 0 ? (
        <View style={layout.fill}>
          <NothingYet
            glyph="grid"
            title={t('intake.sheet.emptyTitle')}
            message={t('intake.sheet.emptyMessage')}
          />
        </View>
      ) : (
        <Checklist
          label={t('intake.sheet.search')}
          options={options}
          value={ticked}
          onChange={setTicked}
        />
      )}
      <Chrome>
        <OnlineButton
          label={t('intake.sheet.import', { count: ticked.length })}
          disabled={ticked.length === 0}
          busy={importing.busy}
          onPress={() => void send()}
        />
      </Chrome>
      {choosing === 'columns' && (
        <ColumnsSheet preview={preview} onChoose={onChoose} onClose={close} />
      )}
      {choosing === 'sheet' && (
        <ChoiceSheet
          title={t('intake.sheet.sheet')}
          options={sheets.map((name) => ({ value: name, label: name }))}
          value={sheet}
          onChange={(name) => onChoose({ sheet: name })}
          onClose={close}
        />
      )}
    </>
  );
}
