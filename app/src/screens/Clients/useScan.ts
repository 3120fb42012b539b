import { scanApi, type ScanDraft } from '@studio/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, call } from '../../data/api';
import { type PhotoSource, pickPhoto } from '../../services/camera';
import { discardPhoto, photoUpload } from '../../services/photo-upload';

type ScanState =
  | { step: 'start' | 'reading' | 'denied' }
  | { step: 'failed'; reason: string }
  | { step: 'read'; draft: ScanDraft };

interface Scan {
  state: ScanState;
  start: (source: PhotoSource) => Promise<void>;
  reset: () => void;
}

export function useScan(): Scan {
  const { t } = useTranslation();
  const [state, setState] = useState<ScanState>({ step: 'start' });

  async function read(source: PhotoSource): Promise<ScanState> {
    const photo = await pickPhoto(source);
    if (typeof photo === 'string') return { step: photo === 'denied' ? 'denied' : 'start' };
    setState({ step: 'reading' });
    try {
      const multipart = await photoUpload(photo.uri);
      return { step: 'read', draft: await call(scanApi.read, { query: {} }, { multipart }) };
    } finally {
      discardPhoto(photo.uri);
    }
  }

  async function start(source: PhotoSource): Promise<void> {
    try {
      setState(await read(source));
    } catch (error) {
      const reason =
        error instanceof ApiError
          ? (error.fields.image ?? error.message)
          : t('intake.scan.unopened');
      setState({ step: 'failed', reason });
    }
  }

  return { state, start, reset: () => setState({ step: 'start' }) };
}
