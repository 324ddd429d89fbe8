import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_MESSAGE_LENGTH, type Chat } from '../../api/messages';
import { useSendFiles } from '../../hooks/media/useSendFiles';
import type { PickedFile } from '../../services/media/pickers';
import { requestConfirmation } from '../../stores/confirmationStore';
import { createStyles } from '../../theme';
import { formatByteCount } from '../../utils/formatByteCount';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { FILE_APPEARANCES } from './FileCard';

interface ReviewSheetProps {
  chat: Chat;
  files: PickedFile[];
  visible: boolean;
  onRemove(file: PickedFile): void;
  onClose(): void;
}

/** Shows the picked files and takes a caption before they are sent. */
export function ReviewSheet({ chat, files, visible, onRemove, onClose }: ReviewSheetProps) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const [caption, setCaption] = useState('');
  const sendFiles = useSendFiles(chat);

  function closeSheet(): void {
    setCaption('');
    onClose();
  }

  async function discardSelection(): Promise<void> {
    if (sendFiles.isPending) return;
    const isConfirmed =
      caption.trim() === '' ||
      (await requestConfirmation({
        title: t('review.discardTitle'),
        message: t('review.discardMessage'),
        confirmLabel: t('review.discard'),
        destructive: true,
      }));
    if (isConfirmed) closeSheet();
  }

  return (
    <Sheet
      visible={visible}
      onClose={() => void discardSelection()}
      caption={t('review.caption')}
      footer={
        <>
          <TextField
            hideLabel
            label={t('review.captionField')}
            placeholder={t('review.captionField')}
            maxLength={MAX_MESSAGE_LENGTH}
            value={caption}
            onChangeText={setCaption}
          />
          <Button
            icon="arrow-up"
            label={t('review.send', { count: files.length })}
            loading={sendFiles.isPending}
            onPress={() =>
              visible &&
              sendFiles.mutate({ files, caption: caption.trim() }, { onSuccess: closeSheet })
            }
          />
        </>
      }
    >
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {files.map((file) => (
          <View key={file.uri} style={[styles.preview, files.length === 1 && styles.onlyPreview]}>
            <FilePreview file={file} isOnlyFile={files.length === 1} />
            <IconButton
              icon="close"
              variant="inverse"
              size={26}
              label={t('review.remove', { name: file.fileName })}
              onPress={() => (files.length > 1 ? onRemove(file) : void discardSelection())}
              style={styles.removeButton}
            />
          </View>
        ))}
      </ScrollView>
    </Sheet>
  );
}

function FilePreview({ file, isOnlyFile }: { file: PickedFile; isOnlyFile: boolean }) {
  // A browser reports no size for a photo that it cannot decode.
  if (file.kind === 'image' && file.width) {
    return (
      <Image
        accessibilityLabel={file.fileName}
        source={file.uri}
        contentFit={isOnlyFile ? 'contain' : 'cover'}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <>
      <IconTile {...FILE_APPEARANCES[file.kind]} />
      <Text variant="label" align="center" numberOfLines={2} ellipsizeMode="middle">
        {file.fileName}
      </Text>
      <Text variant="caption" color="textMuted">
        {formatByteCount(file.byteCount)}
      </Text>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  strip: { marginHorizontal: -spacing.xl },
  stripContent: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.xl },
  preview: {
    flexGrow: 1,
    width: 132,
    minHeight: 188,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.inset,
  },
  onlyPreview: { minHeight: 220 },
  removeButton: { position: 'absolute', top: 0, end: 0 },
}));
