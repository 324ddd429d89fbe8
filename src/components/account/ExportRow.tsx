import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useExportAccount } from '../../hooks/account/useAccountData';
import { useTheme } from '../../theme';
import { ListRow } from '../ListRow';

export function ExportRow() {
  const { t } = useTranslation(['account', 'common']);
  const { colors } = useTheme();
  const exportAccount = useExportAccount();
  return (
    <ListRow
      divider
      icon="download-outline"
      title={t('export.action')}
      disabled={exportAccount.isPending}
      trailing={
        exportAccount.isPending && (
          <ActivityIndicator aria-label={t('common:loading')} color={colors.textMuted} />
        )
      }
      onPress={() => exportAccount.mutate()}
    />
  );
}
