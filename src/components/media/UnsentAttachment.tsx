import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePendingFileUri } from '../../hooks/media/useAttachment';
import type { OutboxEntry } from '../../messaging/outbox';
import { useUploadStore } from '../../stores/uploadStore';
import { formatDuration } from '../../utils/dates';
import { describeFile, FileCard } from './FileCard';
import { MediaFrame } from './MediaFrame';
import { UploadControl } from './UploadControl';

/** The file of an outbox entry, if it has one. */
export function UnsentAttachment({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation('media');
  const { clientId, status, upload } = entry;
  if (!upload) return null;
  const control = status === 'uploading' && (
    <UploadControl clientId={clientId} fileName={upload.fileName} />
  );
  switch (upload.kind) {
    case 'image':
      return (
        <MediaFrame width={upload.width} height={upload.height}>
          <PendingPhoto key={clientId} clientId={clientId} />
          {control}
        </MediaFrame>
      );
    case 'voice':
      return (
        <FileCard
          kind="voice"
          title={t('voice.caption')}
          detail={formatDuration(Math.round((upload.durationMs ?? 0) / 1000))}
          trailing={control}
        />
      );
    default:
      return (
        <FileCard
          kind={upload.kind}
          title={upload.fileName}
          detail={describeFile(upload)}
          trailing={control}
        />
      );
  }
}

function PendingPhoto({ clientId }: { clientId: string }) {
  const { t } = useTranslation('media');
  const previewUri = useUploadStore(({ previewUris }) => previewUris[clientId]);
  const storedUri = usePendingFileUri(clientId);
  return (
    <Image
      accessibilityLabel={t('photo.label')}
      source={previewUri ?? storedUri}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
