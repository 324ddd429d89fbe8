import { Children, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsShortScreen } from '../../hooks/games/useIsShortScreen';
import { createStyles } from '../../theme';

const MIN_BUTTON_WIDTH = 130;

/** Stacks a footer's buttons, main one first. A short screen has them side by side if they fit. */
export function FooterButtons({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const flexBasis = useIsShortScreen() ? MIN_BUTTON_WIDTH * fontScale : '100%';
  return (
    <View style={styles.buttons}>
      {Children.map(children, (button) => (
        <View style={[styles.button, { flexBasis }]}>{button}</View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
}));
