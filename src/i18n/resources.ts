import account from './en/account.json';
import actions from './en/actions.json';
import assistant from './en/assistant.json';
import billing from './en/billing.json';
import chats from './en/chats.json';
import common from './en/common.json';
import friends from './en/friends.json';
import gameNight from './en/gameNight.json';
import games from './en/games.json';
import gifts from './en/gifts.json';
import invites from './en/invites.json';
import media from './en/media.json';
import plans from './en/plans.json';
import push from './en/push.json';
import rooms from './en/rooms.json';
import search from './en/search.json';
import spades from './en/spades.json';
import thread from './en/thread.json';

export const englishResources = {
  account,
  actions,
  assistant,
  billing,
  chats,
  common,
  friends,
  gameNight,
  games,
  gifts,
  invites,
  media,
  plans,
  push,
  rooms,
  search,
  spades,
  thread,
};
