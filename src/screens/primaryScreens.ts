// The web app's chunk for the chats list and the thread. See secondaryScreens.ts.
export { ChatsScreen } from './chats/ChatsScreen';
export { ThreadScreen } from './thread/ThreadScreen';
