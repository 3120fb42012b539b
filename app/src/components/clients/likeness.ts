import type { LikelyMatch } from '@studio/core';
import { t } from 'i18next';

import { dotted } from '../../utils/format';

/** Why someone is suggested, such as "Same name · Same phone". */
export function likeness({ name, shares }: LikelyMatch<unknown>): string {
  return dotted(...[name, ...shares].map((each) => t(`clients.likeness.${each}`)));
}
