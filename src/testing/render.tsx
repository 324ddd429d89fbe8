import { NavigationContainer, useNavigation, useRoute } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { cleanup, render, renderHook } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { accountKeys, type CurrentUser } from '../api/account';
import { queryClient } from '../api/queryClient';
import { ConfirmationDialog } from '../components/ConfirmationDialog';
import { ToastHost } from '../components/ToastHost';
import { CurrentUserContext } from '../hooks/account/useCurrentUser';
import { navigationRef } from '../navigation/navigationRef';
import { registeredRoutes } from '../navigation/phases';
import type { AppParamList, RouteName, ScreenProps } from '../navigation/types';
import { ServicesContext, type Services } from '../services/ServicesContext';
import { resolveConfirmation } from '../stores/confirmationStore';
import { useSessionStore } from '../stores/sessionStore';
import { dismissToast } from '../stores/toastStore';
import { closeUpgradeSheet } from '../stores/upgradeSheetStore';
import { ThemeProvider } from '../theme/ThemeProvider';
import './apiMock';
import { buildToken, buildUser } from './users';

export interface RenderOptions {
  /** The signed-in user, or null for signed out. Defaults to `buildUser()`. */
  user?: CurrentUser | null;
  services?: Partial<Services>;
  /** Additional providers, placed outside the navigator. */
  wrapper?: ComponentType<PropsWithChildren>;
}

const Stack = createStackNavigator();
const TEST_ROUTE_NAME = 'ScreenUnderTest';
const PREVIOUS_ROUTE_NAME = 'PreviousScreen';
const EmptyScreen = () => null;
const EmptyWrapper = ({ children }: PropsWithChildren) => children;

queryClient.setDefaultOptions({
  queries: { retry: false, gcTime: Infinity },
  mutations: { networkMode: 'always', gcTime: Infinity },
});

afterEach(() => {
  cleanup();
  queryClient.clear();
  onlineManager.setOnline(true);
  resolveConfirmation(false);
  dismissToast();
  closeUpgradeSheet();
});

function createWrapper(options: RenderOptions, params?: object) {
  const { user = buildUser(), services = {}, wrapper: Wrapper = EmptyWrapper } = options;
  useSessionStore.setState({ session: user && { token: buildToken(user.id), userId: user.id } });
  if (user) queryClient.setQueryData(accountKeys.profile, user);
  const initialState = {
    routes: [{ name: PREVIOUS_ROUTE_NAME }, { name: TEST_ROUTE_NAME, params }],
  };

  return function TestProviders({ children }: PropsWithChildren) {
    return (
      <GestureHandlerRootView>
        <ThemeProvider>
          <ServicesContext value={services as Services}>
            <QueryClientProvider client={queryClient}>
              <CurrentUserContext value={user}>
                <Wrapper>
                  <NavigationContainer ref={navigationRef} initialState={initialState}>
                    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
                      <Stack.Screen name={TEST_ROUTE_NAME}>{() => children}</Stack.Screen>
                      {[PREVIOUS_ROUTE_NAME, ...Object.keys(registeredRoutes)].map((name) => (
                        <Stack.Screen key={name} name={name} component={EmptyScreen} />
                      ))}
                    </Stack.Navigator>
                  </NavigationContainer>
                </Wrapper>
              </CurrentUserContext>
            </QueryClientProvider>
          </ServicesContext>
          <ConfirmationDialog />
          <ToastHost />
        </ThemeProvider>
      </GestureHandlerRootView>
    );
  };
}

/** Renders `element` in a real stack, in which every other route is an empty screen. */
export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  return render(element, { wrapper: createWrapper(options) });
}

export function renderHookWithProviders<Result>(
  useHook: () => Result,
  options: RenderOptions = {},
) {
  return renderHook(useHook, { wrapper: createWrapper(options) });
}

/** Renders a screen with `params`. Assert on its navigation with `getCurrentRoute`. */
export function renderScreen<Name extends RouteName>(
  ScreenComponent: ComponentType<ScreenProps<Name>>,
  params?: AppParamList[Name],
  options: RenderOptions = {},
) {
  function ScreenUnderTest() {
    const props = { navigation: useNavigation(), route: useRoute() };
    return <ScreenComponent {...(props as unknown as ScreenProps<Name>)} />;
  }
  return render(<ScreenUnderTest />, { wrapper: createWrapper(options, params) });
}

/** Returns the focused route. After `goBack`, its name is `PreviousScreen`. */
export function getCurrentRoute(): { name?: string; params?: object } {
  const route = navigationRef.getCurrentRoute();
  return { name: route?.name, params: route?.params };
}
