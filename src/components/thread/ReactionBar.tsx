import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '../../api/messages';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { getProfileName } from '../../hooks/thread/useMemberName';
import { createStyles } from '../../theme';
import { formatNames } from '../../utils/formatNames';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useThreadContext } from './ThreadContext';

/** Returns each emoji with the users who chose it, in the order of its first use. */
export function groupReactions(message: Message): [emoji: string, userIds: string[]][] {
  const userIdsByEmoji = new Map<string, string[]>();
  for (const { emoji, userId } of message.reactions) {
    userIdsByEmoji.set(emoji, [...(userIdsByEmoji.get(emoji) ?? []), userId]);
  }
  return [...userIdsByEmoji];
}

export function ReactionBar({ message }: { message: Message }) {
  const { t } = useTranslation('thread');
  const styles = useStyles();
  const userId = useCurrentUserId();
  const { profiles, isReadOnly, openActions, toggleReaction } = useThreadContext();
  if (message.reactions.length === 0) return null;

  return (
    <View style={[styles.bar, message.authorId === userId && styles.ownBar]}>
      {groupReactions(message).map(([emoji, userIds]) => {
        const names = formatNames(userIds.map((id) => getProfileName(profiles, id)));
        const isChosen = userIds.includes(userId);
        return (
          <Touchable
            key={emoji}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={t('actions.reaction', { emoji, names })}
            disabled={isReadOnly}
            onPress={() => toggleReaction(message, emoji)}
            onLongPress={() => openActions(message)}
            style={styles.target}
          >
            <View style={[styles.pill, isChosen && styles.chosenPill]}>
              <Text variant="caption" weight="medium">{`${emoji} ${userIds.length}`}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, layout, radii, spacing }) => ({
  // The negative margin offsets the part of each touch target that is outside its pill.
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, marginVertical: -7 },
  ownBar: { justifyContent: 'flex-end' },
  target: { minHeight: layout.touchTarget, justifyContent: 'center' },
  pill: {
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  chosenPill: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
