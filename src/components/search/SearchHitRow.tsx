import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/client';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { createStyles, roomAppearances } from '../../theme';
import { formatListTimestamp } from '../../utils/dates';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { stripMarkdown } from '../thread/messageText';
import { Touchable } from '../Touchable';
import { buildSnippet } from './searchSnippet';

interface SearchHitRowProps {
  hit: Schemas['SearchHit'];
  searchText: string;
  onPress: () => void;
}

export function SearchHitRow({ hit, searchText, onPress }: SearchHitRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const memberName = hit.authorId === useCurrentUserId() ? t('you') : hit.authorName;
  const authorName = hit.isFromAssistant ? t('appName') : (memberName ?? t('deletedUser'));
  const snippet = buildSnippet(
    hit.isFromAssistant ? stripMarkdown(hit.text) : hit.text,
    searchText,
  );

  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
      <IconTile {...roomAppearances[hit.roomType]} size={44} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text weight="semibold" numberOfLines={1} style={styles.chatName}>
            {hit.chatName}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatListTimestamp(hit.createdAt)}
          </Text>
        </View>
        <Text variant="secondary" color="textMuted" numberOfLines={2}>
          {`${authorName}: `}
          {snippet.map(({ text, isMatch }, index) =>
            isMatch ? (
              <Text key={index} variant="secondary" weight="semibold" style={styles.match}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  chatName: { flex: 1 },
  match: { backgroundColor: colors.accentSoft },
}));
