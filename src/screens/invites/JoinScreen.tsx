import { SignedInJoin } from '../../components/invites/SignedInJoin';
import { SignedOutJoin } from '../../components/invites/SignedOutJoin';
import type { ScreenProps } from '../../navigation/types';
import { useSessionStore } from '../../stores/sessionStore';

export function JoinScreen({ route }: ScreenProps<'Join'>) {
  const { code } = route.params;
  const isSignedIn = useSessionStore(({ session }) => session !== null);
  return isSignedIn ? <SignedInJoin code={code} /> : <SignedOutJoin code={code} />;
}
