import { columnUses, type SheetPreview } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField, Sheet, Txt } from '../common';
import { OnlineButton } from '../data';
import type { SheetChoice } from './useSpreadsheet';

interface Props {
  preview: SheetPreview;
  onChoose: (choice: SheetChoice) => void;
  onClose: () => void;
}

export function ColumnsSheet({ preview, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { sheet, columns } = preview;
  const [uses, setUses] = useState(columns.map(({ use }) => use));
  const options = columnUses.map((value) => ({ value, label: t(`intake.sheet.use.${value}`) }));
  const named = uses.some((use) => use.endsWith('name'));
  const button = (
    <OnlineButton
      kind="main"
      label={t('intake.sheet.useColumns')}
      note={named ? undefined : t('intake.sheet.needsName')}
      disabled={!named}
      onPress={() => {
        onClose();
        onChoose({ sheet, columns: uses });
      }}
    />
  );

  return (
    <Sheet title={t('intake.sheet.columns')} onClose={onClose} footer={button}>
      <Txt variant="detail" tone="secondary">
        {t('intake.sheet.columnsHelp')}
      </Txt>
      {columns.map(
        ({ heading, example }, index) =>
          example !== '' && (
            <ChoiceField
              key={index}
              label={heading || t('intake.sheet.column', { number: index + 1 })}
              hint={t('intake.sheet.example', { example })}
              options={options}
              value={uses[index] ?? null}
              onChange={(use) => setUses(uses.map((old, at) => (at === index ? use : old)))}
            />
          ),
      )}
    </Sheet>
  );
}
