import type { Settings } from '../../settings';
import type { ReceiptConfig } from './verifier';

const LOOPBACK = /^(localhost|127(\.\d+){3}|::1)$/i;

export function receiptConfigFrom(settings: Settings): ReceiptConfig {
  const { APP_STORE_BUNDLE_ID: bundleId, PLAY_PACKAGE_NAME: packageName } = settings;
  const { PLAY_LICENCE_KEY: licenceKey, HOST, PUBLIC_URL, TRUST_PROXY, LOCAL_BILLING } = settings;
  return {
    // Free credits are the default only where nobody else can reach the server.
    local: LOCAL_BILLING ?? (LOOPBACK.test(HOST) && !PUBLIC_URL && !TRUST_PROXY),
    appStore: bundleId ? { bundleId } : undefined,
    play: packageName && licenceKey ? { packageName, licenceKey } : undefined,
  };
}
