import { createStyles } from '../../theme';

/** The layout that the cards of the Plans hub, and the lists that hold them, have in common. */
export const useCardStyles = createStyles(({ spacing }) => ({
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  card: { gap: spacing.sm, paddingBottom: 10 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
