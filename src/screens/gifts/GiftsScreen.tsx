import { useTranslation } from 'react-i18next';

import { GiftSkeleton } from '../../components/gifts/GiftSkeleton';
import { IdeasTab } from '../../components/gifts/IdeasTab';
import { SplitsTab } from '../../components/gifts/SplitsTab';
import { WishlistsTab } from '../../components/gifts/WishlistsTab';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Tabs } from '../../components/Tabs';
import { useGiftData, useGiftEvents } from '../../hooks/gifts/useGiftData';
import type { GiftTab } from '../../navigation/routes/gifts';
import type { ScreenProps } from '../../navigation/types';

const TABS = {
  ideas: { Content: IdeasTab, formRoute: 'GiftIdeaForm', addLabelKey: 'ideas.new' },
  wishlists: { Content: WishlistsTab, formRoute: 'WishForm', addLabelKey: 'wishes.new' },
  splits: { Content: SplitsTab, formRoute: 'GiftSplitForm', addLabelKey: 'splits.new' },
} as const;

export function GiftsScreen({ navigation, route }: ScreenProps<'Gifts'>) {
  const { chatId, tab = 'ideas' } = route.params;
  const { t } = useTranslation('gifts');
  const query = useGiftData(chatId);
  useGiftEvents();
  const { Content, formRoute, addLabelKey } = TABS[tab];
  const openForm = () => navigation.navigate(formRoute, { chatId });
  const header = (
    <>
      <StackHeader
        title={t('title')}
        subtitle={query.data?.chat.name}
        actions={query.data && <IconButton icon="add" label={t(addLabelKey)} onPress={openForm} />}
      />
      <Tabs
        tabs={(Object.keys(TABS) as GiftTab[]).map((key) => ({ key, label: t(`tabs.${key}`) }))}
        value={tab}
        onChange={(key) => navigation.setParams({ tab: key })}
      />
    </>
  );
  return (
    <Screen header={header} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<GiftSkeleton />}>
        {(data) => <Content data={data} onAdd={openForm} />}
      </QueryState>
    </Screen>
  );
}
