import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';

import { createStyles, typography, type ColorName } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const FOLDED_LINE_COUNT = 14;
/** Higher than `FOLDED_LINE_COUNT`, so that folding always hides several lines. */
const MAX_UNFOLDED_LINE_COUNT = 20;

interface FoldedContentProps extends PropsWithChildren {
  /** The colour of the toggle's text. */
  color?: ColorName;
  initiallyExpanded?: boolean;
}

/** Clips tall content and adds a Show more toggle. */
export function FoldedContent({
  color = 'accentText',
  initiallyExpanded = false,
  children,
}: FoldedContentProps) {
  const { t } = useTranslation('thread');
  const styles = useStyles();
  const lineHeight = typography.message.lineHeight * Math.min(2, useWindowDimensions().fontScale);
  const [isTall, setIsTall] = useState(false);
  const [isExpanded, setIsExpanded] = useState(initiallyExpanded);
  const maxHeight = lineHeight * (isTall ? FOLDED_LINE_COUNT : MAX_UNFOLDED_LINE_COUNT);

  return (
    <View>
      <View style={[styles.clip, !isExpanded && { maxHeight }]}>
        <View
          style={styles.content}
          onLayout={({ nativeEvent }) =>
            setIsTall(nativeEvent.layout.height > lineHeight * MAX_UNFOLDED_LINE_COUNT)
          }
        >
          {children}
        </View>
      </View>
      {isTall && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="label" color={color}>
            {t(isExpanded ? 'message.showLess' : 'message.showMore')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  // Yoga measures a child beyond its parent's `maxHeight` only if the overflow is `scroll`,
  // which iOS and Android clip like `hidden` and do not scroll.
  clip: { overflow: Platform.OS === 'web' ? 'hidden' : 'scroll' },
  content: { flexShrink: 0 },
  toggle: {
    minHeight: layout.touchTarget,
    justifyContent: 'center',
    alignSelf: 'flex-start',
    marginBottom: -spacing.sm,
  },
}));
