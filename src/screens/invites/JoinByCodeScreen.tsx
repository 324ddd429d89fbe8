import { useTranslation } from 'react-i18next';

import { CodeForm } from '../../components/invites/CodeForm';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/types';

export function JoinByCodeScreen({ navigation }: ScreenProps<'JoinByCode'>) {
  const { t } = useTranslation('invites');
  return (
    <Screen header={<StackHeader title={t('byCode.title')} />}>
      <CodeForm
        label={t('byCode.label')}
        onSubmit={(code) => navigation.navigate('Join', { code })}
      />
    </Screen>
  );
}
