import type { ScanDraft } from '@studio/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../data/api';
import { readPaperForm } from '../../data/scans';
import { cutOut, type Photo, type PhotoSource, pickPhoto } from '../../services/camera';
import { discardPhoto } from '../../services/photo-upload';
import type { Crop } from '../../utils/crop';

export type ScanOutcome =
  { step: 'denied' } | { step: 'failed'; reason: string } | { step: 'read'; draft: ScanDraft };

interface Scan {
  /** Kept until the screen closes, so that a failed read can be tried again. */
  photo: Photo | undefined;
  reading: boolean;
  outcome: ScanOutcome | undefined;
  pick: (source: PhotoSource) => Promise<void>;
  read: (photo: Photo, crop: Crop, formId: string | undefined) => Promise<void>;
  dropPhoto: () => void;
  tryAgain: () => void;
}

async function draftFrom(photo: Photo, crop: Crop, formId?: string): Promise<ScanDraft> {
  const uri = await cutOut(photo, crop);
  try {
    return await readPaperForm(uri, formId);
  } finally {
    discardPhoto(uri);
  }
}

export function useScan(): Scan {
  const { t } = useTranslation();
  const [photo, setPhoto] = useState<Photo>();
  const [reading, setReading] = useState(false);
  const [outcome, setOutcome] = useState<ScanOutcome>();
  useEffect(() => photo && (() => discardPhoto(photo.uri)), [photo]);

  function fail(error: unknown): void {
    const reason =
      error instanceof ApiError ? (error.fields.image ?? error.message) : t('intake.scan.unopened');
    setOutcome({ step: 'failed', reason });
  }

  return {
    photo,
    reading,
    outcome,
    pick: (source) =>
      pickPhoto(source).then((picked) => {
        if (picked === 'denied') setOutcome({ step: 'denied' });
        else if (picked !== 'cancelled') setPhoto(picked);
      }, fail),
    async read(...scanned) {
      setReading(true);
      await draftFrom(...scanned).then((draft) => setOutcome({ step: 'read', draft }), fail);
      setReading(false);
    },
    dropPhoto: () => setPhoto(undefined),
    tryAgain: () => setOutcome(undefined),
  };
}
