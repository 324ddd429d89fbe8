import {
  NavigationContext,
  type NavigationProp,
  type ParamListBase,
  type Route,
} from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { ChatListPane } from '../components/chats/ChatListPane';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { createStyles } from '../theme';
import { registeredRoutes } from './phases';

interface SplitLayoutProps extends PropsWithChildren {
  /** The stack's navigation, which the chats list uses in place of the drawer's. */
  navigation: object;
  /** The stack's focused route. */
  route: Route<string, { chatId?: string } | undefined> | undefined;
}

/** In the wide layout, shows the chats list beside the routes that ask for it. */
export function SplitLayout({ navigation, route, children }: SplitLayoutProps) {
  const styles = useStyles();
  const showsChatList = useIsWideLayout() && route && registeredRoutes[route.name]?.besideChatList;
  return (
    <View style={styles.row}>
      {showsChatList && (
        <View style={styles.chatList}>
          <NavigationContext value={navigation as NavigationProp<ParamListBase>}>
            <ChatListPane selectedChatId={route.params?.chatId} />
          </NavigationContext>
        </View>
      )}
      <View style={styles.stack}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, layout }) => ({
  row: { flex: 1, flexDirection: 'row' },
  chatList: { width: layout.chatListWidth, borderEndWidth: 1, borderColor: colors.border },
  stack: { flex: 1, minWidth: 0 },
}));
