import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGiftData, type GiftData } from '../../hooks/gifts/useGiftData';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState } from '../EmptyState';
import { QueryState } from '../QueryState';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';
import { GiftSkeleton } from './GiftSkeleton';

interface GiftDataGateProps {
  chatId: string;
  title: string;
  /** The idea, wish or split that the screen edits. */
  entryId?: string;
  children: (data: GiftData) => ReactNode;
}

/** Renders a gift form's screen once its data is loaded, and a screen of its own until then. */
export function GiftDataGate({ chatId, title, entryId, children }: GiftDataGateProps) {
  const { t } = useTranslation('gifts');
  const navigation = useAppNavigation();
  const query = useGiftData(chatId);
  if (query.data && (!entryId || hasEntry(query.data, entryId))) return children(query.data);
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryState query={query} skeleton={<GiftSkeleton />}>
        {() => (
          <EmptyState
            icon="gift-outline"
            title={t('item.goneTitle')}
            message={t('item.goneMessage')}
            action={{
              label: t('item.goneAction'),
              onPress: () => navigation.popTo('Gifts', { chatId }),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function hasEntry({ board }: GiftData, entryId: string): boolean {
  return [...board.ideas, ...board.ownWishes, ...board.splits].some(({ id }) => id === entryId);
}
