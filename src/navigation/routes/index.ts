import type { RouteTable } from '../types';
import { accountRoutes, type AccountParamList } from './account';
import { actionsRoutes, type ActionsParamList } from './actions';
import { assistantRoutes, type AssistantParamList } from './assistant';
import { billingRoutes, type BillingParamList } from './billing';
import { chatsRoutes, type ChatsParamList } from './chats';
import { friendsRoutes, type FriendsParamList } from './friends';
import { gameNightRoutes, type GameNightParamList } from './gameNight';
import { gamesRoutes, type GamesParamList } from './games';
import { giftsRoutes, type GiftsParamList } from './gifts';
import { invitesRoutes, type InvitesParamList } from './invites';
import { mediaRoutes, type MediaParamList } from './media';
import { plansRoutes, type PlansParamList } from './plans';
import { pushRoutes, type PushParamList } from './push';
import { roomsRoutes, type RoomsParamList } from './rooms';
import { searchRoutes, type SearchParamList } from './search';
import { threadRoutes, type ThreadParamList } from './thread';

export type AppParamList = AccountParamList &
  ActionsParamList &
  AssistantParamList &
  BillingParamList &
  ChatsParamList &
  FriendsParamList &
  GameNightParamList &
  GamesParamList &
  GiftsParamList &
  InvitesParamList &
  MediaParamList &
  PlansParamList &
  PushParamList &
  RoomsParamList &
  SearchParamList &
  ThreadParamList;

export const routes: RouteTable<AppParamList> = {
  ...accountRoutes,
  ...actionsRoutes,
  ...assistantRoutes,
  ...billingRoutes,
  ...chatsRoutes,
  ...friendsRoutes,
  ...gameNightRoutes,
  ...gamesRoutes,
  ...giftsRoutes,
  ...invitesRoutes,
  ...mediaRoutes,
  ...plansRoutes,
  ...pushRoutes,
  ...roomsRoutes,
  ...searchRoutes,
  ...threadRoutes,
};
