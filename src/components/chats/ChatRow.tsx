import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChatSummary } from '../../api/messages';
import { useChatPreview } from '../../hooks/chats/useChatPreview';
import { playHaptic } from '../../services/haptics';
import { createStyles, roomAppearances } from '../../theme';
import { formatListTimestamp } from '../../utils/dates';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ChatRowProps {
  chat: ChatSummary;
  isSelected: boolean;
  /** The current time in milliseconds, to which the timestamp is relative. */
  now: number;
  onPress: (chatId: string) => void;
  onLongPress: (chatId: string) => void;
}

export const ChatRow = memo(function ChatRow({
  chat,
  isSelected,
  now,
  onPress,
  onLongPress,
}: ChatRowProps) {
  const { t } = useTranslation(['chats', 'common']);
  const styles = useStyles();
  const preview = useChatPreview(chat, isSelected);
  const timestamp = formatListTimestamp(chat.lastActivityAt, now);
  const label = [
    chat.name,
    t(`common:roomTypes.${chat.roomType}`),
    chat.unreadCount > 0 && t('list.unread', { count: chat.unreadCount }),
    chat.isMuted && t('list.muted'),
    preview.highlight,
    preview.text,
    timestamp,
  ];
  return (
    <Touchable
      feedback="highlight"
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(chat.id)}
      onLongPress={() => {
        playHaptic('light');
        onLongPress(chat.id);
      }}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <IconTile {...roomAppearances[chat.roomType]} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <View style={styles.title}>
            <Text weight="semibold" numberOfLines={1} style={styles.name}>
              {chat.name}
            </Text>
            {chat.isMuted && <Icon name="notifications-off" size={14} color="textMuted" />}
          </View>
          <Text variant="caption" color="textMuted">
            {timestamp}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant="secondary"
            color="textMuted"
            align="left"
            numberOfLines={1}
            style={styles.preview}
          >
            {preview.highlight && (
              <Text variant="secondary" color="accentText">{`${preview.highlight} `}</Text>
            )}
            {preview.text}
          </Text>
          <Badge count={chat.unreadCount} tone={chat.isMuted ? 'neutral' : 'accent'} />
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  selectedRow: { backgroundColor: colors.inset },
  lines: { flex: 1 },
  line: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  preview: { flex: 1 },
}));
