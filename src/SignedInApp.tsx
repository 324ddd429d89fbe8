import { UpgradeSheet } from './components/account/UpgradeSheet';
import { PushManager } from './components/push/PushManager';
import { RealtimeProvider } from './components/realtime/RealtimeProvider';
import { AppNavigation } from './navigation/AppNavigation';

/** Everything that is mounted for as long as an onboarded user is signed in. */
export function SignedInApp() {
  return (
    <RealtimeProvider>
      <AppNavigation phase="signedIn">
        <PushManager />
        <UpgradeSheet />
      </AppNavigation>
    </RealtimeProvider>
  );
}
