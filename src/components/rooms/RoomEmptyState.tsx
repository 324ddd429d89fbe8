import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Chat } from '../../api/messages';
import { useDraftActions } from '../../hooks/thread/useDraft';
import { createStyles, roomAppearances } from '../../theme';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';

/** Explains the room type. A starter fills the composer and sends nothing. */
export function RoomEmptyState({ chat }: { chat: Chat }) {
  const { t } = useTranslation('rooms');
  const styles = useStyles();
  const { updateDraft } = useDraftActions(chat.id);
  const { title, message, starters } = t(`empty.${chat.roomType}`, { returnObjects: true });
  return (
    <EmptyState {...roomAppearances[chat.roomType]} title={title} message={message}>
      <View style={styles.starters}>
        <SectionLabel>{t('empty.startersLabel')}</SectionLabel>
        {starters.map((text) => (
          <Card
            key={text}
            aria-label={text}
            onPress={() => updateDraft({ text, asksAssistant: true })}
            style={styles.starter}
          >
            <Icon name="sparkles" size={16} color="accentText" />
            <Text variant="secondary" style={styles.starterText}>
              {text}
            </Text>
          </Card>
        ))}
      </View>
    </EmptyState>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  starters: { width: '100%', maxWidth: 360, gap: spacing.sm, marginTop: spacing.lg },
  starter: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.md },
  starterText: { flex: 1 },
}));
