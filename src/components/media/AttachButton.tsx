import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Chat } from '../../api/messages';
import { useFileSelection } from '../../hooks/media/useFileSelection';
import { captureWithCamera, pickDocuments, pickFromLibrary } from '../../services/media/pickers';
import { showErrorToast } from '../../stores/toastStore';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { AttachMenu, type AttachAction } from './AttachMenu';
import { Dictation } from './Dictation';
import { ImagePromptSheet } from './ImagePromptSheet';
import { PermissionNotice } from './PermissionNotice';
import { ReviewSheet } from './ReviewSheet';

const PICKERS = {
  library: pickFromLibrary,
  camera: () => captureWithCamera('images'),
  video: () => captureWithCamera('videos'),
  file: pickDocuments,
};

type SheetName = 'menu' | 'review' | 'cameraDenied' | 'dictate' | 'generate';

/** The composer's plus button, with the sheets that it leads to. */
export function AttachButton({ chat }: { chat: Chat }) {
  const { t } = useTranslation('media');
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const { files, selectFiles, removeFile } = useFileSelection();
  const getSheetProps = (name: SheetName) => ({
    visible: openSheet === name,
    onClose: () => setOpenSheet(null),
  });

  async function runAction(action: AttachAction): Promise<void> {
    if (action === 'dictate' || action === 'generate') return setOpenSheet(action);
    setOpenSheet(null);
    try {
      const result = await PICKERS[action]();
      if (result === 'denied') setOpenSheet('cameraDenied');
      else if (selectFiles(result) > 0) setOpenSheet('review');
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <>
      <IconButton
        icon="add"
        color="textMuted"
        label={t('attach.open')}
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet {...getSheetProps('menu')} caption={t('attach.open')}>
        <AttachMenu onSelect={(action) => void runAction(action)} />
      </Sheet>
      <Sheet {...getSheetProps('cameraDenied')} caption={t('attach.camera')}>
        <PermissionNotice
          reason="camera"
          alternative={{
            label: t('permission.chooseInstead'),
            onPress: () => void runAction('library'),
          }}
        />
      </Sheet>
      <Sheet {...getSheetProps('dictate')} caption={t('dictation.caption')}>
        <Dictation chatId={chat.id} onDone={() => setOpenSheet(null)} />
      </Sheet>
      <ReviewSheet {...getSheetProps('review')} chat={chat} files={files} onRemove={removeFile} />
      <ImagePromptSheet {...getSheetProps('generate')} chatId={chat.id} />
    </>
  );
}
