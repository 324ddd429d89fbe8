import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useDeleteAccount, useExportAccount } from '../../hooks/account/useAccountData';
import { requestConfirmation } from '../../stores/confirmationStore';
import { createStyles } from '../../theme';

const EFFECTS = [
  { name: 'now', icon: 'log-out-outline', tint: 'coral' },
  { name: 'chats', icon: 'chatbubbles-outline', tint: 'sky' },
  { name: 'erasure', icon: 'trash-outline', tint: 'lilac' },
  { name: 'subscription', icon: 'card-outline', tint: 'amber' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const exportAccount = useExportAccount();
  const deleteAccount = useDeleteAccount();

  const confirmDeletion = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  };

  return (
    <Screen header={<StackHeader title={t('deletion.title')} />} contentStyle={styles.content}>
      <Text role="heading" variant="title">
        {t('deletion.heading')}
      </Text>
      {EFFECTS.map(({ name, icon, tint }) => (
        <View key={name} style={styles.effect}>
          <IconTile icon={icon} tint={tint} size={44} />
          <View style={styles.effectTexts}>
            <Text weight="semibold">{t(`deletion.effects.${name}.title`)}</Text>
            <Text variant="secondary" color="textMuted">
              {t(`deletion.effects.${name}.message`)}
            </Text>
          </View>
        </View>
      ))}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('export.action')}
          loading={exportAccount.isPending}
          onPress={() => exportAccount.mutate()}
        />
        <Button
          variant="danger"
          label={t('deletion.action')}
          loading={deleteAccount.isPending}
          onPress={confirmDeletion}
        />
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.xl },
  effect: { flexDirection: 'row', gap: 14 },
  effectTexts: { flex: 1, gap: 2 },
  // The buttons scroll with the text, so that it is seen before the account is deleted.
  actions: { gap: spacing.sm, marginTop: 'auto' },
}));
