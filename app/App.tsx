import './src/locales';
import './src/data/preferences';

import { QueryClientProvider } from '@tanstack/react-query';
import { type ComponentType, type ReactElement, useDeferredValue, useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary, OverlayHost, TapShield } from './src/components/common';
import { ShortfallHost } from './src/components/credits/BuyCreditsSheet';
import { onCallFailed } from './src/data/api';
import { queryClient } from './src/data/cache';
import { watchConnection } from './src/data/connection';
import { CreditNotice } from './src/data/CreditNotice';
import { LiveUpdates } from './src/data/live/LiveUpdates';
import { ConfirmationSender } from './src/data/phone-sending/ConfirmationSender';
import { ReceiptResender } from './src/data/purchases/ReceiptResender';
import { QueueSync } from './src/data/queue/QueueSync';
import { ReviewPrompt } from './src/data/ReviewPrompt';
import { restoreSignIn, useAccountId, useSignInStore } from './src/data/sign-in';
import { StudioRefresh } from './src/data/studio';
import { NavigationRoot, RootRoutes } from './src/navigation/RootRoutes';
import { sentryDsn } from './src/services/app-config';
import { reportCrash, reportFailedCall, startCrashReports } from './src/services/crash-reports';
import { GestureHandlerRootView } from './src/services/gestures';
import { KeyboardProvider } from './src/services/keyboard';
import { holdSplash, releaseSplash } from './src/services/splash';
import { LookProvider, useBundledFonts } from './src/theme';

holdSplash();
startCrashReports(sentryDsn);
onCallFailed(reportFailedCall);

/** Whatever runs, or floats over the screens, for as long as someone is signed in. */
const signedInHosts: Record<string, ComponentType> = {
  StudioRefresh,
  QueueSync,
  ShortfallHost,
  ReceiptResender,
  ConfirmationSender,
  CreditNotice,
  ReviewPrompt,
};

/** The first screen is drawn before the hosts start their many reads. */
function SignedInHosts(): ReactElement {
  const started = useDeferredValue(true, false);
  return (
    <>
      {/* At once, since it has to hear of the first read. */}
      <LiveUpdates />
      {started && Object.entries(signedInHosts).map(([name, Host]) => <Host key={name} />)}
    </>
  );
}

export function App(): ReactElement | null {
  const fontsReady = useBundledFonts();
  const restored = useSignInStore((session) => session.restored);
  const accent = useSignInStore((session) => session.studio?.accent);
  const signedIn = useAccountId() !== null;
  const ready = fontsReady && restored;

  useEffect(() => {
    void restoreSignIn();
    return watchConnection();
  }, []);

  useEffect(() => {
    if (ready) releaseSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <NavigationRoot>
              <LookProvider accentName={accent}>
                <CrashBoundary onError={reportCrash}>
                  <RootRoutes />
                  {signedIn && <SignedInHosts />}
                </CrashBoundary>
                <OverlayHost />
              </LookProvider>
            </NavigationRoot>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
      <TapShield />
    </GestureHandlerRootView>
  );
}
