import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MessageExcerpt } from '../../api/messages';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useLoadedMessage } from '../../hooks/thread/useThreadQuery';
import { createStyles, type IconName } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useQuoteText } from './Quote';

interface ComposerSubjectProps {
  icon: IconName;
  title: string;
  text?: string;
  cancelLabel: string;
  onCancel(): void;
}

/** The strip above the input that says what the text replies to or replaces. */
export function ComposerSubject({
  icon,
  title,
  text,
  cancelLabel,
  onCancel,
}: ComposerSubjectProps) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <Icon name={icon} size={18} color="accentText" />
      <View style={styles.texts}>
        <Text variant="caption" weight="medium" numberOfLines={1}>
          {title}
        </Text>
        {text ? (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {text}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon="close"
        iconSize={20}
        color="textMuted"
        label={cancelLabel}
        onPress={onCancel}
      />
    </View>
  );
}

interface ReplySubjectProps {
  chatId: string;
  message: MessageExcerpt;
  onCancel(): void;
}

export function ReplySubject({ chatId, message, onCancel }: ReplySubjectProps) {
  const { t } = useTranslation('thread');
  const { name, text } = useQuoteText(useLoadedMessage(chatId, message.id) ?? message);
  const isOwn = message.authorId === useCurrentUserId();
  return (
    <ComposerSubject
      icon="arrow-undo-outline"
      title={isOwn ? t('composer.replyingToSelf') : t('composer.replyingTo', { name })}
      text={text}
      cancelLabel={t('composer.cancelReply')}
      onCancel={onCancel}
    />
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: 6,
    marginTop: 6,
    paddingStart: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.inset,
  },
  texts: { flex: 1, paddingVertical: 6 },
}));
