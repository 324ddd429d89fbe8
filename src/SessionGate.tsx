import { QueryState } from './components/QueryState';
import { Screen } from './components/Screen';
import { CurrentUserContext, useProfileQuery } from './hooks/account/useCurrentUser';
import { AppNavigation } from './navigation/AppNavigation';
import { useSessionStore } from './stores/sessionStore';

/** Shows the signed-out screens, onboarding or the app, according to the session. */
export function SessionGate() {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return isSignedIn ? <SignedInGate /> : <AppNavigation phase="signedOut" />;
}

function SignedInGate() {
  const profileQuery = useProfileQuery();
  const user = profileQuery.data;
  if (user === undefined) {
    return (
      <Screen scroll={false} hideOfflineBanner>
        <QueryState query={profileQuery}>{() => null}</QueryState>
      </Screen>
    );
  }
  return (
    <CurrentUserContext value={user}>
      {user.isOnboarded ? <SignedInApp /> : <AppNavigation phase="onboarding" />}
    </CurrentUserContext>
  );
}

function SignedInApp() {
  return <AppNavigation phase="signedIn" />;
}
