import { isLoopback } from '../../loopback';
import type { Settings } from '../../settings';
import type { ReceiptConfig } from './verifier';

export function receiptConfigFrom(settings: Settings): ReceiptConfig {
  const { APP_STORE_BUNDLE_ID: bundleId, PLAY_PACKAGE_NAME: packageName } = settings;
  const { PLAY_LICENCE_KEY: licenceKey, HOST, PUBLIC_URL, TRUST_PROXY, LOCAL_BILLING } = settings;
  return {
    // Free credits are the default only where nobody else can reach the server.
    local: LOCAL_BILLING ?? (isLoopback(HOST) && !PUBLIC_URL && !TRUST_PROXY && 'direct'),
    appStore: bundleId ? { bundleId, sandboxBuyers: settings.SANDBOX_BUYERS } : undefined,
    play: packageName && licenceKey ? { packageName, licenceKey } : undefined,
  };
}
