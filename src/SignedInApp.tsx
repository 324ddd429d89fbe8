import { UpgradeSheet } from './components/account/UpgradeSheet';
import { AppNavigation } from './navigation/AppNavigation';

/** Everything that is mounted for as long as an onboarded user is signed in. */
export function SignedInApp() {
  return (
    <AppNavigation phase="signedIn">
      <UpgradeSheet />
    </AppNavigation>
  );
}
