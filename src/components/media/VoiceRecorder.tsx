import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Chat } from '../../api/messages';
import { useSendFiles } from '../../hooks/media/useSendFiles';
import { useVoiceRecorder } from '../../hooks/media/useVoiceRecorder';
import { showErrorToast } from '../../stores/toastStore';
import { createStyles } from '../../theme';
import { formatDuration } from '../../utils/dates';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { PermissionNotice } from './PermissionNotice';
import { Waveform } from './Waveform';

const MIN_RECORDING_MS = 500;

export interface VoiceRecorderHandle {
  hasRecording: boolean;
}

interface VoiceRecorderProps {
  chat: Chat;
  onClose(): void;
  ref: Ref<VoiceRecorderHandle>;
}

export function VoiceRecorder({ chat, onClose, ref }: VoiceRecorderProps) {
  const { t } = useTranslation(['media', 'common']);
  const styles = useStyles();
  const { status, durationMs, levels, finishRecording } = useVoiceRecorder();
  const sendFiles = useSendFiles(chat);
  const [isSending, setIsSending] = useState(false);
  const hasRecording = durationMs >= MIN_RECORDING_MS;
  useImperativeHandle(ref, () => ({ hasRecording }), [hasRecording]);
  // A screen that locks would end the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  async function sendRecording(): Promise<void> {
    setIsSending(true);
    try {
      const files = [await finishRecording()];
      sendFiles.mutate({ files }, { onSuccess: onClose, onError: () => setIsSending(false) });
    } catch (error) {
      setIsSending(false);
      showErrorToast(error);
    }
  }

  if (status === 'denied' || status === 'unavailable') {
    return (
      <PermissionNotice
        reason={status === 'denied' ? 'microphone' : 'noRecorder'}
        alternative={{ label: t('permission.typeInstead'), onPress: onClose }}
      />
    );
  }
  return (
    <>
      <View style={styles.readout}>
        <Text role="timer" variant="display" style={styles.time}>
          {formatDuration(durationMs / 1000)}
        </Text>
        <View style={styles.status}>
          {status === 'recording' && <Icon name="ellipse" size={10} color="danger" />}
          <Text role="status" variant="secondary" color="textMuted">
            {t(`voice.${status}`)}
          </Text>
        </View>
      </View>
      <Waveform levels={levels} height={64} barWidth={4} color="accent" />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="trash-outline"
          label={t('common:actions.cancel')}
          onPress={onClose}
          style={styles.button}
        />
        <Button
          icon="arrow-up"
          label={t('voice.send')}
          disabled={!hasRecording}
          loading={isSending}
          onPress={() => void sendRecording()}
          style={styles.button}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  readout: { alignItems: 'center' },
  time: { fontVariant: ['tabular-nums'] },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
}));
