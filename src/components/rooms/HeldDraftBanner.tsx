import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Chat } from '../../api/messages';
import { useOutboxEntries } from '../../hooks/thread/useOutbox';
import { ActionBanner } from '../assistant/ActionBanner';
import { Button } from '../Button';
import { RewriteSheet } from './RewriteSheet';

/** Opens the rewrite sheet for the oldest flagged draft. Closing the sheet keeps the draft held. */
export function HeldDraftBanner({ chat }: { chat: Chat }) {
  const { t } = useTranslation('rooms');
  const isFocused = useIsFocused();
  const heldEntries = useOutboxEntries(chat.id).filter(({ status }) => status === 'held');
  const [dismissedClientId, setDismissedClientId] = useState<string | null>(null);
  const [entry] = heldEntries;
  if (!entry) return null;
  return (
    <ActionBanner
      icon="pause-circle-outline"
      text={t('heatCheck.held', { count: heldEntries.length })}
    >
      <Button
        label={t('heatCheck.review')}
        size="small"
        onPress={() => setDismissedClientId(null)}
      />
      <RewriteSheet
        key={entry.clientId}
        entry={entry}
        visible={isFocused && dismissedClientId !== entry.clientId}
        onClose={() => setDismissedClientId(entry.clientId)}
      />
    </ActionBanner>
  );
}
