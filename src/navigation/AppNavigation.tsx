import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { closeOverlays } from '../stores/overlayStore';
import { useTheme } from '../theme';
import { buildNavigationTheme } from '../theme/navigationTheme';
import { AppDrawer } from './AppDrawer';
import { buildInitialState, buildLinking } from './linking';
import { navigationRef } from './navigationRef';
import { clearPendingLink, getPendingLinkPath, savePendingLink } from './pendingLink';
import type { SessionPhase } from './phases';

/** The navigation tree of one `phase`. It starts at the pending link if `phase` can show it. */
export function AppNavigation({ phase, children }: PropsWithChildren<{ phase: SessionPhase }>) {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const linking = useMemo(() => buildLinking(phase), [phase]);
  const [initialState] = useState(() => buildInitialState(getPendingLinkPath(), phase));

  useEffect(() => {
    if (phase === 'signedIn') {
      clearPendingLink();
      return;
    }
    const subscription = Linking.addEventListener('url', ({ url }) => savePendingLink(url));
    return () => subscription.remove();
  }, [phase]);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', closeOverlays);
    return () => subscription.remove();
  }, []);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <AppDrawer phase={phase} />
      {children}
    </NavigationContainer>
  );
}
