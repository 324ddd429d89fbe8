import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';

export function AccountSummaryRow(props: { focusable: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <ListRow
      title={user.displayName}
      subtitle={t(`tiers.${user.tier}`)}
      leading={<Avatar person={user} />}
      {...props}
    />
  );
}
