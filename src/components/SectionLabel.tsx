import { createStyles } from '../theme';
import { Text, type TextProps } from './Text';

interface SectionLabelProps extends TextProps {
  /** Adds the padding that aligns the label with `ListRow`s in an unpadded container. */
  inset?: boolean;
}

export function SectionLabel({ inset, style, ...textProps }: SectionLabelProps) {
  const styles = useStyles();
  return (
    <Text
      role="heading"
      variant="overline"
      color="textMuted"
      {...textProps}
      style={[inset && styles.inset, style]}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  inset: { paddingHorizontal: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.sm },
}));
