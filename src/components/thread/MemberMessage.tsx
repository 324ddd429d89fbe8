import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '../../api/messages';
import { getProfileName } from '../../hooks/thread/useMemberName';
import { createStyles } from '../../theme';
import { formatTime } from '../../utils/dates';
import { Avatar } from '../Avatar';
import { MessageAttachment } from '../media/MessageAttachment';
import { RewriteNotice } from '../rooms/RewriteNotice';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Bubble, DeletedBubble } from './Bubble';
import { DeliveryStatus } from './DeliveryStatus';
import { formatMessagePreview } from './messageText';
import { ReactionBar } from './ReactionBar';
import { useThreadContext } from './ThreadContext';
import type { RowLayout } from './threadRows';

const AVATAR_SIZE = 28;
const AVATAR_HIT_SLOP = 8;

interface MemberMessageProps {
  message: Message;
  layout: RowLayout;
  isOwn: boolean;
  isRead: boolean;
}

export function MemberMessage({ message, layout, isOwn, isRead }: MemberMessageProps) {
  const { t } = useTranslation(['thread', 'common']);
  const styles = useMessageStyles();
  const { profiles, roomType, openActions } = useThreadContext();
  const getName = (userId: string | null) => getProfileName(profiles, userId);
  const name = isOwn ? t('common:you') : getName(message.authorId);
  const time = formatTime(message.createdAt);
  const editedLabel = message.editedAt ? t('message.edited') : null;

  const body = message.isDeleted ? (
    <DeletedBubble label={formatMessagePreview(message, getName)} />
  ) : (
    <>
      <MessageAttachment message={message} isOwn={isOwn} />
      <Bubble
        messageKey={message.id}
        text={message.text}
        quote={message.replyTo}
        mentionedNames={message.mentionedUserIds.map(getName)}
        isOwn={isOwn}
        startsGroup={layout.startsGroup}
        onLongPress={() => openActions(message)}
        accessible
        accessibilityHint={`${name}, ${time}`}
        accessibilityActions={[{ name: 'openActions', label: t('actions.open') }]}
        onAccessibilityAction={() => openActions(message)}
      />
    </>
  );

  if (isOwn) {
    return (
      <View style={styles.ownColumn}>
        {body}
        <ReactionBar message={message} />
        {(layout.endsGroup || editedLabel) && (
          <DeliveryStatus
            text={editedLabel ? `${editedLabel} · ${time}` : time}
            icon={isRead ? 'checkmark-done' : 'checkmark'}
            iconLabel={t(isRead ? 'message.read' : 'message.sent')}
          />
        )}
        {roomType === 'coparenting' && <RewriteNotice key={message.id} message={message} />}
      </View>
    );
  }
  return (
    <>
      {layout.startsGroup && (
        <View style={[styles.indented, styles.author]}>
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="micro" weight="light" color="textMuted" style={styles.time}>
            {time}
          </Text>
        </View>
      )}
      <View style={styles.indented}>
        {layout.endsGroup && <AuthorAvatar authorId={message.authorId} />}
        <View style={styles.otherColumn}>{body}</View>
      </View>
      {(message.reactions.length > 0 || editedLabel) && (
        <View style={[styles.indented, styles.otherColumn]}>
          <ReactionBar message={message} />
          {editedLabel && <DeliveryStatus text={editedLabel} />}
        </View>
      )}
    </>
  );
}

function AuthorAvatar({ authorId }: { authorId: string | null }) {
  const { t } = useTranslation('thread');
  const styles = useMessageStyles();
  const { profiles, openProfile } = useThreadContext();
  const person = profiles[authorId ?? ''];
  if (!person) return <Avatar person={undefined} size={AVATAR_SIZE} style={styles.avatar} />;
  return (
    <Touchable
      aria-label={t('message.showProfile', { name: person.displayName })}
      hitSlop={AVATAR_HIT_SLOP}
      onPress={() => openProfile(person)}
      style={styles.avatar}
    >
      <Avatar person={person} size={AVATAR_SIZE} />
    </Touchable>
  );
}

export const useMessageStyles = createStyles(({ spacing }) => ({
  ownColumn: { width: '80%', alignSelf: 'flex-end', alignItems: 'flex-end', gap: 3 },
  otherColumn: { width: '86%', alignItems: 'flex-start', gap: 3 },
  indented: { paddingStart: AVATAR_SIZE + spacing.sm },
  author: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 6,
    marginStart: spacing.md,
    marginEnd: spacing.xxl,
  },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
  avatar: { position: 'absolute', start: 0, bottom: 0 },
}));
