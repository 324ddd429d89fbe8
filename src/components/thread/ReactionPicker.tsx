import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '../../api/messages';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { hasReaction } from '../../hooks/thread/useMessageMutations';
import { createStyles } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const COLUMN_COUNT = 6;
const EMOJIS = (
  '❤️ 👍 😂 😮 🙌 👎 😢 🙏 🔥 🎉 👏 😍 🥰 🤣 😊 😅 😎 🤔 ' +
  '🙄 😬 😭 😡 🥳 🤯 👀 💯 ✅ ❌ 🤝 💪 🎲 🏆 🎂 🍻 🍕 ☕'
).split(' ');

interface ReactionPickerProps {
  message: Message;
  onSelect(emoji: string): void;
}

/** One row of common reactions, which expands to the whole set. */
export function ReactionPicker({ message, onSelect }: ReactionPickerProps) {
  const { t } = useTranslation('thread');
  const styles = useStyles();
  const userId = useCurrentUserId();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.grid}>
      {(isExpanded ? EMOJIS : EMOJIS.slice(0, COLUMN_COUNT - 1)).map((emoji) => {
        const isChosen = hasReaction(message, userId, emoji);
        return (
          <View key={emoji} style={styles.cell}>
            <Touchable
              role="checkbox"
              aria-checked={isChosen}
              aria-label={t('actions.react', { emoji })}
              onPress={() => onSelect(emoji)}
              style={[styles.disc, isChosen && styles.chosenDisc]}
            >
              <Text allowFontScaling={false} style={styles.emoji}>
                {emoji}
              </Text>
            </Touchable>
          </View>
        );
      })}
      {!isExpanded && (
        <View style={styles.cell}>
          <IconButton
            icon="add"
            variant="inset"
            size={46}
            label={t('actions.moreReactions')}
            onPress={() => setIsExpanded(true)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, padding: spacing.sm },
  cell: { width: '16.66%', alignItems: 'center' },
  disc: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  chosenDisc: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  emoji: { fontSize: 24, lineHeight: 30 },
}));
