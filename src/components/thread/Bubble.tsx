import { View, type ViewProps } from 'react-native';

import type { MessageExcerpt } from '../../api/messages';
import { createStyles } from '../../theme';
import { Text } from '../Text';
import { FoldedContent } from './FoldedContent';
import { Quote } from './Quote';
import { RichText } from './RichText';
import { isEmojiOnly } from './textSegments';

/** Shorter text cannot reach the folding height, so it is not measured. */
const MIN_FOLDABLE_LENGTH = 40;

interface BubbleProps extends ViewProps {
  /** Identifies the message, because the list recycles this component for others. */
  messageKey: string;
  text: string;
  isOwn: boolean;
  startsGroup: boolean;
  quote?: MessageExcerpt | null;
  mentionedNames?: string[];
  /** For the links and the quote, which take a press before the row does. */
  onLongPress?(): void;
}

export function Bubble(props: BubbleProps) {
  const {
    messageKey,
    text,
    isOwn,
    startsGroup,
    quote,
    mentionedNames = [],
    onLongPress,
    ...viewProps
  } = props;
  const styles = useStyles();
  if (!text && !quote) return null;
  if (!quote && isEmojiOnly(text)) {
    return (
      <View {...viewProps}>
        <Text style={styles.emoji}>{text}</Text>
      </View>
    );
  }

  const richText = (
    <RichText
      text={text}
      mentionedNames={mentionedNames}
      isInverted={isOwn}
      onLongPress={onLongPress}
    />
  );
  return (
    <View
      {...viewProps}
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.other,
        !startsGroup && (isOwn ? styles.ownContinued : styles.otherContinued),
      ]}
    >
      {quote && <Quote message={quote} isInverted={isOwn} onLongPress={onLongPress} />}
      {text.length >= MIN_FOLDABLE_LENGTH ? (
        <FoldedContent key={messageKey} color={isOwn ? 'onInverse' : 'accentText'}>
          {richText}
        </FoldedContent>
      ) : (
        text !== '' && richText
      )}
    </View>
  );
}

/** The placeholder of a deleted message. */
export function DeletedBubble({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.deleted]}>
      <Text variant="secondary" weight="light" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

const TAIL_RADIUS = 6;

const useStyles = createStyles(({ colors, radii }) => ({
  bubble: { maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 9, borderRadius: radii.xl },
  own: { backgroundColor: colors.inverse, borderBottomEndRadius: TAIL_RADIUS },
  other: { backgroundColor: colors.inset, borderBottomStartRadius: TAIL_RADIUS },
  ownContinued: { borderTopEndRadius: TAIL_RADIUS },
  otherContinued: { borderTopStartRadius: TAIL_RADIUS },
  deleted: { borderWidth: 1, borderColor: colors.border },
  emoji: { fontSize: 40, lineHeight: 50 },
}));
