import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { PickedTab } from '../../components/places/PickedTab';
import { SearchAreaGate } from '../../components/places/SearchArea';
import { ShowsTab } from '../../components/places/ShowsTab';
import { occasionAppearances } from '../../components/plans/planAppearances';
import { YourPlansTab } from '../../components/plans/YourPlansTab';
import { RootHeader } from '../../components/RootHeader';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Tabs } from '../../components/Tabs';
import { WeeklyTab } from '../../components/weeklyIdeas/WeeklyTab';
import { usePendingCounts } from '../../hooks/plans/usePendingCounts';
import type { ScreenProps } from '../../navigation/types';

export function PlansHubScreen({ navigation, route }: ScreenProps<'Plans'>) {
  const { t } = useTranslation('plans');
  const { invitationCount, ideaCount } = usePendingCounts();
  const [isCreating, setIsCreating] = useState(false);
  const tab = route.params?.tab ?? 'picked';

  const openForm = (routeName: 'MakePlan' | 'HostEvent') => {
    setIsCreating(false);
    navigation.navigate(routeName);
  };

  const formatNotice = (count: number) => (count > 0 ? t('tabs.unanswered', { count }) : undefined);

  const header = (
    <>
      <RootHeader
        title={t('title')}
        actions={<IconButton icon="add" label={t('newPlan')} onPress={() => setIsCreating(true)} />}
      />
      <Tabs
        tabs={[
          { key: 'picked', label: t('tabs.picked') },
          { key: 'shows', label: t('tabs.shows') },
          { key: 'weekly', label: t('tabs.weekly'), notice: formatNotice(ideaCount) },
          { key: 'yours', label: t('tabs.yours'), notice: formatNotice(invitationCount) },
        ]}
        value={tab}
        onChange={(selectedTab) => navigation.setParams({ tab: selectedTab })}
      />
    </>
  );

  return (
    <Screen header={header} scroll={false}>
      {tab === 'picked' && <SearchAreaGate>{(area) => <PickedTab area={area} />}</SearchAreaGate>}
      {tab === 'shows' && <SearchAreaGate>{(area) => <ShowsTab area={area} />}</SearchAreaGate>}
      {tab === 'weekly' && <WeeklyTab />}
      {tab === 'yours' && <YourPlansTab />}
      <Sheet
        visible={isCreating}
        onClose={() => setIsCreating(false)}
        title={t('newPlan')}
        padded={false}
      >
        <ListRow
          leading={<IconTile {...occasionAppearances.none} size={44} />}
          title={t('makePlan')}
          subtitle={t('makePlanHint')}
          chevron
          onPress={() => openForm('MakePlan')}
        />
        <ListRow
          leading={<IconTile {...occasionAppearances.party} size={44} />}
          title={t('hostEvent')}
          subtitle={t('hostEventHint')}
          chevron
          onPress={() => openForm('HostEvent')}
        />
      </Sheet>
    </Screen>
  );
}
