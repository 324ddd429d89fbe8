import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDictation } from '../../hooks/media/useDictation';
import { useDraftText } from '../../hooks/thread/useDraft';
import { createStyles } from '../../theme';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { PermissionNotice } from './PermissionNotice';

/** Listens while it is mounted. The words go straight into the draft, so closing loses none. */
export function Dictation({ chatId, onDone }: { chatId: string; onDone(): void }) {
  const { t } = useTranslation(['media', 'common']);
  const styles = useStyles();
  const access = useDictation(chatId);
  const text = useDraftText(chatId);
  if (access !== 'granted') {
    return (
      <PermissionNotice
        reason={access === 'denied' ? 'speech' : 'noRecognizer'}
        alternative={{ label: t('permission.typeInstead'), onPress: onDone }}
      />
    );
  }
  return (
    <>
      <View style={styles.status}>
        <IconTile icon="mic" tint="rose" size={44} />
        <Text role="status" variant="title">
          {t('dictation.listening')}
        </Text>
      </View>
      <View style={styles.transcript}>
        <Text variant="message" color={text ? 'text' : 'textMuted'}>
          {text || t('dictation.placeholder')}
        </Text>
      </View>
      <Button label={t('common:actions.done')} onPress={onDone} />
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  transcript: {
    minHeight: 112,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
}));
