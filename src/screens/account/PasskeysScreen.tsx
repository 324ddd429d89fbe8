import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { ListIntro } from '../../components/account/ListIntro';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useAddPasskey, usePasskeysQuery, useRemovePasskey } from '../../hooks/account/usePasskeys';
import { arePasskeysSupported } from '../../services/passkeys';
import { requestConfirmation } from '../../stores/confirmationStore';
import { formatShortDate } from '../../utils/dates';

export function PasskeysScreen() {
  const { t } = useTranslation('account');
  const passkeysQuery = usePasskeysQuery();
  const addPasskey = useAddPasskey();
  const footer = arePasskeysSupported() ? (
    <Button
      icon="add"
      label={t('passkeys.add')}
      loading={addPasskey.isPending}
      onPress={() => addPasskey.mutate()}
    />
  ) : (
    <Text variant="secondary" color="textMuted" align="center">
      {t('passkeys.unsupported')}
    </Text>
  );
  return (
    <Screen
      header={<StackHeader title={t('passkeys.title')} />}
      footer={footer}
      padded={false}
      onRefresh={passkeysQuery.refetch}
    >
      <QueryState query={passkeysQuery}>
        {({ passkeys }) =>
          passkeys.length === 0 ? (
            <EmptyState
              icon="finger-print"
              tint="lilac"
              title={t('passkeys.emptyTitle')}
              message={t('passkeys.message')}
            />
          ) : (
            <>
              <ListIntro>{t('passkeys.message')}</ListIntro>
              {passkeys.map((passkey) => (
                <PasskeyRow key={passkey.id} passkey={passkey} />
              ))}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

function PasskeyRow({ passkey }: { passkey: Schemas['Passkey'] }) {
  const { t } = useTranslation(['account', 'common']);
  const removePasskey = useRemovePasskey();
  const name = passkey.deviceName ?? t('devices.unnamed');

  const confirmRemoval = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('passkeys.confirmTitle'),
      message: t('passkeys.confirmMessage'),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (isConfirmed) removePasskey.mutate(passkey.id);
  };

  return (
    <ListRow
      leading={<IconTile icon="finger-print" tint="lilac" size={44} />}
      title={name}
      subtitle={
        passkey.lastUsedAt
          ? t('passkeys.lastUsedAt', { date: formatShortDate(passkey.lastUsedAt) })
          : t('passkeys.createdAt', { date: formatShortDate(passkey.createdAt) })
      }
      trailing={
        <IconButton
          icon="trash-outline"
          iconSize={20}
          label={t('passkeys.removeLabel', { name })}
          disabled={removePasskey.isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}
