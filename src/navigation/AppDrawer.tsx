import { createDrawerNavigator } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';

import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { useTheme } from '../theme';
import { AppStack } from './AppStack';
import { DrawerContent } from './DrawerContent';
import { isDrawerRoute } from './drawerEntries';
import { STACK_ROUTE_NAME } from './linking';
import { HOME_ROUTE_NAMES, registeredRoutes, type SessionPhase } from './phases';

const Drawer = createDrawerNavigator();

export function AppDrawer({ phase }: { phase: SessionPhase }) {
  const { colors, layout } = useTheme();
  const isWide = useIsWideLayout();
  const isSignedIn = phase === 'signedIn';
  return (
    <Drawer.Navigator
      drawerContent={(props) => isSignedIn && <DrawerContent {...props} />}
      screenOptions={({ route }) => {
        const routeName = getFocusedRouteNameFromRoute(route) ?? HOME_ROUTE_NAMES[phase];
        const isFullScreen = registeredRoutes[routeName]?.presentation === 'fullScreen';
        return {
          headerShown: false,
          drawerType: isWide && isSignedIn && !isFullScreen ? 'permanent' : 'front',
          // On any other screen, a swipe from the edge goes back.
          swipeEnabled: isDrawerRoute(routeName),
          overlayColor: colors.scrim,
          drawerStyle: {
            width: layout.drawerWidth,
            borderTopRightRadius: 0,
            borderBottomRightRadius: 0,
          },
        };
      }}
    >
      <Drawer.Screen name={STACK_ROUTE_NAME}>{() => <AppStack phase={phase} />}</Drawer.Screen>
    </Drawer.Navigator>
  );
}
