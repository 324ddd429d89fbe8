import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { resolveConfirmation, useConfirmationStore } from '../stores/confirmationStore';
import { createStyles } from '../theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Shows the question passed to `requestConfirmation`. Mounted once, at the root. */
export function ConfirmationDialog() {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirmation = useConfirmationStore((state) => state.confirmation);
  if (confirmation === null) return null;
  const { title, message, confirmLabel, cancelLabel, destructive } = confirmation;
  const cancelConfirmation = () => resolveConfirmation(false);
  return (
    <Overlay label={title} onClose={cancelConfirmation}>
      <View style={styles.scrim}>
        <ScrollView
          testID="confirmation-dialog"
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message ? (
            <Text variant="message" color="textMuted">
              {message}
            </Text>
          ) : null}
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label={cancelLabel ?? t('actions.cancel')}
              onPress={cancelConfirmation}
              style={styles.action}
            />
            <Button
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => resolveConfirmation(true)}
              style={styles.action}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radii.xl,
    backgroundColor: colors.canvas,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    marginTop: spacing.lg,
  },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
