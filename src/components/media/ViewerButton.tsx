import { createStyles } from '../../theme';
import { IconButton, type IconButtonProps } from '../IconButton';

/** A button that stays legible over any picture, in both colour schemes. */
export function ViewerButton({ style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return <IconButton color="white" iconSize={22} {...props} style={[styles.button, style]} />;
}

const useStyles = createStyles(({ colors }) => ({ button: { backgroundColor: colors.scrim } }));
