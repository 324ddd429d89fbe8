import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useExportRecord } from '../../hooks/rooms/useExportRecord';
import { useChatQuery } from '../../hooks/thread/useChatQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { createStyles, roomAppearances } from '../../theme';

const FACTS = [
  { key: 'unalterable', icon: 'lock-closed-outline' },
  { key: 'drafts', icon: 'eye-off-outline' },
  { key: 'access', icon: 'key-outline' },
  { key: 'erasure', icon: 'alert-circle-outline' },
  { key: 'legal', icon: 'briefcase-outline' },
] as const;

export function ChatRecordScreen({ route }: ScreenProps<'ChatRecord'>) {
  const { chatId } = route.params;
  const { t } = useTranslation('rooms');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { data: chat } = useChatQuery(chatId);
  const exportRecord = useExportRecord(chatId);
  return (
    <Screen
      padded={false}
      contentStyle={styles.content}
      header={<StackHeader title={t('record.title')} subtitle={chat?.name} />}
      footer={
        <Button
          label={t('record.export')}
          icon="download-outline"
          disabled={!isOnline}
          loading={exportRecord.isPending}
          onPress={() => exportRecord.mutate()}
        />
      }
    >
      <EmptyState
        icon="document-text-outline"
        tint={roomAppearances.coparenting.tint}
        title={t('record.heading')}
        message={t('record.message')}
      />
      {FACTS.map(({ key, icon }) => (
        <ListRow key={key} icon={icon} {...t(`record.facts.${key}`, { returnObjects: true })} />
      ))}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 0, paddingVertical: spacing.sm },
}));
