import { useEffect } from 'react';

import { UpgradeSheet } from './components/account/UpgradeSheet';
import { PushManager } from './components/push/PushManager';
import { RealtimeProvider } from './components/realtime/RealtimeProvider';
import { useBillingSync } from './hooks/billing/useBillingSync';
import { AppNavigation } from './navigation/AppNavigation';
import { ScreenPreloader } from './navigation/ScreenPreloader';
import { resolveConfirmation } from './stores/confirmationStore';
import { closeUpgradeSheet } from './stores/upgradeSheetStore';

function closeAccountOverlays(): void {
  resolveConfirmation(false);
  closeUpgradeSheet();
}

function BillingSync() {
  useBillingSync();
  return null;
}

/** Everything that is mounted for as long as an onboarded user is signed in. */
export function SignedInApp() {
  // A session can end at any moment, and its dialogs must not outlive it.
  useEffect(() => closeAccountOverlays, []);
  return (
    <RealtimeProvider>
      <AppNavigation phase="signedIn">
        <BillingSync />
        <PushManager />
        <ScreenPreloader />
        <UpgradeSheet />
      </AppNavigation>
    </RealtimeProvider>
  );
}
