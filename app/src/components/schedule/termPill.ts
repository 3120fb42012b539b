import type { Term } from '@studio/core';
import { t } from 'i18next';

import type { PillProps } from '../common';

const TONES = { draft: 'warning', active: 'good', closed: 'neutral' } as const;

export function termPill({ status }: Term): PillProps {
  return { label: t(`terms.status.${status}`), tone: TONES[status] };
}
