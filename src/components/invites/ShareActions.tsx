import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { copyText } from '../../services/clipboard';
import { shareText, shareViewImage } from '../../services/sharing';
import { showErrorToast } from '../../stores/toastStore';
import { createStyles, type IconName } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface ShareAction {
  icon: IconName;
  label: string;
  run: () => Promise<void> | void;
}

interface ShareActionsProps {
  url: string;
  message: string;
  cardRef: RefObject<View | null>;
  extraAction?: ShareAction;
}

async function runAction({ run }: ShareAction): Promise<void> {
  try {
    await run();
  } catch (error) {
    showErrorToast(error);
  }
}

/** The row of buttons under a `ShareCard`. */
export function ShareActions({ url, message, cardRef, extraAction }: ShareActionsProps) {
  const { t } = useTranslation('invites');
  const shareCard = async () => {
    if (cardRef.current) await shareViewImage(cardRef.current, 'emcee-invite');
  };
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <ActionButton icon="link-outline" label={t('share.copyLink')} run={() => copyText(url)} />
      <ActionButton
        icon="chatbubble-outline"
        label={t('share.text')}
        run={() => shareText(message)}
      />
      <ActionButton icon="share-outline" label={t('share.card')} run={shareCard} />
      {extraAction && <ActionButton {...extraAction} />}
    </View>
  );
}

function ActionButton(action: ShareAction) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => runAction(action)} style={styles.button}>
      <View style={styles.disc}>
        <Icon name={action.icon} />
      </View>
      <Text variant="caption" align="center">
        {action.label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, layout, radii, spacing }) => ({
  row: { flexDirection: 'row', justifyContent: 'center' },
  button: { flex: 1, maxWidth: 110, alignItems: 'center', gap: spacing.xs },
  disc: {
    width: layout.controlHeight,
    height: layout.controlHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
}));
