import type { LikelyMatch } from '@studio/core';
import { t } from 'i18next';

import { dotted } from '../../utils/format';

/** Why someone is suggested, such as "Same name · Same phone". */
export function likeness({ name, shares }: LikelyMatch<unknown>): string {
  const reasons = name === 'different' ? shares : [name, ...shares];
  return dotted(...reasons.map((reason) => t(`clients.likeness.${reason}`)));
}
