import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Chat } from '../../api/messages';
import { requestConfirmation } from '../../stores/confirmationStore';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { VoiceRecorder, type VoiceRecorderHandle } from './VoiceRecorder';

/** The composer's microphone button, which records a voice message in a sheet. */
export function VoiceButton({ chat }: { chat: Chat }) {
  const { t } = useTranslation('media');
  const [isOpen, setIsOpen] = useState(false);
  const recorderRef = useRef<VoiceRecorderHandle>(null);

  async function dismissSheet(): Promise<void> {
    const isConfirmed =
      !recorderRef.current?.hasRecording ||
      (await requestConfirmation({
        title: t('voice.discardTitle'),
        confirmLabel: t('review.discard'),
        destructive: true,
      }));
    if (isConfirmed) setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon="mic-outline"
        iconSize={22}
        color="textMuted"
        label={t('voice.record')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} onClose={() => void dismissSheet()} caption={t('voice.caption')}>
        <VoiceRecorder ref={recorderRef} chat={chat} onClose={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
