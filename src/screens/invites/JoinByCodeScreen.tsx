import { useTranslation } from 'react-i18next';

import { CodeForm } from '../../components/invites/CodeForm';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useOpenLinkCode } from '../../hooks/invites/useLinkCodes';

export function JoinByCodeScreen() {
  const { t } = useTranslation('invites');
  const openLinkCode = useOpenLinkCode();
  return (
    <Screen header={<StackHeader title={t('byCode.title')} />}>
      <CodeForm label={t('byCode.label')} onIdentify={openLinkCode} />
    </Screen>
  );
}
