import type { RouteTable } from '../types';

export type AccountParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
  Onboarding: undefined;
  Account: undefined;
  EditProfile: undefined;
  EditInterests: undefined;
  EditFreeTimes: undefined;
  EditCity: undefined;
  Passkeys: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
};

export const accountRoutes: RouteTable<AccountParamList> = {
  SignIn: {
    path: 'sign-in',
    access: 'signedOut',
    load: async () => (await import('../../screens/account/SignInScreen')).SignInScreen,
  },
  SignInCode: {
    path: 'sign-in/code',
    access: 'signedOut',
    load: async () => (await import('../../screens/account/SignInCodeScreen')).SignInCodeScreen,
  },
  Onboarding: {
    path: 'welcome',
    access: 'onboarding',
    load: async () => (await import('../../screens/secondaryScreens')).OnboardingScreen,
  },
  Account: {
    path: 'account',
    load: async () => (await import('../../screens/secondaryScreens')).AccountScreen,
  },
  EditProfile: {
    path: 'account/profile',
    load: async () => (await import('../../screens/secondaryScreens')).EditProfileScreen,
  },
  EditInterests: {
    path: 'account/interests',
    load: async () => (await import('../../screens/secondaryScreens')).EditInterestsScreen,
  },
  EditFreeTimes: {
    path: 'account/free-times',
    load: async () => (await import('../../screens/secondaryScreens')).EditFreeTimesScreen,
  },
  EditCity: {
    path: 'account/city',
    load: async () => (await import('../../screens/secondaryScreens')).EditCityScreen,
  },
  Passkeys: {
    path: 'account/passkeys',
    load: async () => (await import('../../screens/secondaryScreens')).PasskeysScreen,
  },
  Devices: {
    path: 'account/devices',
    load: async () => (await import('../../screens/secondaryScreens')).DevicesScreen,
  },
  DeleteAccount: {
    path: 'account/delete',
    load: async () => (await import('../../screens/secondaryScreens')).DeleteAccountScreen,
  },
};
