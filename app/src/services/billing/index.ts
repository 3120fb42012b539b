import memoize from 'lodash/memoize';

import type { BillingService } from './billing-service';
import { createLocalBilling } from './local';

export type { StorePurchase } from './billing-service';
export { localOutcomes, setLocalOutcome, useLocalOutcome } from './local';

/**
 * The one place that chooses the store. A store build returns its native service here, and gives
 * the store the studio's id as the account token of each purchase.
 */
export const billingFor: (studioId: string) => BillingService = memoize(createLocalBilling);
