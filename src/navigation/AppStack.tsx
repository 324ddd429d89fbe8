import {
  createStackNavigator,
  TransitionPresets,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { Platform } from 'react-native';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { createLazyScreen } from './createLazyScreen';
import { isDrawerRoute } from './drawerEntries';
import { HOME_ROUTE_NAMES, listPhaseRoutes, registeredRoutes, type SessionPhase } from './phases';
import { SplitLayout } from './SplitLayout';

const Stack = createStackNavigator();

const lazyScreens = Object.fromEntries(
  Object.entries(registeredRoutes).map(([name, route]) => [name, createLazyScreen(route)]),
);

function getScreenOptions(routeName: string, isAnimated: boolean): StackNavigationOptions {
  const isModal = registeredRoutes[routeName]?.presentation !== undefined;
  return {
    headerShown: false,
    // Without a bounded height, a list on the web mounts all of its rows.
    cardStyle: { flex: 1 },
    ...(isModal && { ...TransitionPresets.ModalSlideFromBottomIOS, gestureEnabled: false }),
    ...(!isAnimated && { animation: 'none' }),
    ...(isDrawerRoute(routeName) && { animation: 'none', gestureEnabled: false }),
  };
}

export function AppStack({ phase }: { phase: SessionPhase }) {
  const isWide = useIsWideLayout();
  const prefersReducedMotion = useReducedMotion();
  const isAnimated = Platform.OS !== 'web' && !isWide && !prefersReducedMotion;
  return (
    <Stack.Navigator
      initialRouteName={HOME_ROUTE_NAMES[phase]}
      screenOptions={({ route }) => getScreenOptions(route.name, isAnimated)}
      layout={({ state, navigation, children }) => (
        <SplitLayout navigation={navigation} route={state.routes[state.index]}>
          {children}
        </SplitLayout>
      )}
      screenLayout={({ navigation, children }) => (
        <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
          {children}
        </ErrorBoundary>
      )}
    >
      {listPhaseRoutes(phase).map(([name]) => (
        <Stack.Screen key={name} name={name} component={lazyScreens[name]!} />
      ))}
    </Stack.Navigator>
  );
}
