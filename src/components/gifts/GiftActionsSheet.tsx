import { useTranslation } from 'react-i18next';

import { getUrlHost } from '../../hooks/gifts/giftLinks';
import { useIsOnline } from '../../hooks/useIsOnline';
import { openExternalUrl } from '../../services/externalLinks';
import { requestConfirmation } from '../../stores/confirmationStore';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

export interface GiftActions {
  onSplit?: () => void;
  /** Present when the user may change the entry. */
  editing?: { onEdit: () => void; onDelete: () => void; deletionMessage: string };
}

interface GiftActionsSheetProps extends GiftActions {
  visible: boolean;
  onClose: () => void;
  title: string;
  caption?: string;
  url?: string | null;
}

export function GiftActionsSheet({ url, onSplit, editing, ...sheetProps }: GiftActionsSheetProps) {
  const { t } = useTranslation(['gifts', 'common']);
  const isOnline = useIsOnline();
  const closeAndRun = (action: () => unknown) => () => {
    sheetProps.onClose();
    action();
  };
  const confirmDeletion = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('item.removeTitle', { title: sheetProps.title }),
      message: editing?.deletionMessage,
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) editing?.onDelete();
  };
  return (
    <Sheet {...sheetProps} padded={false}>
      {url ? (
        <ListRow
          role="link"
          icon="open-outline"
          title={t('item.openLink', { host: getUrlHost(url) })}
          onPress={closeAndRun(() => openExternalUrl(url))}
        />
      ) : null}
      {onSplit && (
        <ListRow icon="pie-chart-outline" title={t('item.split')} onPress={closeAndRun(onSplit)} />
      )}
      {editing && (
        <>
          <ListRow
            icon="create-outline"
            title={t('common:actions.edit')}
            onPress={closeAndRun(editing.onEdit)}
          />
          <ListRow
            destructive
            icon="trash-outline"
            title={t('common:actions.delete')}
            disabled={!isOnline}
            onPress={closeAndRun(confirmDeletion)}
          />
        </>
      )}
    </Sheet>
  );
}
