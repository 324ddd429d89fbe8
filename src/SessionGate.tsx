import type { CurrentUser } from './api/account';
import { QueryState } from './components/QueryState';
import { Screen } from './components/Screen';
import { CurrentUserContext, useProfileQuery } from './hooks/account/useCurrentUser';
import { useSessionMaintenance } from './hooks/account/useSessionMaintenance';
import { usePushTokenRelease } from './hooks/push/usePushTokenRelease';
import { AppNavigation } from './navigation/AppNavigation';
import { SignedInApp } from './SignedInApp';
import { useSessionStore } from './stores/sessionStore';

/** Shows the signed-out screens, onboarding or the app, according to the session. */
export function SessionGate() {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return isSignedIn ? <ProfileGate /> : <SignedOutApp />;
}

function SignedOutApp() {
  usePushTokenRelease();
  return <AppNavigation phase="signedOut" />;
}

function ProfileGate() {
  const profileQuery = useProfileQuery();
  if (profileQuery.data) return <UserScope user={profileQuery.data} />;
  return (
    <Screen scroll={false} hideOfflineBanner>
      <QueryState query={profileQuery}>{() => null}</QueryState>
    </Screen>
  );
}

function UserScope({ user }: { user: CurrentUser }) {
  useSessionMaintenance();
  return (
    <CurrentUserContext value={user}>
      {user.isOnboarded ? <SignedInApp /> : <AppNavigation phase="onboarding" />}
    </CurrentUserContext>
  );
}
