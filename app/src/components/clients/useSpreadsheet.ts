import { type ColumnUse, MAX_SHEET_BYTES, type SheetPreview } from '@studio/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../data/api';
import { previewSpreadsheet } from '../../data/clients';
import { type PickedFile, pickFile } from '../../services/documents';
import { ask } from '../common';

export interface SheetChoice {
  sheet?: string;
  columns?: ColumnUse[];
}

interface OpenSpreadsheet {
  file: PickedFile;
  preview: SheetPreview;
}

interface Spreadsheet {
  open: OpenSpreadsheet | undefined;
  busy: boolean;
  pick: () => void;
  readAgain: (choice: SheetChoice) => void;
  close: () => void;
}

/** Picks a file and has the server read it. Nothing is saved. */
export function useSpreadsheet(): Spreadsheet {
  const { t } = useTranslation();
  const [open, setOpen] = useState<OpenSpreadsheet>();
  const [busy, setBusy] = useState(false);
  const openFile = open?.file;
  useEffect(() => () => openFile?.discard(), [openFile]);

  function explain(message: string): void {
    const title = t('intake.sheet.failed');
    void ask({ title, message, confirmLabel: t('common.close'), cancelLabel: null });
  }

  async function read(file: PickedFile, choice: SheetChoice): Promise<boolean> {
    setBusy(true);
    try {
      const preview = await previewSpreadsheet(file.toUpload(), choice);
      setOpen({ file, preview });
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      explain(error.fields.file ?? error.message);
      return false;
    } finally {
      setBusy(false);
    }
  }

  async function pick(): Promise<void> {
    const file = await pickFile().catch(() => explain(t('intake.sheet.unopened')));
    if (!file) return;
    const fits = file.size <= MAX_SHEET_BYTES;
    if (!fits) explain(t('intake.sheet.tooLarge', { size: MAX_SHEET_BYTES / 2 ** 20 }));
    if (!fits || !(await read(file, {}))) file.discard();
  }

  return {
    open,
    busy,
    pick: () => void pick(),
    readAgain: (choice) => void (openFile && read(openFile, choice)),
    close: () => setOpen(undefined),
  };
}
