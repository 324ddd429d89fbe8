import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { Chat } from '../../api/messages';
import { useSetMuted } from '../../hooks/chats/useChatMutations';
import { useStartTimeSearch } from '../../hooks/polls/useTimeSearch';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles, type IconName, type Tint } from '../../theme';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface MenuEntry {
  icon: IconName;
  title: string;
  /** An activity has a tint and is drawn as a tile; any other entry is a row. */
  tint?: Tint;
  isVisible: boolean;
  onPress(): void;
}

function useMenuEntries(chat: Chat): MenuEntry[] {
  const { t } = useTranslation([
    'thread',
    'actions',
    'assistant',
    'rooms',
    'chats',
    'plans',
    'gifts',
  ]);
  const setMuted = useSetMuted(chat.id);
  const startTimeSearch = useStartTimeSearch(chat.id);
  const navigation = useAppNavigation();
  const params = { chatId: chat.id };
  return [
    {
      icon: 'game-controller-outline',
      tint: 'lilac',
      title: t('menu.games'),
      isVisible: !chat.isReadOnly,
      onPress: () => navigation.navigate('GamePicker', params),
    },
    {
      icon: 'calendar-outline',
      tint: 'amber',
      title: t('plans:threadMenu'),
      isVisible: !chat.isReadOnly,
      onPress: () => navigation.navigate('MakePlan', params),
    },
    {
      icon: 'balloon-outline',
      tint: 'rose',
      title: t('plans:hostEvent'),
      isVisible: !chat.isReadOnly && ['general', 'friends', 'parenting'].includes(chat.roomType),
      onPress: () => navigation.navigate('HostEvent', params),
    },
    {
      icon: 'gift-outline',
      tint: 'coral',
      title: t('gifts:title'),
      isVisible: !chat.isReadOnly && chat.roomType === 'friends',
      onPress: () => navigation.navigate('Gifts', params),
    },
    {
      icon: 'stats-chart-outline',
      tint: 'sky',
      title: t('actions:poll.menu'),
      isVisible: !chat.isReadOnly,
      onPress: () => navigation.navigate('NewPoll', params),
    },
    {
      icon: 'time-outline',
      tint: 'sage',
      title: t('actions:timeSearch.title'),
      isVisible: !chat.isReadOnly,
      onPress: startTimeSearch,
    },
    {
      icon: 'person-add-outline',
      title: t('menu.invite'),
      isVisible: !chat.isReadOnly,
      onPress: () => navigation.navigate('Invite', params),
    },
    {
      icon: 'search-outline',
      title: t('menu.search'),
      isVisible: true,
      onPress: () => navigation.navigate('MessageSearch', params),
    },
    {
      icon: 'bookmark-outline',
      title: t('assistant:notes.title'),
      isVisible: !chat.isReadOnly,
      onPress: () => navigation.navigate('SharedNotes', params),
    },
    {
      icon: 'download-outline',
      title: t('rooms:record.title'),
      isVisible: chat.roomType === 'coparenting',
      onPress: () => navigation.navigate('ChatRecord', params),
    },
    {
      icon: chat.isMuted ? 'notifications-outline' : 'notifications-off-outline',
      title: t(chat.isMuted ? 'chats:list.unmute' : 'chats:list.mute'),
      isVisible: !chat.isReadOnly,
      onPress: () => setMuted.mutate(!chat.isMuted),
    },
    {
      icon: 'settings-outline',
      title: t('menu.settings'),
      isVisible: true,
      onPress: () => navigation.navigate('ChatSettings', params),
    },
  ];
}

export function ThreadMenu({ chat }: { chat: Chat }) {
  const { t } = useTranslation('thread');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const entries = useMenuEntries(chat).filter((entry) => entry.isVisible);
  const selectEntry = (entry: MenuEntry) => {
    setIsOpen(false);
    entry.onPress();
  };
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('menu.open')}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)} caption={chat.name} padded={false}>
        <View style={styles.tiles}>
          {entries.map(
            (entry) =>
              entry.tint && (
                <Touchable key={entry.title} onPress={() => selectEntry(entry)} style={styles.tile}>
                  <IconTile icon={entry.icon} tint={entry.tint} />
                  <Text variant="label" align="center">
                    {entry.title}
                  </Text>
                </Touchable>
              ),
          )}
        </View>
        {entries
          .filter((entry) => !entry.tint)
          .map((entry) => (
            <ListRow
              key={entry.title}
              icon={entry.icon}
              title={entry.title}
              onPress={() => selectEntry(entry)}
            />
          ))}
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.sm },
  tile: { width: '33.33%', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
}));
