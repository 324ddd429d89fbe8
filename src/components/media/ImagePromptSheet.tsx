import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_IMAGE_PROMPT_LENGTH } from '../../api/attachments';
import { useUsageQuery } from '../../hooks/account/useUsage';
import { useSendMessage } from '../../hooks/thread/useSendMessage';
import { openUpgradeSheet } from '../../stores/upgradeSheetStore';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextField } from '../TextField';

interface ImagePromptSheetProps {
  chatId: string;
  visible: boolean;
  onClose(): void;
}

/** Sends the same `/image` message that the user could type. Closing keeps the description. */
export function ImagePromptSheet({ chatId, visible, onClose }: ImagePromptSheetProps) {
  const { t } = useTranslation('media');
  const [prompt, setPrompt] = useState('');
  const sendMessage = useSendMessage(chatId);
  const { data: usage, isFetching, refetch } = useUsageQuery({ enabled: false });
  useEffect(() => {
    if (visible) void refetch();
  }, [refetch, visible]);
  const quota = usage?.images;
  const remainingCount = quota?.limit ? Math.max(0, quota.limit - quota.usedCount) : null;

  function submitPrompt(): void {
    onClose();
    if (remainingCount === 0 && !isFetching) return openUpgradeSheet({ quota: 'images', ...quota });
    sendMessage({ text: `/image ${prompt.trim()}` });
    setPrompt('');
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      caption={t('generate.caption')}
      title={t('generate.title')}
      footer={
        <>
          <Button
            icon="sparkles"
            label={t('generate.submit')}
            disabled={prompt.trim() === ''}
            onPress={submitPrompt}
          />
          {remainingCount !== null && (
            <Text variant="caption" color="textMuted" align="center">
              {t('generate.remaining', { count: remainingCount, limit: quota?.limit })}
            </Text>
          )}
        </>
      }
    >
      <TextField
        hideLabel
        multiline
        label={t('generate.field')}
        placeholder={t('generate.placeholder')}
        hint={t('generate.shortcut')}
        maxLength={MAX_IMAGE_PROMPT_LENGTH}
        value={prompt}
        onChangeText={setPrompt}
      />
    </Sheet>
  );
}
