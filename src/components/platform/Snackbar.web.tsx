import { View } from 'react-native';

import { createStyles, motion } from '../../theme';
import { MotionView, type Motion } from '../MotionView';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { SnackbarProps } from './snackbarTypes';

const FADE_IN: Motion = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: `${motion.fastMs}ms`,
};

export function Snackbar({ action, onDismiss, style, wrapperStyle, children }: SnackbarProps) {
  const styles = useStyles();
  const runAction = () => {
    action?.onPress();
    onDismiss();
  };
  return (
    <View style={[styles.wrapper, wrapperStyle]}>
      <MotionView role="status" motion={FADE_IN} style={[styles.snackbar, style]}>
        <View style={styles.content}>{children}</View>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <Text variant="label" color="onInverse">
              {action.label}
            </Text>
          </Touchable>
        )}
      </MotionView>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  wrapper: { position: 'absolute', width: '100%', pointerEvents: 'box-none' },
  snackbar: { flexDirection: 'row', margin: spacing.sm, backgroundColor: colors.inverse },
  content: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
