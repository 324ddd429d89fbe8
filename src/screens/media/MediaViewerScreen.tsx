import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { Message } from '../../api/messages';
import { PhotoView } from '../../components/media/PhotoView';
import { VideoPlayer } from '../../components/media/VideoPlayer';
import { ViewerButton } from '../../components/media/ViewerButton';
import { ViewerStatus } from '../../components/media/ViewerStatus';
import type { SwipeDirection } from '../../components/media/ZoomableView';
import { Text } from '../../components/Text';
import { useSaveAttachment } from '../../hooks/media/useAttachment';
import { useGallery } from '../../hooks/media/useGallery';
import { useMemberName } from '../../hooks/thread/useMemberName';
import { translateError } from '../../i18n/translateError';
import type { ScreenProps } from '../../navigation/types';
import { createStyles } from '../../theme';
import { formatDateTime } from '../../utils/dates';

export function MediaViewerScreen({ navigation, route }: ScreenProps<'MediaViewer'>) {
  const { chatId, messageId } = route.params;
  const { t } = useTranslation(['media', 'common']);
  const styles = useStyles();
  const { message, previousId, nextId, error, refetch } = useGallery(chatId, messageId);
  const saveAttachment = useSaveAttachment(chatId);
  const attachment = message?.attachment;

  const closeViewer = () => navigation.goBack();

  function showMessage(id: string | undefined): void {
    if (id) navigation.setParams({ messageId: id });
  }

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === 'down') closeViewer();
    else showMessage(direction === 'left' ? nextId : previousId);
  }

  function renderContent() {
    if (!message) {
      const reason = error ? translateError(error) : undefined;
      return <ViewerStatus message={reason} onRetry={() => void refetch()} />;
    }
    if (attachment?.kind === 'image') {
      return <PhotoView chatId={chatId} attachment={attachment} onSwipe={handleSwipe} />;
    }
    if (attachment?.kind === 'video') {
      return <VideoPlayer chatId={chatId} attachmentId={attachment.id} />;
    }
    return <ViewerStatus message={t('viewer.removed')} />;
  }

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <View style={styles.bar}>
        <ViewerButton icon="close" label={t('common:actions.close')} onPress={closeViewer} />
        <View style={styles.fill}>{message && <Byline message={message} />}</View>
        <ViewerButton
          icon="download-outline"
          label={t('viewer.save')}
          disabled={!attachment || saveAttachment.isPending}
          onPress={() => attachment && saveAttachment.mutate(attachment)}
        />
      </View>
      <View key={messageId} style={styles.fill}>
        {renderContent()}
      </View>
      <View style={styles.bar}>
        <ViewerButton
          icon="chevron-back"
          label={t('viewer.previous')}
          disabled={!previousId}
          onPress={() => showMessage(previousId)}
        />
        <ScrollView style={styles.caption}>
          <Text variant="secondary" color="white" align="center">
            {message?.text}
          </Text>
        </ScrollView>
        <ViewerButton
          icon="chevron-forward"
          label={t('viewer.next')}
          disabled={!nextId}
          onPress={() => showMessage(nextId)}
        />
      </View>
    </SafeAreaView>
  );
}

function Byline({ message }: { message: Message }) {
  const { t } = useTranslation();
  const getName = useMemberName(message.chatId);
  return (
    <>
      <Text role="heading" variant="heading" color="white" align="center" numberOfLines={1}>
        {message.isFromAssistant ? t('appName') : getName(message.authorId ?? '')}
      </Text>
      <Text variant="caption" weight="light" color="white" align="center" numberOfLines={1}>
        {formatDateTime(message.createdAt)}
      </Text>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.black },
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  caption: { flex: 1, maxHeight: 96 },
}));
