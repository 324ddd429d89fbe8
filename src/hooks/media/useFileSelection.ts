import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_UPLOAD_BYTES } from '../../api/attachments';
import { isCompressible } from '../../services/media/compression';
import { MAX_PICKED_FILE_COUNT, type PickedFile } from '../../services/media/pickers';
import { showToast } from '../../stores/toastStore';

/** The picked files that await review. One that cannot be sent is left out, with a toast. */
export function useFileSelection() {
  const { t } = useTranslation('media');
  const [files, setFiles] = useState<PickedFile[]>([]);

  function findProblem(file: PickedFile): string | null {
    const name = file.fileName;
    if (file.byteCount === 0) return t('review.empty', { name });
    // A photo is measured after it has been compressed.
    const isTooLarge = file.byteCount > MAX_UPLOAD_BYTES && !isCompressible(file);
    return isTooLarge ? t('review.tooLarge', { name }) : null;
  }

  /** Returns how many of `pickedFiles` were accepted. */
  function selectFiles(pickedFiles: PickedFile[]): number {
    const validFiles = pickedFiles.filter((file) => findProblem(file) === null);
    const problems = pickedFiles.map(findProblem).filter((problem) => problem !== null);
    if (validFiles.length > MAX_PICKED_FILE_COUNT) {
      problems.push(t('review.tooMany', { count: MAX_PICKED_FILE_COUNT }));
    }
    if (problems.length > 0) showToast(problems.join(' '));
    const acceptedFiles = validFiles.slice(0, MAX_PICKED_FILE_COUNT);
    setFiles(acceptedFiles);
    return acceptedFiles.length;
  }

  const removeFile = (removedFile: PickedFile) =>
    setFiles(files.filter((file) => file !== removedFile));

  return { files, selectFiles, removeFile };
}
