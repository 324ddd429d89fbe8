import { createStyles } from '../../theme';
import { Text } from '../Text';

/** The sentence above a list of `ListRow`s. */
export function ListIntro({ children }: { children: string }) {
  const styles = useStyles();
  return (
    <Text variant="message" color="textMuted" style={styles.intro}>
      {children}
    </Text>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  intro: { padding: spacing.lg },
}));
