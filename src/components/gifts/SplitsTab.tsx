import { useTranslation } from 'react-i18next';

import type { GiftData } from '../../hooks/gifts/useGiftData';
import { EmptyState } from '../EmptyState';
import { SplitCard } from './SplitCard';

export function SplitsTab({ data: { chat, board }, onAdd }: { data: GiftData; onAdd: () => void }) {
  const { t } = useTranslation('gifts');
  if (board.splits.length === 0) {
    return (
      <EmptyState
        icon="pie-chart-outline"
        tint="sky"
        title={t('splits.emptyTitle')}
        message={t('splits.emptyMessage')}
        action={{ label: t('splits.add'), onPress: onAdd }}
      />
    );
  }
  return board.splits.map((split) => <SplitCard key={split.id} chat={chat} split={split} />);
}
