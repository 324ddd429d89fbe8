import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { ActionRow } from '../../components/account/ActionRow';
import { ListIntro } from '../../components/account/ListIntro';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useDevicesQuery, useSignOutDevice } from '../../hooks/account/useDevices';
import { requestConfirmation } from '../../stores/confirmationStore';
import { formatShortDate } from '../../utils/dates';

export function DevicesScreen() {
  const { t } = useTranslation('account');
  const devicesQuery = useDevicesQuery();
  return (
    <Screen
      header={<StackHeader title={t('devices.title')} />}
      padded={false}
      onRefresh={devicesQuery.refetch}
    >
      <ListIntro>{t('devices.message')}</ListIntro>
      <QueryState query={devicesQuery}>
        {({ devices, currentDeviceId }) =>
          devices.map((device) => (
            <DeviceRow key={device.id} device={device} isCurrent={device.id === currentDeviceId} />
          ))
        }
      </QueryState>
    </Screen>
  );
}

function DeviceRow({ device, isCurrent }: { device: Schemas['Device']; isCurrent: boolean }) {
  const { t } = useTranslation('account');
  const signOutDevice = useSignOutDevice();
  const name = device.deviceName ?? t('devices.unnamed');

  const confirmSignOut = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('devices.confirmTitle', { name }),
      message: t('devices.confirmMessage'),
      confirmLabel: t('signOut.action'),
      destructive: true,
    });
    if (isConfirmed) signOutDevice.mutate(device.id);
  };

  return (
    <ActionRow
      leading={
        <IconTile icon="phone-portrait-outline" tint={isCurrent ? 'sage' : undefined} size={44} />
      }
      name={name}
      subtitle={
        isCurrent
          ? t('devices.current')
          : t('devices.signedIn', { time: formatShortDate(device.createdAt) })
      }
    >
      {!isCurrent && (
        <Button
          variant="secondary"
          size="small"
          label={t('signOut.action')}
          aria-label={t('devices.signOutLabel', { name })}
          loading={signOutDevice.isPending}
          onPress={confirmSignOut}
        />
      )}
    </ActionRow>
  );
}
