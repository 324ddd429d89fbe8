import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

import type { AppParamList } from './routes';

export type { AppParamList };

export type RouteName = keyof AppParamList;
export type ScreenProps<Name extends RouteName> = StackScreenProps<AppParamList, Name>;
export type AppNavigation = StackNavigationProp<AppParamList>;

export interface RouteOptions {
  /** The link path, such as `chats/:chatId`. Other params become the query string. */
  path: string;
  /** Converts params from their string form in a link, for example `{ rounds: Number }`. */
  parse?: Record<string, (value: string) => unknown>;
  /** The session phase that shows the screen. `public` is both signed out and signed in. */
  access?: 'signedIn' | 'public' | 'signedOut' | 'onboarding';
  /** `modal` enters from the bottom; `fullScreen` also hides the permanent drawer. */
  presentation?: 'modal' | 'fullScreen';
  /** Keeps the chats list beside the screen in the wide layout. */
  besideChatList?: boolean;
  /** Rendered at the end of the screen's drawer entry. */
  DrawerBadge?: ComponentType;
}

export interface RouteDefinition<Props> extends RouteOptions {
  load: () => Promise<ComponentType<Props>>;
}

export type RouteTable<ParamList> = {
  [Name in keyof ParamList]: RouteDefinition<Name extends RouteName ? ScreenProps<Name> : never>;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppParamList {}
  }
}
